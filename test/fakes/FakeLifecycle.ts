import type { AppLifecycle } from '../../src/services';
import { createStore } from '../../src/state/store';

export class FakeLifecycle implements AppLifecycle {
  private readonly store = createStore(true);
  readonly isForeground = this.store.getState;
  readonly setForeground = this.store.setState;
  readonly subscribe = this.store.subscribe;
}
