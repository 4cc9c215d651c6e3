import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { AssetLogo } from '../../components/Logo';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { getPairId, type Pair } from '../../engine/instrument';
import type { StackNavigation } from '../../navigation/routes';
import { useStores } from '../../state/StoresProvider';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeProvider';
import { addStarterPair } from './addStarterPair';
import { EmptyState } from './EmptyState';
import { useActionRunner } from './useActionRunner';

const LOGO_SIZE = 26;

const STARTER_PAIRS = ['BTC', 'ETH', 'SOL'].map((base): Pair => ({ base, quote: 'USDT' }));

function StarterPairButton({ pair }: { pair: Pair }): ReactNode {
  const stores = useStores();
  const { colors } = useTheme();
  const runAction = useActionRunner();
  const [isAdding, setIsAdding] = useState(false);

  function handlePress(): void {
    setIsAdding(true);
    runAction(() => addStarterPair(stores, pair).finally(() => setIsAdding(false)));
  }

  return (
    <PressableScale
      aria-label={`Start with ${getPairId(pair)}`}
      aria-busy={isAdding}
      disabled={isAdding}
      onPress={handlePress}
      style={[styles.starter, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {isAdding ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <AssetLogo asset={{ kind: 'crypto', base: pair.base }} size={LOGO_SIZE} />
      )}
      <Text variant="label">{pair.base}</Text>
    </PressableScale>
  );
}

export function EmptyWatchlist(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  return (
    <EmptyState
      title="See what the chart says"
      message="Add a pair and Tenki explains its trend in plain words. No account, no tracking."
    >
      <Button
        label="Add your first pair"
        icon={Plus}
        onPress={() => navigation.navigate('AddInstrument')}
      />
      <Text variant="overline" color="textMuted" align="center" style={styles.startersTitle}>
        Or start with one tap
      </Text>
      <View style={styles.starters}>
        {STARTER_PAIRS.map((pair) => (
          <StarterPairButton key={pair.base} pair={pair} />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  startersTitle: { marginTop: spacing.xl, marginBottom: spacing.sm },
  starters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  starter: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  spinner: { width: LOGO_SIZE },
});
