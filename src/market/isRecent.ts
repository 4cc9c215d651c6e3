/**
 * True when `deviceTime` is less than `maxAgeMs` ago. A time in the future means that the clock
 * was set back, and is not recent. The monotonic clock cannot measure an age: on Android it stops
 * while the device sleeps.
 */
export function isRecent(deviceTime: number, maxAgeMs: number): boolean {
  const ageMs = Date.now() - deviceTime;
  return ageMs >= 0 && ageMs < maxAgeMs;
}
