import type { WithSpringConfig } from 'react-native-reanimated';

// Reanimated skips these animations when the system's reduced-motion setting is on.

export const durationMs = { short: 120, medium: 220, long: 400, skeletonCycle: 1300 } as const;

export const spring = {
  press: { duration: 220, dampingRatio: 1 },
  card: { duration: 380, dampingRatio: 0.9 },
  indicator: { duration: 320, dampingRatio: 0.8 },
  favourite: { duration: 300, dampingRatio: 0.6 },
} as const satisfies Record<string, WithSpringConfig>;

export const PRESSED_SCALE = 0.97;
export const PRESSED_OPACITY = 0.85;
