import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StatusView } from '../../components/StatusView';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../state/StoresProvider';
import { StockKeyEditor } from './StockKeyEditor';

export function StockKeyScreen({ navigation }: StackScreenProps<'StockKey'>): ReactNode {
  const { services } = useStores();
  const header = <ScreenHeader title="Stock data key" onBack={() => navigation.goBack()} />;

  if (services.stockSource !== null) return <StockKeyEditor header={header} />;
  return (
    <ScrollScreen header={header}>
      <StatusView
        icon={KeyRound}
        tone="neutral"
        title="Stock data is not available"
        message="This version of Tenki has no stock data service, so it needs no key. Crypto works as usual."
      />
    </ScrollScreen>
  );
}
