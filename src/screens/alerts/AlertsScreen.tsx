import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useLocale } from '../../components/LocaleProvider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useIsTablet } from '../../components/useIsTablet';
import { useNow } from '../../components/useNow';
import type { UserData } from '../../engine/userData';
import { formatCheckStatus } from '../../format/alertText';
import type { TabScreenProps } from '../../navigation/routes';
import { useUserData } from '../../state/hooks/useUserData';
import { MAX_COLUMN_WIDTH } from '../../theme/layout';
import { PriceFeedBanner } from '../common/PriceFeedBanner';
import { EmptyAlertsView } from './emptyStates';
import { EventSections } from './EventSections';
import { PermissionBanner } from './PermissionBanner';

function isScreenEmpty({ alerts, signals, signalCursors }: UserData): boolean {
  return alerts.length === 0 && signals.length === 0 && signalCursors.length === 0;
}

function AlertsHeader({ onAddAlert }: { onAddAlert: () => void }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const checkStatus = useUserData((data) => formatCheckStatus(data, now, locale));
  return (
    <ScreenHeader title="Alerts" caption={checkStatus}>
      <IconButton icon={Plus} label="New alert" variant="primary" onPress={onAddAlert} />
    </ScreenHeader>
  );
}

export function AlertsScreen({ navigation }: TabScreenProps<'Alerts'>): ReactNode {
  const isTablet = useIsTablet();
  const isEmpty = useUserData(isScreenEmpty);
  const openEditor = (): void => navigation.navigate('AlertEditor');

  return (
    <Screen maxWidth={isTablet ? undefined : MAX_COLUMN_WIDTH}>
      <AlertsHeader onAddAlert={openEditor} />
      <PermissionBanner isPermissionNeeded={!isEmpty} />
      {!isEmpty && <PriceFeedBanner />}
      {isEmpty ? <EmptyAlertsView onAddAlert={openEditor} /> : <EventSections />}
    </Screen>
  );
}
