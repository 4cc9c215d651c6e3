import type { Instrument } from '../engine/instrument';

// iOS stores these models in UserDefaults, which rejects null: an absent value is an absent key.

type WidgetColorName = 'text' | 'textMuted' | 'gain' | 'loss' | 'warning';

export interface ColoredText {
  text: string;
  color: WidgetColorName;
}

/** One line under the headline, such as "+1.3% 24h". */
export interface DetailLine {
  figure?: ColoredText;
  label: ColoredText;
}

export interface HoldingRow {
  key: string;
  kind: Instrument['kind'];
  symbol: string;
  /** Replaces a missing logo. */
  monogram: string;
  price: string;
  /** The P&L amount, unless amounts are hidden, followed by the P&L percentage. */
  pnlFigures: ColoredText[];
}

export interface HomeScreenSummary {
  status: 'ready';
  title: string;
  headline: ColoredText;
  /** At most four, most important first: a short widget drops the last ones. */
  details: DetailLine[];
  timestamp: string;
  rows: HoldingRow[];
  accessibilityLabel: string;
}

interface HomeScreenEmptyState {
  status: 'empty';
  title: string;
  heading: string;
  action: string;
  accessibilityLabel: string;
}

export type HomeScreenModel = HomeScreenSummary | HomeScreenEmptyState;

/** Holds no amount, because a locked phone displays it. */
export interface LockScreenModel {
  status: 'ready' | 'empty';
  title: string;
  headline: string;
  caption: string;
  circularText: string;
  inlineText: string;
  accessibilityLabel: string;
}

/** Every text that the widgets of both platforms draw. */
export interface WidgetModel {
  homeScreen: HomeScreenModel;
  lockScreen: LockScreenModel;
}
