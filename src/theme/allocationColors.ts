/**
 * One colour per allocation slice, largest first; the last also serves the remainder. None is green
 * or red, which mean gain and loss.
 */
export const allocationColors = {
  light: ['#1E3A8A', '#2563EB', '#0891B2', '#7C3AED', '#D97706', '#C026D3', '#64748B'],
  dark: ['#3B82F6', '#BFDBFE', '#22D3EE', '#A78BFA', '#F59E0B', '#E879F9', '#8B949E'],
} as const;
