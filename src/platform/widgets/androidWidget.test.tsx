import { AppRegistry, Image } from 'react-native';

import { FakeStorage } from '../../../test/fakes/FakeStorage';
import { DECIMAL_POINT_LOCALE } from '../../../test/fixtures/locales';
import {
  BTC_ROW,
  CRYPTO_SNAPSHOT,
  EMPTY_SNAPSHOT,
  SOL_ROW,
} from '../../../test/fixtures/widgetSnapshots';
import {
  getTextProps,
  listPropValues,
  listTexts,
  type WidgetNode,
} from '../../../test/support/widgetTree';
import type { WidgetSnapshot } from '../../engine/widgetSnapshot';
import { registerWidgets } from './widgetPublisher.android';

// Only the native module is replaced: the library builds the trees.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));

const { AndroidWidget } = jest.requireMock(
  'react-native-android-widget/lib/commonjs/AndroidWidget',
);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

const WIDE_SIZE = { width: 320, height: 180 };
const NARROW_SIZE = { width: 150, height: 180 };

function createPublisher(storage = new FakeStorage()) {
  const coinLogos = new Map([
    ['BTC', 1],
    ['SOL', 2],
  ]);
  return registerWidgets({ storage, locale: DECIMAL_POINT_LOCALE, logError: jest.fn(), coinLogos });
}

function getDrawnTrees(): Record<'light' | 'dark', WidgetNode> {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

async function drawSnapshot(snapshot: WidgetSnapshot, size = WIDE_SIZE) {
  AndroidWidget.getWidgetInfo.mockResolvedValue([{ widgetId: 1, ...size }]);
  await createPublisher().publishSnapshot(snapshot);
  return getDrawnTrees();
}

/** Starts the app without its UI, as Android does when the user adds a widget. */
async function addWidget(storage: FakeStorage) {
  createPublisher(storage);
  const [, getTask] = registerHeadlessTask.mock.lastCall!;
  await getTask()({ widgetAction: 'WIDGET_ADDED', widgetId: 1, ...NARROW_SIZE });
  return getDrawnTrees();
}

function joinTexts(tree: WidgetNode) {
  return listTexts(tree).join(' | ');
}

const SUMMARY_TEXT =
  'Crypto · USDT | 63,620 | +1.3% | 24h | +22,292 | All time | As of Jan 9, 09:40';
const EMPTY_TEXT = 'Portfolio | No positions yet | Record a position';

beforeEach(() => {
  AndroidWidget.drawWidgetById.mockClear();
  AndroidWidget.getWidgetInfo.mockResolvedValue([]);
  jest
    .spyOn(Image, 'resolveAssetSource')
    .mockImplementation((assetId) => ({ uri: `logo${assetId}`, width: 1, height: 1, scale: 1 }));
});

test('amounts are hidden by default', () => {
  expect(createPublisher().showsAmountsByDefault).toBe(false);
});

test('a snapshot updates the widgets of the receiver in the manifest', async () => {
  await drawSnapshot(CRYPTO_SNAPSHOT);

  expect(AndroidWidget.getWidgetInfo).toHaveBeenLastCalledWith('PortfolioWidget');
});

test('a wide widget draws the summary and the rows', async () => {
  const { light } = await drawSnapshot(CRYPTO_SNAPSHOT);

  expect(joinTexts(light)).toBe(
    `${SUMMARY_TEXT} | BTC | 97,413 | +23,706 | +94.8% | SOL | 186.42 | −1,414 | −8.7%`,
  );
});

test('a narrow widget draws only the summary', async () => {
  const { light } = await drawSnapshot(CRYPTO_SNAPSHOT, NARROW_SIZE);

  expect(joinTexts(light)).toBe(SUMMARY_TEXT);
});

test('a short widget drops details and keeps the time', async () => {
  const { light } = await drawSnapshot(CRYPTO_SNAPSHOT, { width: 150, height: 110 });

  expect(joinTexts(light)).toBe('Crypto · USDT | 63,620 | +1.3% | 24h | As of Jan 9, 09:40');
});

test.each([
  [110, 2],
  [160, 4],
])('a widget of height %i draws %i of four rows', async (height, rowCount) => {
  const topRows = ['USDT', 'USD', 'EUR', 'GBP'].map((currency) => ({ ...BTC_ROW, currency }));

  const { light } = await drawSnapshot({ ...CRYPTO_SNAPSHOT, topRows }, { width: 320, height });

  expect(listTexts(light).filter((text) => text === 'BTC')).toHaveLength(rowCount);
});

test('hidden amounts leave percentages and market prices', async () => {
  const { light } = await drawSnapshot({ ...CRYPTO_SNAPSHOT, showAmounts: false });

  expect(joinTexts(light)).toBe(
    'Crypto · USDT | +53.94% | All time | +1.3% | 24h | As of Jan 9, 09:40 | BTC | 97,413 | +94.8% | SOL | 186.42 | −8.7%',
  );
});

test('a portfolio without positions draws the empty state', async () => {
  const { light } = await drawSnapshot(EMPTY_SNAPSHOT);

  expect(joinTexts(light)).toBe(EMPTY_TEXT);
});

test.each([
  ['light', '#FFFFFF', '#137A3A'],
  ['dark', '#161B22', '#22C55E'],
] as const)(
  'the %s scheme has the surface %s and the gain colour %s',
  async (scheme, surface, gain) => {
    const trees = await drawSnapshot(CRYPTO_SNAPSHOT);

    expect(trees[scheme].props.backgroundColor).toBe(surface);
    expect(getTextProps(trees[scheme], '+23,706')?.color).toBe(gain);
  },
);

test('a tap opens Portfolio', async () => {
  const { light } = await drawSnapshot(CRYPTO_SNAPSHOT);

  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'tenki://portfolio' },
  });
});

test('a screen reader gets the summary', async () => {
  const { light } = await drawSnapshot(CRYPTO_SNAPSHOT);

  expect(light.props.accessibilityLabel).toBe(
    'Crypto · USDT, 63,620, +1.3% 24h, +22,292 All time, As of Jan 9, 09:40',
  );
});

test('a stock does not get the logo of a coin with the same symbol', async () => {
  const topRows = [BTC_ROW, { ...SOL_ROW, kind: 'stock' as const }];

  const { light } = await drawSnapshot({ ...CRYPTO_SNAPSHOT, topRows });

  expect(listPropValues(light, 'image')).toMatchObject([{ uri: 'logo1' }]);
});

test('a long price shrinks instead of losing digits', async () => {
  const topRows = [{ ...BTC_ROW, price: 0.00000000038 }];

  const { light } = await drawSnapshot({ ...CRYPTO_SNAPSHOT, topRows });

  expect(getTextProps(light, '0.00000000038')?.fontSize).toBe(8);
});

test('a widget added after a restart draws the last snapshot', async () => {
  const storage = new FakeStorage();
  await createPublisher(storage).publishSnapshot(CRYPTO_SNAPSHOT);

  const { light } = await addWidget(storage);

  expect(joinTexts(light)).toBe(SUMMARY_TEXT);
});

test('a widget added before the first launch draws the empty state', async () => {
  const { light } = await addWidget(new FakeStorage());

  expect(joinTexts(light)).toBe(EMPTY_TEXT);
});
