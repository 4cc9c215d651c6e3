import { nanoid } from 'nanoid/non-secure';

import * as positions from '../../engine/portfolio/positions';
import type { Stores } from '../createStores';

/** Creates a position unless `positionId` is given. A new pair is added in the same write. */
export function savePosition(
  { userData }: Stores,
  draft: positions.PositionDraft,
  positionId = nanoid(),
): Promise<void> {
  return userData.updateData((data) => positions.savePosition(data, positionId, draft, Date.now()));
}

export function deletePosition({ userData }: Stores, positionId: string): Promise<void> {
  return userData.updateData((data) => positions.deletePosition(data, positionId));
}
