import { getInstrumentId, type ExchangeId, type InstrumentDraft } from '../../engine/instrument';
import * as watchlist from '../../engine/watchlist';
import type { Stores } from '../createStores';

// Like every action, these reject when the change is refused or cannot be saved.

/** Resolves to the new instrument's id. */
export async function addInstrument({ userData }: Stores, draft: InstrumentDraft): Promise<string> {
  await userData.updateData((data) => watchlist.addInstrument(data, draft, Date.now()));
  return getInstrumentId(draft);
}

export function deleteInstrument({ userData }: Stores, instrumentId: string): Promise<void> {
  return userData.updateData((data) => watchlist.deleteInstrument(data, instrumentId));
}

export async function setFavourite(
  { userData, clock, permission }: Stores,
  instrumentId: string,
  isFavourite: boolean,
): Promise<void> {
  await userData.updateData((data) =>
    watchlist.setFavourite(data, instrumentId, isFavourite, clock.getArmingTime()),
  );
  if (isFavourite) void permission.requestPermission();
}

export function setPrimarySource(
  { userData, gateway }: Stores,
  instrumentId: string,
  primarySource: ExchangeId,
): Promise<void> {
  gateway.endCooldowns();
  return userData.updateData((data) =>
    watchlist.setPrimarySource(data, instrumentId, primarySource),
  );
}

export function moveInstrument(
  { userData }: Stores,
  instrumentId: string,
  targetIndex: number,
): Promise<void> {
  return userData.updateData((data) => watchlist.moveInstrument(data, instrumentId, targetIndex));
}
