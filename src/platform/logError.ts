/** Writes to the device log only: the app has no crash reporting. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
