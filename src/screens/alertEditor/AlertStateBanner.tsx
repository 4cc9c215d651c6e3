import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { useLocale } from '../../components/LocaleProvider';
import { useNow } from '../../components/useNow';
import { isTriggeredAlert } from '../../engine/alerts/events';
import type { PriceAlert } from '../../engine/userData';
import { formatPrice } from '../../format/numbers';
import { formatTimestamp } from '../../format/time';
import type { StackNavigation } from '../../navigation/routes';
import { getAlertChartTarget } from '../../notifications/notificationTargets';
import { usePrice } from '../../state/hooks/usePrice';

/** Explains why a stored alert is not active. Renders nothing for an active one. */
export function AlertStateBanner({ alert }: { alert: PriceAlert }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const locale = useLocale();
  const now = useNow();
  const { tickSize } = usePrice(alert.instrumentId);

  if (alert.state === 'disabled') {
    return <Banner icon={BellOff} tone="neutral" title="This alert is off" />;
  }
  if (!isTriggeredAlert(alert)) return null;
  return (
    <Banner
      icon={CircleCheck}
      tone="accent"
      title={`Triggered at ${formatPrice(alert.triggerPrice, locale, tickSize)}`}
      message={`Around ${formatTimestamp(alert.triggeredAt, now, locale)}`}
      action={{
        label: 'Show on chart',
        onPress: () => navigation.navigate('InstrumentDetail', getAlertChartTarget(alert, now)),
      }}
    />
  );
}
