export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { tile: 8, control: 12, card: 20, pill: 999 } as const;

export const shadow = {
  card: '0 1px 4px rgba(15, 23, 42, 0.06)',
  indicator: '0 1px 3px rgba(15, 23, 42, 0.14)',
  modal: '0 8px 24px rgba(15, 23, 42, 0.12)',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const ICON_STROKE_WIDTH = 1.75;

/** A window uses the tablet layout when its shorter side is at least this long. */
export const TABLET_MIN_SIDE = 600;

/** The widest that a form, a sheet or a single column of rows becomes. */
export const MAX_COLUMN_WIDTH = 560;
