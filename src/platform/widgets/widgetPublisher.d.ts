// Metro resolves this module to widgetPublisher.ios.ts or widgetPublisher.android.ts.
import type { WidgetPublisher } from '../../services';
import type { WidgetDependencies } from './widgetDependencies';

/** Call it at module scope: Android starts the app without its UI to redraw a widget. */
export function registerWidgets(dependencies: WidgetDependencies): WidgetPublisher;
