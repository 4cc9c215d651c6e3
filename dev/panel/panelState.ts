import { createStore } from '../../src/state/store';

export const isPanelOpen = createStore(false);

/** The height of the control below the app, without the safe-area inset. */
export const DEV_BAR_HEIGHT = 24;
