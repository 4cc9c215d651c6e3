import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';

import { ListRow } from '../../components/list/ListRow';
import { useLocale } from '../../components/LocaleProvider';
import { AssetLogo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import { SwipeRow } from '../../components/SwipeRow';
import { Text } from '../../components/Text';
import { useNow } from '../../components/useNow';
import type { PriceAlert } from '../../engine/userData';
import { formatAlertTitle } from '../../format/alertText';
import { formatExactNumber } from '../../format/numbers';
import type { StackNavigation } from '../../navigation/routes';
import { usePrice } from '../../state/hooks/usePrice';
import { useInstrument } from '../../state/hooks/useUserData';
import type { Tone } from '../../theme/colors';
import { fontFamily } from '../../theme/typography';
import { useActionRunner } from '../common/useActionRunner';
import { useAlertDeletion } from '../common/useAlertDeletion';
import { formatAlertSubtitle } from './alertSubtitle';
import { EventTitle } from './EventTitle';
import { NewEventMarker } from './NewEventMarker';

const STATE_PILLS: Record<PriceAlert['state'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'accent' },
  triggered: { label: 'Triggered', tone: 'neutral' },
  disabled: { label: 'Off', tone: 'neutral' },
};

function AlertTitle({ alert }: { alert: PriceAlert }): ReactNode {
  const locale = useLocale();
  const color = alert.state === 'disabled' ? 'textMuted' : 'text';
  return (
    <EventTitle color={color} trailing={<Pill {...STATE_PILLS[alert.state]} />}>
      {alert.instrumentId} {alert.direction}{' '}
      <Text variant="bodyStrong" color={color} style={{ fontFamily: fontFamily.mono }}>
        {formatExactNumber(alert.target, locale)}
      </Text>
    </EventTitle>
  );
}

interface AlertRowProps {
  alert: PriceAlert;
  isNew: boolean;
}

export const AlertRow = memo(function AlertRow({ alert, isNew }: AlertRowProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const locale = useLocale();
  const now = useNow();
  const instrument = useInstrument(alert.instrumentId);
  const priceView = usePrice(alert.instrumentId);
  const runAction = useActionRunner();
  const deleteAlert = useAlertDeletion();

  const isNewlyTriggered = isNew && alert.state === 'triggered';
  const subtitle = formatAlertSubtitle(alert, priceView, now, locale);
  const labelPhrases = [
    formatAlertTitle(alert, locale),
    STATE_PILLS[alert.state].label,
    subtitle,
    isNewlyTriggered && 'new',
  ];
  const handleDelete = (): void => runAction(() => deleteAlert(alert.id));

  return (
    <SwipeRow
      itemId={alert.id}
      trailingAction={{ label: 'Delete', icon: Trash2, tone: 'loss', onTrigger: handleDelete }}
    >
      <ListRow
        aria-label={labelPhrases.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={handleDelete}
        leading={
          <NewEventMarker isNew={isNewlyTriggered}>
            {instrument && <AssetLogo asset={instrument} />}
          </NewEventMarker>
        }
        title={<AlertTitle alert={alert} />}
        subtitle={subtitle}
        onPress={() => navigation.navigate('AlertEditor', { alertId: alert.id })}
      />
    </SwipeRow>
  );
});
