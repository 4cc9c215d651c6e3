import { getButton, openTab, tapDevControls, WINDOW_SIZES } from '../support/app';
import { captureStates } from '../support/captureStates';

const TABLET_SIZES = [WINDOW_SIZES.tabletPortrait, WINDOW_SIZES.tabletLandscape, WINDOW_SIZES.wide];

captureStates(
  'overview',
  async (page, captureState) => {
    await openTab(page, 'Overview');
    await getButton(page, /^INJ\/USDT, .*1 day \w+ cloud/).waitFor();
    await captureState('overview');

    await tapDevControls(page, 'Offline');
    await getButton(page, 'Retry').waitFor();
    await captureState('overview-offline');

    await tapDevControls(page, 'Offline', 'Slow responses', 'Restore the sample');
    await openTab(page, 'Overview');
    await captureState('overview-loading');

    await tapDevControls(page, 'Reset to a fresh install');
    await getButton(page, 'Add your first pair').waitFor();
    await openTab(page, 'Overview');
    await captureState('overview-empty');
  },
  TABLET_SIZES,
);
