import { createWidget } from 'expo-widgets';
import type { ImageRequireSource } from 'react-native';

import { PORTFOLIO_URL } from '../../navigation/routes';
import type { WidgetPublisher } from '../../services';
import { darkColors, lightColors } from '../../theme/colors';
import { buildWidgetModel } from '../../widget/buildWidgetModel';
import { findRowLogo } from '../../widget/coinLogos';
import { HomeScreenWidget } from '../../widget/ios/HomeScreenWidget';
import { LockScreenWidget } from '../../widget/ios/LockScreenWidget';
import { MARK_IMAGES } from '../../widget/ios/markImages';
import { widgetMetrics } from '../../widget/widgetMetrics';
import type { HoldingRow, HomeScreenModel, LockScreenModel } from '../../widget/widgetModel';
import { copyImageToAppGroup } from './appGroupImages';
import type { WidgetDependencies } from './widgetDependencies';

const COMMON_CONTENT = { url: PORTFOLIO_URL, metrics: widgetMetrics };

export function registerWidgets({
  locale,
  coinLogos,
  logError,
}: WidgetDependencies): WidgetPublisher {
  // Each name must equal the widget's `name` in app.json.
  const homeScreenWidget = createWidget('HomeScreenWidget', HomeScreenWidget);
  const lockScreenWidget = createWidget('LockScreenWidget', LockScreenWidget);

  /** Resolves to an empty URI on failure, so that the figures are published without the image. */
  function prepareImage(image: ImageRequireSource): Promise<string> {
    return copyImageToAppGroup(image).catch((error: unknown) => {
      logError('copyImageToAppGroup failed', error);
      return '';
    });
  }

  async function prepareLogos(rows: readonly HoldingRow[]): Promise<Record<string, string>> {
    const logoUris: Record<string, string> = {};
    for (const row of rows) {
      const logo = findRowLogo(row, coinLogos);
      if (logo !== undefined) logoUris[row.key] = await prepareImage(logo);
    }
    return logoUris;
  }

  async function updateHomeScreen(model: HomeScreenModel): Promise<void> {
    const themes = {
      light: { colors: lightColors, markUri: await prepareImage(MARK_IMAGES.light) },
      dark: { colors: darkColors, markUri: await prepareImage(MARK_IMAGES.dark) },
    };
    const logoUris = await prepareLogos(model.status === 'ready' ? model.rows : []);
    homeScreenWidget.updateSnapshot({ content: { ...COMMON_CONTENT, model, themes, logoUris } });
  }

  async function updateLockScreen(model: LockScreenModel): Promise<void> {
    const markUri = await prepareImage(MARK_IMAGES.lockScreen);
    lockScreenWidget.updateSnapshot({ content: { ...COMMON_CONTENT, model, markUri } });
  }

  return {
    showsAmountsByDefault: true,
    publishSnapshot: async (snapshot) => {
      const { homeScreen, lockScreen } = buildWidgetModel(snapshot, { locale, now: Date.now() });
      await updateHomeScreen(homeScreen);
      await updateLockScreen(lockScreen);
    },
  };
}
