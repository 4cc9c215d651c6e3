import { expect, test } from 'vitest';

import { buildTriggeredAlert, getTimeAt } from '../../../test/fixtures/events';
import { DECIMAL_POINT_LOCALE } from '../../../test/fixtures/locales';
import { START_TIME } from '../../../test/fixtures/time';
import { buildAlert } from '../../../test/fixtures/userData';
import { formatAlertSubtitle } from './alertSubtitle';

test.each([
  ['live', 100, '5.00% away'],
  ['cached', 100, '5.00% away · cached'],
  ['failed', null, 'No price'],
  ['key_needed', null, 'Key needed'],
  ['loading', null, 'Loading the price…'],
] as const)('with status %s and price %s the subtitle is "%s"', (status, price, expectedText) => {
  const priceView = { status, price, tickSize: null };

  expect(
    formatAlertSubtitle(buildAlert({ target: 105 }), priceView, START_TIME, DECIMAL_POINT_LOCALE),
  ).toBe(expectedText);
});

test.each([
  ['today shows its local time', getTimeAt(9, 15), 'Reached 70,500.00 around 01:15'],
  ['on an earlier day shows its local date', getTimeAt(7), 'Reached 70,500.00 on Jan 8'],
])('a crossing %s', (_description, triggeredAt, expectedText) => {
  const alert = buildTriggeredAlert({ triggeredAt });
  const priceView = { status: 'live', price: 100, tickSize: null } as const;

  expect(formatAlertSubtitle(alert, priceView, START_TIME, DECIMAL_POINT_LOCALE)).toBe(
    expectedText,
  );
});
