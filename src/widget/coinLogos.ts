import type { ImageRequireSource } from 'react-native';

import type { HoldingRow } from './widgetModel';

/** Bundled logos by coin symbol. */
export type CoinLogos = ReadonlyMap<string, ImageRequireSource>;

/** A stock has no logo, even when a coin has the same symbol. */
export function findRowLogo(
  { kind, symbol }: HoldingRow,
  coinLogos: CoinLogos,
): ImageRequireSource | undefined {
  return kind === 'crypto' ? coinLogos.get(symbol) : undefined;
}
