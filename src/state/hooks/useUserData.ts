import type { Instrument } from '../../engine/instrument';
import type { Settings, UserData } from '../../engine/userData';
import { findInstrument } from '../../engine/watchlist';
import { useStores } from '../StoresProvider';
import { useStoreSelector } from './useStoreSelector';

export function useUserData<Selection>(selector: (data: UserData) => Selection): Selection {
  return useStoreSelector(useStores().userData, (state) => selector(state.data));
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useUserData((data) => data.settings[name]);
}

/** Returns null for an instrument that does not exist, such as one that was just deleted. */
export function useInstrument(instrumentId: string | undefined): Instrument | null {
  return useUserData((data) =>
    instrumentId === undefined ? null : findInstrument(data, instrumentId),
  );
}
