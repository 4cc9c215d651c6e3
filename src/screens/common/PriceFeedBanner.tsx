import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import type { StackNavigation } from '../../navigation/routes';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { describeFeedFailure, isStockKeyNeeded } from './priceFeed';
import { useManualRefresh } from './useManualRefresh';
import { usePriceFeed } from './usePriceFeed';

function StockKeyBanner(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const hasKey = useStoreSelector(useStores().stockKey, ({ status }) => status === 'saved');
  return (
    <Banner
      icon={KeyRound}
      title="Stock data key needed"
      message={hasKey ? 'The saved key was rejected.' : 'Stock prices can’t update without one.'}
      action={{
        label: hasKey ? 'Update key' : 'Add key',
        onPress: () => navigation.navigate('StockKey'),
      }}
    />
  );
}

/** Says why prices are not live, with the action that resolves it. Renders nothing while they are. */
export function PriceFeedBanner(): ReactNode {
  const failure = usePriceFeed(describeFeedFailure);
  const isKeyNeeded = usePriceFeed(isStockKeyNeeded);
  const { isRefreshing, startRefresh } = useManualRefresh();
  if (!failure && !isKeyNeeded) return null;

  return (
    <View style={styles.container}>
      {failure && (
        <Banner
          icon={failure.isOffline ? WifiOff : CloudOff}
          title={failure.title}
          message={failure.message}
          action={{ label: isRefreshing ? 'Retrying…' : 'Retry', onPress: startRefresh }}
        />
      )}
      {isKeyNeeded && !failure?.isOffline && <StockKeyBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
