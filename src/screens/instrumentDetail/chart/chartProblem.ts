import type { Instrument } from '../../../engine/instrument';
import { PRICE_PROBLEM_LABELS } from '../../../format/labels';
import { describeMarketError } from '../../../market/describeMarketError';
import type { MarketErrorKind } from '../../../market/MarketError';

export type ChartRemedy = 'retry' | 'chooseSource' | 'enterKey';

export interface ChartProblem {
  kind: 'key_needed' | 'not_trading' | 'failed';
  title: string;
  message: string;
  /** The most useful one first. */
  remedies: readonly ChartRemedy[];
}

/** Says why a series could not be refreshed, and what the user can do about it. */
export function describeChartProblem(
  instrument: Instrument,
  errorKind: MarketErrorKind,
  fallbackEnabled: boolean,
): ChartProblem {
  const cause = describeMarketError({ kind: errorKind, source: instrument.primarySource });
  const message = `${cause}.`;
  const isStock = instrument.kind === 'stock';

  if (errorKind === 'invalid_key') {
    return {
      kind: 'key_needed',
      title: 'Stock data key needed',
      message: `${cause} to update ${instrument.displaySymbol}.`,
      remedies: ['enterKey'],
    };
  }
  if (errorKind === 'unknown_symbol') {
    return {
      kind: 'not_trading',
      title: PRICE_PROBLEM_LABELS.not_trading,
      message,
      remedies: isStock ? ['retry'] : ['chooseSource', 'retry'],
    };
  }

  const failure = { kind: 'failed', title: 'Couldn’t load this chart' } as const;
  if (isStock)
    return { ...failure, message, remedies: errorKind === 'not_configured' ? [] : ['retry'] };
  const fallbackOutcome = fallbackEnabled
    ? 'no other exchange could supply this pair'
    : 'fallback is off';
  return {
    ...failure,
    message: `${cause}, and ${fallbackOutcome}.`,
    remedies: ['retry', 'chooseSource'],
  };
}
