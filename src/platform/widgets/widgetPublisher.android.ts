import { createElement } from 'react';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../engine/widgetSnapshot';
import type { WidgetPublisher } from '../../services';
import { createWidgetSnapshotCache } from '../../storage/widgetSnapshotCache';
import { darkColors, lightColors } from '../../theme/colors';
import type { WidgetSize } from '../../widget/android/calculateLayout';
import { PortfolioWidget } from '../../widget/android/PortfolioWidget';
import { buildEmptyModel, buildWidgetModel } from '../../widget/buildWidgetModel';
import type { WidgetDependencies } from './widgetDependencies';

/** Must equal the widget's `name` in app.json. */
const WIDGET_NAME = 'PortfolioWidget';

export function registerWidgets(dependencies: WidgetDependencies): WidgetPublisher {
  const { locale, coinLogos } = dependencies;
  const snapshotCache = createWidgetSnapshotCache(dependencies);

  function renderSnapshot(snapshot: WidgetSnapshot | null, size: WidgetSize): WidgetRepresentation {
    const { homeScreen } = snapshot
      ? buildWidgetModel(snapshot, { locale, now: Date.now() })
      : buildEmptyModel('all');
    const props = { model: homeScreen, size, coinLogos };
    return {
      light: createElement(PortfolioWidget, { ...props, colors: lightColors }),
      dark: createElement(PortfolioWidget, { ...props, colors: darkColors }),
    };
  }

  // Runs when the user adds or resizes a widget, and after a reboot.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderSnapshot(await snapshotCache.read(), widgetInfo));
  });

  return {
    showsAmountsByDefault: false,
    publishSnapshot: async (snapshot) => {
      await snapshotCache.write(snapshot);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      });
    },
  };
}
