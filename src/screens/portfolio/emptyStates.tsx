import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { AssetFilter } from '../../engine/instrument';
import type { StackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/layout';
import { EmptyState } from '../common/EmptyState';

export function EmptyPortfolio(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      icon={ChartPie}
      title="Track what you hold"
      message="Enter what you bought and what you paid to see your profit and loss. It all stays on this device."
    >
      <Button
        label="Record your first position"
        icon={Plus}
        onPress={() => navigation.navigate('PositionEditor')}
      />
    </EmptyState>
  );
}

/** Replaces the totals when the portfolio has positions, but none that match `filter`. */
export function EmptyFilterCard({ filter }: { filter: AssetFilter }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" align="center">
        {filter === 'stocks' ? 'No stock positions' : 'No crypto positions'}
      </Text>
      <Text color="textMuted" align="center">
        Choose All to see your other positions.
      </Text>
      <Button
        label="Record a position"
        variant="link"
        icon={Plus}
        onPress={() => navigation.navigate('PositionEditor')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xxl, paddingBottom: spacing.xl },
});
