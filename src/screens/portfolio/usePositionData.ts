import type { PositionData } from '../../engine/portfolio/currencyGroups';
import { useUserData } from '../../state/hooks/useUserData';

/** The result keeps its identity until a position or an instrument changes. */
export function usePositionData(): PositionData {
  return useUserData(({ instruments, positions }) => ({ instruments, positions }));
}
