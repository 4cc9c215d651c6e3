import type { Instrument } from '../../engine/instrument';
import { findInstrument } from '../../engine/watchlist';
import type { FallbackOptions } from '../../market/fallback';
import type { MarketGateway } from '../../market/marketGateway';
import type { ServerClock } from '../../market/serverClock';
import type { Services } from '../../services';
import type { UserDataStore } from '../userDataStore';

/** The dependencies that the market stores share. */
export interface MarketContext {
  services: Services;
  clock: ServerClock;
  gateway: MarketGateway;
  userData: UserDataStore;
  getFallbackOptions: (instrumentId: string) => FallbackOptions;
}

/** False when `instrument` was deleted, or given another source, while its request was pending. */
export function isInstrumentCurrent(userData: UserDataStore, instrument: Instrument): boolean {
  const currentInstrument = findInstrument(userData.getData(), instrument.id);
  return currentInstrument?.primarySource === instrument.primarySource;
}
