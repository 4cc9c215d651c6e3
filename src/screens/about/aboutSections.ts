import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';

import type { IconGlyph } from '../../components/Icon';
import { EXCHANGE_IDS } from '../../engine/instrument';
import { NOT_ADVICE_LINE, SOURCE_NAMES } from '../../format/labels';
import { formatList } from '../../format/text';

interface AboutSection {
  title: string;
  rows: readonly { icon: IconGlyph; title: string; text: string }[];
  footnote?: string;
}

const DISCLAIMER_SECTION: AboutSection = {
  title: 'Disclaimer',
  rows: [
    {
      icon: Scale,
      title: NOT_ADVICE_LINE,
      text: 'Tenki describes what has happened on a chart. It predicts nothing and recommends nothing.',
    },
    {
      icon: Clock,
      title: 'Data can be late or wrong',
      text: 'So can alerts. Check with your exchange or broker before you act.',
    },
  ],
};

const PRIVACY_SECTION: AboutSection = {
  title: 'Privacy',
  rows: [
    {
      icon: ShieldCheck,
      title: 'No account, no tracking',
      text: 'Tenki has no server, analytics or ads.',
    },
    {
      icon: Smartphone,
      title: 'Your data stays on this device',
      text: 'Positions, alerts and settings leave it only in a file that you export. They are not in your device’s cloud backup.',
    },
    {
      icon: Globe,
      title: 'Only market requests go out',
      text: 'They go straight to each data source, which sees your IP address and the symbols requested.',
    },
  ],
};

const CREDITS_SECTION: AboutSection = {
  title: 'Credits',
  rows: [
    { icon: Type, title: 'IBM Plex typefaces', text: 'IBM Corp. · SIL Open Font License 1.1' },
    { icon: Shapes, title: 'Lucide icons', text: 'Lucide contributors · ISC License' },
    { icon: Coins, title: 'web3icons logos', text: '0xa3k5 · MIT License' },
  ],
  footnote: 'Names and logos belong to their owners, who do not endorse Tenki.',
};

function getDataSourcesSection(hasStockSource: boolean): AboutSection {
  const exchangeNames = formatList(EXCHANGE_IDS.map((exchangeId) => SOURCE_NAMES[exchangeId]));
  return {
    title: 'Data sources',
    rows: [
      {
        icon: ChartCandlestick,
        title: 'Crypto',
        text: `Public spot prices from ${exchangeNames}.`,
      },
      {
        icon: Landmark,
        title: 'US stocks and ETFs',
        text: hasStockSource
          ? 'From the stock data service, with your own key.'
          : 'Not available in this version of Tenki.',
      },
    ],
  };
}

export function getAboutSections(hasStockSource: boolean): AboutSection[] {
  return [
    DISCLAIMER_SECTION,
    PRIVACY_SECTION,
    getDataSourcesSection(hasStockSource),
    CREDITS_SECTION,
  ];
}
