import type { AssetFilter } from '../engine/instrument';
import type { WidgetSnapshot, WidgetTotal } from '../engine/widgetSnapshot';
import { ASSET_FILTER_LABELS } from '../format/labels';
import type { Locale } from '../format/locale';
import { formatPercent, MISSING_VALUE } from '../format/numbers';
import { formatClockTime, formatDate } from '../format/time';
import {
  ALL_TIME_LABEL,
  createDetailLines,
  createHoldingRow,
  createTotalFigure,
} from './widgetFigures';
import type { DetailLine, HomeScreenSummary, LockScreenModel, WidgetModel } from './widgetModel';

const FILTER_TITLES: Record<AssetFilter, string> = { ...ASSET_FILTER_LABELS, all: 'Portfolio' };

const EMPTY_HEADINGS: Record<AssetFilter, string> = {
  all: 'No positions yet',
  stocks: 'No stocks yet',
  crypto: 'No crypto yet',
};

const EMPTY_ACTION = 'Record a position';
const NO_PRICES_TEXT = 'No prices yet';

interface DisplayContext {
  locale: Locale;
  now: number;
}

/** Always includes the date, because a widget can keep the same text for days. */
function formatPriceTime(time: number, { locale, now }: DisplayContext): string {
  return `${formatDate(time, now)}, ${formatClockTime(time, locale)}`;
}

function formatTitle(filter: AssetFilter, { currency }: WidgetTotal): string {
  return `${FILTER_TITLES[filter]} · ${currency}`;
}

function describeDetail({ figure, label }: DetailLine): string {
  return figure ? `${figure.text} ${label.text}` : label.text;
}

export function buildEmptyModel(filter: AssetFilter): WidgetModel {
  const title = FILTER_TITLES[filter];
  const heading = EMPTY_HEADINGS[filter];
  const accessibilityLabel = [title, heading, EMPTY_ACTION].join(', ');
  return {
    homeScreen: { status: 'empty', title, heading, action: EMPTY_ACTION, accessibilityLabel },
    lockScreen: {
      status: 'empty',
      title,
      headline: heading,
      caption: EMPTY_ACTION,
      circularText: MISSING_VALUE,
      inlineText: heading,
      accessibilityLabel,
    },
  };
}

function buildHomeScreenSummary(
  { filter, showAmounts, totals, topRows, updatedAt }: WidgetSnapshot,
  mainTotal: WidgetTotal,
  context: DisplayContext,
): HomeScreenSummary {
  const options = { showAmounts, locale: context.locale };
  const title = formatTitle(filter, mainTotal);
  const headline = createTotalFigure(mainTotal, options);
  const details = createDetailLines(mainTotal, totals.slice(1), options);
  const timestamp =
    updatedAt === null ? NO_PRICES_TEXT : `As of ${formatPriceTime(updatedAt, context)}`;
  return {
    status: 'ready',
    title,
    headline,
    details,
    timestamp,
    rows: topRows.map((row) => createHoldingRow(row, mainTotal.currency, options)),
    accessibilityLabel: [title, headline.text, ...details.map(describeDetail), timestamp].join(
      ', ',
    ),
  };
}

function buildLockScreenSummary(
  { filter, totals, updatedAt }: WidgetSnapshot,
  mainTotal: WidgetTotal,
  context: DisplayContext,
): LockScreenModel {
  const formatPnlPct = (maxDecimals: number): string =>
    formatPercent(mainTotal.pnlPct, context.locale, { maxDecimals });
  const partialSuffix = mainTotal.excludedCount > 0 ? ' (partial)' : '';
  const currencySuffix = totals.length > 1 ? ` in ${mainTotal.currency}` : '';
  const title = formatTitle(filter, mainTotal) + partialSuffix;
  const headline = formatPnlPct(2);
  const caption =
    updatedAt === null
      ? NO_PRICES_TEXT
      : `${ALL_TIME_LABEL} · ${formatPriceTime(updatedAt, context)}`;
  return {
    status: 'ready',
    title,
    headline,
    caption,
    circularText: formatPnlPct(0),
    inlineText: `${FILTER_TITLES[filter]} ${formatPnlPct(1)}${currencySuffix}${partialSuffix}`,
    accessibilityLabel: [title, headline, caption].join(', '),
  };
}

export function buildWidgetModel(snapshot: WidgetSnapshot, context: DisplayContext): WidgetModel {
  const [mainTotal] = snapshot.totals;
  if (!mainTotal) return buildEmptyModel(snapshot.filter);
  return {
    homeScreen: buildHomeScreenSummary(snapshot, mainTotal, context),
    lockScreen: buildLockScreenSummary(snapshot, mainTotal, context),
  };
}
