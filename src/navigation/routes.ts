import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Timeframe } from '../engine/timeframe';

export type MarketsView = 'markets' | 'portfolio';

export type TabRoutes = {
  Markets: { view?: MarketsView } | undefined;
  Overview: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `crosshairTime` selects the candle that contains it. */
  InstrumentDetail: { instrumentId: string; timeframe?: Timeframe; crosshairTime?: number };
  /** With `returnTo`, the new instrument's id is merged into that screen's `instrumentId`. */
  AddInstrument: { returnTo?: 'PositionEditor' | 'AlertEditor' } | undefined;
  ReorderInstruments: undefined;
  /** Edits `alertId`, or creates an alert from the optional initial values. */
  AlertEditor: { alertId?: string; instrumentId?: string; target?: number } | undefined;
  /** Edits `positionId`, or creates a position. */
  PositionEditor: { positionId?: string; instrumentId?: string } | undefined;
  StockKey: undefined;
  Backup: undefined;
  Glossary: undefined;
  About: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

export const URL_PREFIX = 'tenki://';
export const PORTFOLIO_PATH = 'portfolio';

/** The deep link that a tap on a widget opens. */
export const PORTFOLIO_URL = `${URL_PREFIX}${PORTFOLIO_PATH}`;
