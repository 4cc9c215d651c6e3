import { expect, test } from 'vitest';

import { createFlatCandles } from '../../../../test/fixtures/candles';
import { buildChartData, buildChartFrame } from '../../../../test/support/chartFrames';
import { createLevelTags, stackTags, type PriceLevels } from './priceTags';

const frame = buildChartFrame(buildChartData(createFlatCandles([100, 200, 150])));

function getTags(levels: Partial<PriceLevels>) {
  const tags = createLevelTags(frame, {
    livePrice: null,
    alertTargets: [],
    averagePrice: null,
    ...levels,
  });
  return stackTags(tags, frame.layout.pricePane);
}

test('the last price is the live price', () => {
  expect(getTags({ livePrice: 151 })).toMatchObject([{ price: 151 }]);
});

test('without a live price, the last price is the last close', () => {
  expect(getTags({ livePrice: null })).toMatchObject([{ price: 150 }]);
});

test('an alert just below the last price has its tag directly below the price’s tag', () => {
  const [priceTag, alertTag] = getTags({ alertTargets: [149] });

  expect(alertTag.y - priceTag.y).toBeCloseTo(19);
});

test('of the alerts outside the pane, only the nearest on each side has a tag', () => {
  const tags = getTags({ alertTargets: [1000, 10, 900, 20] });

  expect(tags).toMatchObject([
    { price: 900, overflow: 'above' },
    { price: 150, overflow: null },
    { price: 20, overflow: 'below' },
  ]);
});

test('tags above the pane stack down from its top edge, highest first', () => {
  const tags = getTags({ livePrice: 700, averagePrice: 800, alertTargets: [900] });

  expect(tags).toMatchObject([
    { price: 900, y: 9 },
    { price: 800, y: 28 },
    { price: 700, y: 47 },
  ]);
});

test('an alert above a last price at the top of the pane keeps its tag above the price’s tag', () => {
  expect(getTags({ livePrice: 200, alertTargets: [201] })).toMatchObject([
    { price: 201, y: 9 },
    { price: 200, y: 28 },
  ]);
});

test('of many alerts, the five nearest to the last price have a tag', () => {
  const tags = getTags({ alertTargets: [105, 120, 130, 140, 160, 170, 190] });

  expect(tags.map(({ price }) => price)).toEqual([170, 160, 150, 140, 130, 120]);
});
