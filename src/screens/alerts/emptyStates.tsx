import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { UserData } from '../../engine/userData';
import { formatTimeframeList } from '../../format/alertText';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { EmptyState } from '../common/EmptyState';

const NO_ALERTS_TEXT = {
  title: 'No alerts yet',
  message: 'Hold the chart and tap the bell to add an alert',
};

/** The whole screen, without alerts, signals or favourites. */
export function EmptyAlertsView({ onAddAlert }: { onAddAlert: () => void }): ReactNode {
  return (
    <EmptyState icon={Bell} {...NO_ALERTS_TEXT}>
      <Button label="Add an alert" icon={Plus} onPress={onAddAlert} />
    </EmptyState>
  );
}

interface EmptySectionProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

function EmptySection({ icon, title, message }: EmptySectionProps): ReactNode {
  return (
    <Card style={styles.section}>
      <Icon glyph={icon} size={24} color="accent" />
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
    </Card>
  );
}

export function EmptyAlertSection(): ReactNode {
  return <EmptySection icon={Bell} {...NO_ALERTS_TEXT} />;
}

function describeSignalSetup({ instruments, settings }: UserData): string {
  if (!instruments.some(({ isFavourite }) => isFavourite)) {
    return 'Star a pair to hear about its crosses, divergences and cloud breaks';
  }
  if (settings.signalTimeframes.length === 0) return 'Choose a signal timeframe in Settings';
  return `Crosses, divergences and cloud breaks appear here as ${formatTimeframeList(settings.signalTimeframes)} candles close`;
}

export function EmptySignalSection(): ReactNode {
  const message = useUserData(describeSignalSetup);
  return <EmptySection icon={Star} title="No signals yet" message={message} />;
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
});
