import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { LinkRow } from '../../components/list/LinkRow';
import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { AssetLogo } from '../../components/Logo';
import { StatusView } from '../../components/StatusView';
import { SymbolText } from '../../components/SymbolText';
import { createStockDraft } from '../../engine/instrument';
import type { StackNavigation } from '../../navigation/routes';
import { IconTile } from '../common/IconTile';
import type { StockAccess } from './useStockAccess';

const POPULAR_STOCKS = [
  { ticker: 'AAPL', name: 'Apple' },
  { ticker: 'MSFT', name: 'Microsoft' },
  { ticker: 'NVDA', name: 'Nvidia' },
  { ticker: 'SPY', name: 'S&P 500 ETF' },
  { ticker: 'QQQ', name: 'Nasdaq-100 ETF' },
];

interface StockLookupProps {
  access: StockAccess;
  selectedTicker: string | null;
  onSelectTicker: (ticker: string) => void;
}

export function StockLookup({
  access,
  selectedTicker,
  onSelectTicker,
}: StockLookupProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const openKeySettings = (): void => navigation.navigate('StockKey');

  if (access === 'not_configured') {
    return (
      <StatusView
        icon={Ban}
        tone="neutral"
        title="Stock data is not available"
        message="This version of Tenki has no stock data service. You can still add any crypto pair."
      />
    );
  }
  if (access === 'key_needed') {
    return (
      <StatusView
        icon={KeyRound}
        title="Add a stock data key in Settings"
        message="US stocks and ETFs use your own key for the stock data service. Crypto needs none."
      >
        <Button label="Add key" onPress={openKeySettings} />
      </StatusView>
    );
  }
  return (
    <>
      <ListSection title="Popular" footnote="Or type the ticker of any other US stock or ETF.">
        {POPULAR_STOCKS.map(({ ticker, name }) => (
          <OptionRow
            key={ticker}
            title={<SymbolText instrument={createStockDraft(ticker)} />}
            subtitle={name}
            leading={<AssetLogo asset={createStockDraft(ticker)} />}
            isChecked={ticker === selectedTicker}
            onPress={() => onSelectTicker(ticker)}
          />
        ))}
      </ListSection>
      <ListSection>
        <LinkRow
          title="Stock data key"
          leading={<IconTile icon={KeyRound} />}
          onPress={openKeySettings}
        />
      </ListSection>
    </>
  );
}
