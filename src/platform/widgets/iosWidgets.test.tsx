import { files } from '../../../test/fakes/fakeFileSystem';
import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { DECIMAL_POINT_LOCALE } from '../../../test/fixtures/locales';
import {
  BTC_ROW,
  CRYPTO_SNAPSHOT,
  EMPTY_SNAPSHOT,
  USDT_TOTAL,
} from '../../../test/fixtures/widgetSnapshots';
import { evaluateLayout } from '../../../test/support/iosWidgetRuntime';
import { getTextProps, listPropValues, listTexts } from '../../../test/support/widgetTree';
import type { WidgetSnapshot } from '../../engine/widgetSnapshot';
import { registerWidgets } from './widgetPublisher.ios';

/** What the app has stored in the App Group, by widget name. */
const mockStoredWidgets: Record<string, { layout: string; props: object }> = {};

jest.mock('expo-widgets', () => ({
  widgetsDirectory: 'file:///group',
  createWidget: (name: string, layout: string) => {
    mockStoredWidgets[name] = { layout, props: {} };
    return { updateSnapshot: (props: object) => (mockStoredWidgets[name] = { layout, props }) };
  },
}));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/fakeFileSystem'));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: (assetId: number) => ({
      hash: `hash${assetId}`,
      type: 'png',
      downloadAsync: async () => ({ localUri: 'file:///bundle/image.png' }),
    }),
  },
}));

const BTC_LOGO_ASSET_ID = 7;
const BTC_LOGO_URI = 'file:///group/hash7.png';

const WIDGET_NAMES = {
  systemSmall: 'HomeScreenWidget',
  systemMedium: 'HomeScreenWidget',
  accessoryRectangular: 'LockScreenWidget',
  accessoryCircular: 'LockScreenWidget',
  accessoryInline: 'LockScreenWidget',
};
type Family = keyof typeof WIDGET_NAMES;
const FAMILIES = Object.keys(WIDGET_NAMES) as Family[];

const SUMMARY_TEXTS = [
  'Crypto · USDT',
  '63,620',
  '+1.3%',
  '24h',
  '+22,292',
  'All time',
  'As of Jan 9, 09:40',
];
const ROW_TEXTS = ['BTC', '97,413', '+23,706', '+94.8%', 'S', 'SOL', '186.42', '−1,414', '−8.7%'];
const EMPTY_TEXTS = ['Portfolio', 'No positions yet', 'Record a position'];

const logError = jest.fn();

function createPublisher() {
  const coinLogos = new Map([['BTC', BTC_LOGO_ASSET_ID]]);
  return registerWidgets({
    storage: new FakeStorage(),
    locale: DECIMAL_POINT_LOCALE,
    logError,
    coinLogos,
  });
}

function renderStoredWidget(widgetFamily: Family, environment: object = {}) {
  const { layout, props } = mockStoredWidgets[WIDGET_NAMES[widgetFamily]]!;
  const widgetContentMargins = { top: 16, bottom: 16, leading: 16, trailing: 16 };
  return evaluateLayout(layout, props, { widgetFamily, widgetContentMargins, ...environment });
}

async function renderWidget(family: Family, snapshot: WidgetSnapshot, environment?: object) {
  await createPublisher().publishSnapshot(snapshot);
  return renderStoredWidget(family, environment);
}

function listLeafValues(value: unknown): unknown[] {
  return value instanceof Object ? Object.values(value).flatMap(listLeafValues) : [value];
}

beforeEach(() => {
  files.clear();
  files.set('file:///bundle/image.png', 'pixels');
});

test.each<[Family, string[]]>([
  ['systemSmall', SUMMARY_TEXTS],
  ['systemMedium', [...SUMMARY_TEXTS, ...ROW_TEXTS]],
  ['accessoryRectangular', ['Crypto · USDT', '+53.94%', 'All time · Jan 9, 09:40']],
  ['accessoryCircular', ['+54%']],
  ['accessoryInline', ['Crypto +53.9%']],
])('%s draws the portfolio', async (family, expected) => {
  expect(listTexts(await renderWidget(family, CRYPTO_SNAPSHOT))).toEqual(expected);
});

test.each<[Family, string[]]>([
  ['systemSmall', EMPTY_TEXTS],
  ['systemMedium', EMPTY_TEXTS],
  ['accessoryRectangular', EMPTY_TEXTS],
  ['accessoryCircular', ['—']],
  ['accessoryInline', ['No positions yet']],
])('%s draws the empty state', async (family, expected) => {
  expect(listTexts(await renderWidget(family, EMPTY_SNAPSHOT))).toEqual(expected);
});

test.each(FAMILIES)('a tap on %s opens Portfolio', async (family) => {
  const tree = await renderWidget(family, CRYPTO_SNAPSHOT);

  expect(tree.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'tenki://portfolio' });
});

describe.each(FAMILIES)('%s has the container background that iOS 17 requires', (family) => {
  const containerBackground = expect.objectContaining({ $type: 'containerBackground' });

  test('before the first snapshot', () => {
    createPublisher();

    expect(renderStoredWidget(family).props.modifiers).toContainEqual(containerBackground);
  });

  test('with a snapshot', async () => {
    const tree = await renderWidget(family, CRYPTO_SNAPSHOT);

    expect(tree.props.modifiers).toContainEqual(containerBackground);
  });
});

test.each([
  ['light', '#FFFFFF', '#C81E1E'],
  ['dark', '#161B22', '#F87171'],
])(
  'the %s scheme has the surface %s and the loss colour %s',
  async (colorScheme, surface, loss) => {
    const tree = await renderWidget('systemMedium', CRYPTO_SNAPSHOT, { colorScheme });

    expect(tree.props.modifiers).toContainEqual(
      expect.objectContaining({ style: { type: 'color', color: surface } }),
    );
    expect(getTextProps(tree, '−1,414')?.modifiers).toContainEqual({
      $type: 'foregroundStyle',
      style: { type: 'color', color: loss },
    });
  },
);

test('the Home Screen widget pads itself on iOS 16, which has no content margins', async () => {
  const environment = { widgetContentMargins: undefined };

  const tree = await renderWidget('systemSmall', CRYPTO_SNAPSHOT, environment);

  expect(tree.props.modifiers).toContainEqual({ $type: 'padding', all: 16 });
});

test('the total is marked as private, so that a locked device can redact it', async () => {
  const tree = await renderWidget('systemSmall', CRYPTO_SNAPSHOT);

  expect(getTextProps(tree, '63,620')?.modifiers).toContainEqual({
    $type: 'privacySensitive',
    sensitive: true,
  });
});

test('hidden amounts are not stored in the App Group', async () => {
  await createPublisher().publishSnapshot({ ...CRYPTO_SNAPSHOT, showAmounts: false });

  expect(JSON.stringify(mockStoredWidgets)).not.toMatch(/63,?6|22,?29|23,?706|1,?414/);
});

test('missing prices store no null or undefined, on which UserDefaults crashes', async () => {
  await createPublisher().publishSnapshot({
    ...CRYPTO_SNAPSHOT,
    totals: [{ ...USDT_TOTAL, totalValue: null, totalPnl: null, pnlPct: null, excludedCount: 1 }],
    topRows: [{ ...BTC_ROW, symbol: 'XYZ', price: null, pnl: null, pnlPct: null }],
    updatedAt: null,
  });

  const storedValues = listLeafValues(mockStoredWidgets);

  expect(storedValues.filter((value) => value === null || value === undefined)).toEqual([]);
});

test('a coin logo is drawn from its copy in the App Group', async () => {
  const tree = await renderWidget('systemMedium', CRYPTO_SNAPSHOT);

  expect(listPropValues(tree, 'uiImage')).toContain(BTC_LOGO_URI);
  expect(files.get(BTC_LOGO_URI)).toBe('pixels');
});

test('a logo that cannot be copied is logged and replaced by a monogram', async () => {
  files.clear();

  const tree = await renderWidget('systemMedium', CRYPTO_SNAPSHOT);

  expect(listTexts(tree)).toEqual([...SUMMARY_TEXTS, 'B', ...ROW_TEXTS]);
  expect(logError).toHaveBeenCalledWith('copyImageToAppGroup failed', expect.any(Error));
});
