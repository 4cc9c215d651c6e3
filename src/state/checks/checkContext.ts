import type { Services } from '../../services';
import type { MarketStores } from '../market/createMarketStores';
import type { UserDataStore } from '../userDataStore';

export interface CheckDependencies extends Pick<MarketStores, 'clock' | 'quotes' | 'series'> {
  services: Services;
  userData: UserDataStore;
}

export interface CheckContext extends CheckDependencies {
  /** Never rejects. A notification that fails stays pending for the next call. */
  sendPendingNotifications: () => Promise<void>;
}
