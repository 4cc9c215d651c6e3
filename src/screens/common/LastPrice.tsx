import type { ReactNode } from 'react';

import { useLocale } from '../../components/LocaleProvider';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { formatPrice } from '../../format/numbers';
import type { PriceView } from '../../state/hooks/usePrice';
import { typography } from '../../theme/typography';

/** The price of a list item. It is muted unless it is live, and shrinks to fit one line. */
export function LastPrice({ priceView }: { priceView: PriceView }): ReactNode {
  const locale = useLocale();
  const { status, price, tickSize } = priceView;
  if (status === 'loading') {
    return <Skeleton width={84} height={typography.numberHeading.fontSize} />;
  }
  return (
    <Text
      variant="numberHeading"
      color={status === 'live' ? 'text' : 'textMuted'}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={{ maxWidth: '100%' }}
    >
      {formatPrice(price, locale, tickSize)}
    </Text>
  );
}
