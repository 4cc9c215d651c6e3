import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { useLocale } from '../../components/LocaleProvider';
import { Text } from '../../components/Text';
import type { InstrumentDraft } from '../../engine/instrument';
import type { Lot } from '../../engine/portfolio/lot';
import { formatPositionPreview } from '../../format/positionPreview';
import { describeMarketError } from '../../market/describeMarketError';
import { TONES } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { FigureRow } from './FigureRow';
import type { FormPrice } from './useFormPrice';

interface PositionPreviewProps {
  instrument: InstrumentDraft | null;
  lot: Lot | null;
  marketPrice: FormPrice;
}

/** Shows the numbers as they were parsed, and what they are worth. */
export function PositionPreview({ instrument, lot, marketPrice }: PositionPreviewProps): ReactNode {
  const locale = useLocale();
  const { price, status, errorKind } = marketPrice;
  const { holding, cost, value, pnl } = formatPositionPreview(instrument, lot, price, locale);
  const isStale = price !== null && status !== 'live';

  return (
    <Card style={{ gap: spacing.xs }}>
      <FigureRow label="Holding" figure={holding} />
      <FigureRow label="Cost" figure={cost} />
      <FigureRow label={isStale ? 'Value (cached)' : 'Value now'} figure={value} />
      <FigureRow label="Profit and loss" figure={pnl.text} color={TONES[pnl.tone].foreground} />
      {instrument && errorKind && (
        <Text variant="caption" color="warning">
          {describeMarketError({ kind: errorKind, source: instrument.primarySource })}. You can
          still save.
        </Text>
      )}
    </Card>
  );
}
