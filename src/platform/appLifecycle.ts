import { AppState } from 'react-native';

import type { AppLifecycle } from '../services';

/** iOS is `inactive` behind a permission prompt or Control Center, with the app still on screen. */
function isForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const appLifecycle: AppLifecycle = {
  isForeground,
  subscribe: (listener) => {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() === wasForeground) return;
      wasForeground = isForeground();
      listener();
    });
    return () => subscription.remove();
  },
};
