/** Without this tolerance, floating-point error creates crosses on real data. */
const RELATIVE_TOLERANCE = 1e-9;

export type Sign = -1 | 0 | 1;

/** Returns the sign of `difference`, or 0 when it is within 1e-9 of `scale` (a positive value). */
export function getTolerantSign(difference: number, scale: number): Sign {
  const tolerance = scale * RELATIVE_TOLERANCE;
  if (difference > tolerance) return 1;
  return difference < -tolerance ? -1 : 0;
}

/** Compares two non-negative values. Values within a relative 1e-9 are equal. */
export function compareValues(left: number, right: number): Sign {
  return getTolerantSign(left - right, right);
}

/** Rounds to an integer, half up. A value within 1e-9 below a half counts as the half. */
export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + RELATIVE_TOLERANCE);
}

export function calculateChangePct(from: number, to: number): number {
  return ((to - from) / from) * 100;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}
