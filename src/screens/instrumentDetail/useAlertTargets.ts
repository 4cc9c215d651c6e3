import { useUserData } from '../../state/hooks/useUserData';

/** Returns the targets of the instrument's active alerts. */
export function useAlertTargets(instrumentId: string): readonly number[] {
  return useUserData(({ alerts }) =>
    alerts
      .filter((alert) => alert.instrumentId === instrumentId && alert.state === 'active')
      .map(({ target }) => target),
  );
}
