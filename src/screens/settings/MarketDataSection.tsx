import { useNavigation } from '@react-navigation/native';
import Database from 'lucide-react-native/icons/database';
import KeyRound from 'lucide-react-native/icons/key-round';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';

import { LinkRow } from '../../components/list/LinkRow';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { SwitchRow } from '../../components/list/SwitchRow';
import { ExchangeLogo } from '../../components/Logo';
import { useOptionSheet } from '../../components/sheet/useOptionSheet';
import { EXCHANGE_IDS } from '../../engine/instrument';
import { SOURCE_NAMES } from '../../format/labels';
import type { StackNavigation } from '../../navigation/routes';
import { useStoreState } from '../../state/hooks/useStoreSelector';
import { useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';
import { formatStockKeyState } from '../common/formatStockKeyState';
import { IconTile } from '../common/IconTile';
import { useSettingsUpdater } from '../common/useSettingsUpdater';

function DefaultSourceRow(): ReactNode {
  const defaultSource = useSetting('defaultSource');
  const saveSettings = useSettingsUpdater();
  const openOptionSheet = useOptionSheet();

  function openSourceSheet(): void {
    openOptionSheet({
      title: 'Default source',
      options: EXCHANGE_IDS.map((exchangeId) => ({
        value: exchangeId,
        title: SOURCE_NAMES[exchangeId],
        leading: <ExchangeLogo exchangeId={exchangeId} />,
      })),
      selectedValue: defaultSource,
      footnote: 'Suggested first when you add a pair. Pairs you already watch keep their source.',
      onSelect: (exchangeId) => saveSettings({ defaultSource: exchangeId }),
    });
  }

  return (
    <LinkRow
      leading={<IconTile icon={Database} />}
      title="Default source"
      value={SOURCE_NAMES[defaultSource]}
      onPress={openSourceSheet}
    />
  );
}

function StockKeyRow(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { services, stockKey } = useStores();
  const keyState = useStoreState(stockKey);

  if (services.stockSource === null) {
    return (
      <ListRow
        accessible
        leading={<IconTile icon={KeyRound} tone="neutral" />}
        title="Stock data"
        subtitle="Not available in this version of Tenki"
      />
    );
  }
  return (
    <LinkRow
      leading={<IconTile icon={KeyRound} />}
      title="Stock data key"
      value={formatStockKeyState(keyState)}
      onPress={() => navigation.navigate('StockKey')}
    />
  );
}

export function MarketDataSection(): ReactNode {
  const fallbackEnabled = useSetting('fallbackEnabled');
  const saveSettings = useSettingsUpdater();
  return (
    <ListSection title="Market data">
      <DefaultSourceRow />
      <SwitchRow
        leading={<IconTile icon={Shuffle} />}
        title="Fallback"
        subtitle="Use another exchange when one fails"
        isOn={fallbackEnabled}
        onChange={(isOn) => saveSettings({ fallbackEnabled: isOn })}
      />
      <StockKeyRow />
    </ListSection>
  );
}
