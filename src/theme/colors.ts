export const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceElevated: '#EEF2F7',
  /** The sliding indicator of a segmented control. */
  surfaceSelected: '#FFFFFF',
  border: '#E2E8F0',
  /** Dims the screen behind a sheet. */
  scrim: '#000000',
  /** The outline of an unchecked control. */
  controlOutline: '#94A3B8',
  text: '#0F172A',
  textMuted: '#5B6B82',
  /** Button fill. */
  primary: '#2563EB',
  /** Fill of a destructive button. */
  destructive: '#DC2626',
  /** Text and icons on `primary`, `destructive` and `monogram`. */
  onPrimary: '#FFFFFF',
  monogram: '#475569',
  scoreRing: '#1E3A8A',
  accent: '#1D4ED8',
  accentTint: '#E9EFFD',
  gain: '#137A3A',
  gainTint: '#E7F6EC',
  loss: '#C81E1E',
  lossTint: '#FDECEC',
  warning: '#B45309',
  warningTint: '#FEF3E2',
  favourite: '#D97706',
  candleUp: '#16A34A',
  candleDown: '#DC2626',
  tenkan: '#2563EB',
  kijun: '#D97706',
  laggingSpan: '#94A3B8',
  rsi: '#6D28D9',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E1117',
  surface: '#161B22',
  surfaceElevated: '#1C2230',
  surfaceSelected: '#2A3140',
  border: '#2A3140',
  scrim: '#000000',
  controlOutline: '#64748B',
  text: '#E6EDF3',
  textMuted: '#8B949E',
  primary: '#2563EB',
  destructive: '#DC2626',
  onPrimary: '#FFFFFF',
  monogram: '#475569',
  scoreRing: '#3B82F6',
  accent: '#60A5FA',
  accentTint: '#1B2A44',
  gain: '#22C55E',
  gainTint: '#17332A',
  loss: '#F87171',
  lossTint: '#35222A',
  warning: '#F59E0B',
  warningTint: '#352D1F',
  favourite: '#F59E0B',
  candleUp: '#22C55E',
  candleDown: '#EF4444',
  tenkan: '#60A5FA',
  kijun: '#F59E0B',
  laggingSpan: '#64748B',
  rsi: '#A78BFA',
};

/** Text and background pairs for pills, banners and icon tiles. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceElevated' },
  accent: { foreground: 'accent', background: 'accentTint' },
  gain: { foreground: 'gain', background: 'gainTint' },
  loss: { foreground: 'loss', background: 'lossTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
