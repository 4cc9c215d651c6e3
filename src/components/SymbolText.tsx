import type { ReactNode } from 'react';

import type { Instrument } from '../engine/instrument';
import { Text } from './Text';

interface SymbolTextProps {
  instrument: Pick<Instrument, 'kind' | 'base' | 'quote'>;
}

/** "BTC/USDT" with a muted quote currency, or a stock's ticker. It shrinks to fit one line. */
export function SymbolText({ instrument }: SymbolTextProps): ReactNode {
  return (
    <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7}>
      {instrument.base}
      {instrument.kind === 'crypto' && (
        // A line height on this span would apply to the whole line.
        <Text variant="caption" color="textMuted" style={{ lineHeight: undefined }}>
          /{instrument.quote}
        </Text>
      )}
    </Text>
  );
}
