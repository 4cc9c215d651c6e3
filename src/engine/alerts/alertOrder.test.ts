import { expect, test } from 'vitest';

import { buildTriggeredAlert } from '../../../test/fixtures/events';
import { buildAlert } from '../../../test/fixtures/userData';
import type { PriceAlert } from '../userData';
import { sortAlerts } from './alertOrder';

function getSortedIds(alerts: PriceAlert[]) {
  return sortAlerts(alerts, new Set(['new'])).map(({ id }) => id);
}

test('a newly triggered alert precedes active, triggered and disabled ones', () => {
  const alerts = [
    buildAlert({ id: 'disabled', state: 'disabled' }),
    buildTriggeredAlert({ id: 'triggered' }),
    buildAlert({ id: 'active' }),
    buildTriggeredAlert({ id: 'new' }),
  ];

  expect(getSortedIds(alerts)).toEqual(['new', 'active', 'triggered', 'disabled']);
});

test('the most recently created active alert comes first', () => {
  const alerts = [
    buildAlert({ id: 'older', createdAt: 1 }),
    buildAlert({ id: 'newer', createdAt: 2 }),
  ];

  expect(getSortedIds(alerts)).toEqual(['newer', 'older']);
});

test('the most recently triggered alert comes first', () => {
  const alerts = [
    buildTriggeredAlert({ id: 'earlier', triggeredAt: 1 }),
    buildTriggeredAlert({ id: 'later', triggeredAt: 2 }),
  ];

  expect(getSortedIds(alerts)).toEqual(['later', 'earlier']);
});
