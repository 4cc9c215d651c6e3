import { getButton, openTab, tapDevControls, WINDOW_SIZES } from '../support/app';
import { captureStates } from '../support/captureStates';

const TABLET_SIZES = [WINDOW_SIZES.tabletPortrait, WINDOW_SIZES.tabletLandscape, WINDOW_SIZES.wide];

captureStates(
  'overview grid',
  async (page, captureState) => {
    await openTab(page, 'Overview');
    await getButton(page, /^INJ\/USDT, .*1 day \w+ cloud/).waitFor();
    await captureState('overview');

    await tapDevControls(page, 'Offline');
    await getButton(page, 'Retry').waitFor();
    await captureState('overview-offline');
  },
  TABLET_SIZES,
);

captureStates(
  'overview first start',
  async (page, captureState) => {
    await tapDevControls(page, 'Slow responses', 'Restore the sample');
    await openTab(page, 'Overview');
    await captureState('overview-loading');

    await tapDevControls(page, 'Reset to a fresh install');
    await getButton(page, 'Add your first pair').waitFor();
    await openTab(page, 'Overview');
    await captureState('overview-empty');
  },
  TABLET_SIZES,
);
