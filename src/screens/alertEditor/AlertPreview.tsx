import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { useLocale } from '../../components/LocaleProvider';
import { PriceStatusPill } from '../../components/PriceStatusPill';
import { Text } from '../../components/Text';
import { formatAlertCondition, formatTargetDistance } from '../../format/alertText';
import type { PriceView } from '../../state/hooks/usePrice';
import { LastPrice } from '../common/LastPrice';
import type { AlertForm } from './useAlertForm';

function PriceRow({ priceView }: { priceView: PriceView }): ReactNode {
  const isLive = priceView.status === 'live';
  return (
    <ListRow
      accessible
      title={<Text color="textMuted">{isLive ? 'Price now' : 'Last price'}</Text>}
    >
      {!isLive && <PriceStatusPill status={priceView.status} changePct={null} />}
      {priceView.price !== null && <LastPrice priceView={priceView} />}
    </ListRow>
  );
}

/** Says when the alert fires, as the user types. */
export function AlertPreview({ form }: { form: AlertForm }): ReactNode {
  const locale = useLocale();
  const { values, draft, priceView } = form;
  const { price } = priceView;
  const hint = values.instrumentId ? 'Enter a target price.' : 'Choose an instrument and a target.';
  return (
    <ListSection>
      <ListRow
        accessible
        aria-live="polite"
        leading={<Icon glyph={BellRing} color={draft ? 'accent' : 'textMuted'} />}
        title={draft ? formatAlertCondition(draft, locale) : <Text color="textMuted">{hint}</Text>}
        subtitle={
          draft && price !== null ? formatTargetDistance(draft.target, price, locale) : undefined
        }
      />
      {values.instrumentId !== undefined && <PriceRow priceView={priceView} />}
    </ListSection>
  );
}
