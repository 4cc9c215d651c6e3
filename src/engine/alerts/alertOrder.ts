import { sort } from 'd3-array';

import type { PriceAlert } from '../userData';

const NEW_EVENT_RANK = 0;
const STATE_RANKS: Record<PriceAlert['state'], number> = { active: 1, triggered: 2, disabled: 3 };

/** Newly triggered alerts first, then active, triggered and disabled ones, each newest first. */
export function sortAlerts(
  alerts: readonly PriceAlert[],
  newEventIds: ReadonlySet<string>,
): PriceAlert[] {
  return sort(
    alerts,
    ({ id, state }) => (newEventIds.has(id) ? NEW_EVENT_RANK : STATE_RANKS[state]),
    ({ triggeredAt, createdAt }) => -(triggeredAt ?? createdAt),
  );
}
