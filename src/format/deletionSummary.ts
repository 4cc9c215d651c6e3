import type { Instrument } from '../engine/instrument';
import type { Position, UserData } from '../engine/userData';
import type { Locale } from './locale';
import { formatExactNumber } from './numbers';
import { formatCount, formatList } from './text';

const MAX_ITEMIZED_POSITION_COUNT = 3;

function describeHolding({ quantity, broker }: Position, base: string, locale: Locale): string {
  const amount = `${formatExactNumber(quantity, locale)} ${base}`;
  return broker ? `${amount} at ${broker}` : amount;
}

/** Names every record that is deleted with `instrument`. Hidden amounts stay hidden. */
export function formatDeletionSummary(
  instrument: Instrument,
  data: UserData,
  locale: Locale,
): string {
  const isAffected = (record: { instrumentId: string }): boolean =>
    record.instrumentId === instrument.id;
  const positions = data.positions.filter(isAffected);
  const holdings = positions.map((position) => describeHolding(position, instrument.base, locale));
  const isItemized = !data.settings.hideAmounts && holdings.length <= MAX_ITEMIZED_POSITION_COUNT;

  const phrases = [
    {
      noun: 'position',
      records: positions,
      suffix: isItemized ? ` (${formatList(holdings)})` : '',
    },
    { noun: 'price alert', records: data.alerts.filter(isAffected), suffix: '' },
    { noun: 'signal', records: data.signals.filter(isAffected), suffix: '' },
  ]
    .filter(({ records }) => records.length > 0)
    .map(({ noun, records, suffix }) => formatCount(records.length, noun) + suffix);

  if (phrases.length === 0) return 'It has no positions, price alerts or signals.';
  return `This also deletes ${formatList(phrases)}.`;
}
