import { calculateAllocation, type AllocationSlice } from '../../engine/portfolio/allocation';
import type { Holding } from '../../engine/portfolio/portfolio';
import { allocationColors } from '../../theme/allocationColors';
import { useTheme } from '../../theme/ThemeProvider';

export interface ColoredSlice extends AllocationSlice {
  color: string;
}

export function useAllocation(holdings: readonly Holding[]): ColoredSlice[] {
  const palette = useTheme().isDark ? allocationColors.dark : allocationColors.light;
  return calculateAllocation(holdings).map((slice, index) => ({
    ...slice,
    color: palette[index]!,
  }));
}
