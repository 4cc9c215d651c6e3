import { describe, expect, test } from 'vitest';

import { buildTriggeredAlert } from '../../../test/fixtures/events';
import { START_TIME } from '../../../test/fixtures/time';
import { buildAlert, buildInstrument, buildUserData } from '../../../test/fixtures/userData';
import type { PriceAlert } from '../userData';
import {
  deleteAlert,
  disableAlert,
  editAlert,
  getAlertDirection,
  insertAlert,
  type AlertDraft,
} from './alertEdits';

const DRAFT: AlertDraft = { instrumentId: 'BTC/USDT', direction: 'below', target: 60_000 };

function buildData(...alerts: PriceAlert[]) {
  return buildUserData({
    instruments: [buildInstrument('BTC/USDT'), buildInstrument('ETH/USDT')],
    alerts,
  });
}

test.each([
  [101, 'above'],
  [100, 'above'],
  [99, 'below'],
])('at a price of 100, a target of %d is %s', (target, expectedDirection) => {
  expect(getAlertDirection(target, 100)).toBe(expectedDirection);
});

describe('insertAlert', () => {
  test('refuses a second active alert at the same target', () => {
    expect(() => insertAlert(buildData(buildAlert()), buildAlert({ id: 'alert-2' }))).toThrow(
      'BTC/USDT already has an alert at this price.',
    );
  });

  test.each<[string, Partial<PriceAlert>]>([
    ['has another target', { target: 70_001 }],
    ['is for another instrument', { instrumentId: 'ETH/USDT' }],
    ['has triggered', { state: 'triggered' }],
  ])('accepts an alert when the existing one %s', (_description, overrides) => {
    const data = insertAlert(buildData(buildAlert(overrides)), buildAlert({ id: 'alert-2' }));

    expect(data.alerts.map(({ id }) => id)).toEqual(['alert-1', 'alert-2']);
  });

  test('accepts a triggered alert at the target of an active one', () => {
    const data = insertAlert(buildData(buildAlert()), buildTriggeredAlert({ id: 'alert-2' }));

    expect(data.alerts).toHaveLength(2);
  });

  test('refuses an alert for an instrument that is not watched', () => {
    expect(() => insertAlert(buildData(), buildAlert({ instrumentId: 'SOL/USDT' }))).toThrow(
      'SOL/USDT is no longer in your list.',
    );
  });
});

describe('editAlert', () => {
  test('re-arms a triggered alert at the given time', () => {
    const data = buildData(buildTriggeredAlert({ notified: false, seen: false }));

    expect(editAlert(data, 'alert-1', DRAFT, 5000).alerts).toEqual([
      {
        ...DRAFT,
        id: 'alert-1',
        state: 'active',
        createdAt: START_TIME,
        armedAt: 5000,
        checkedThrough: 5000,
        triggeredAt: null,
        triggerPrice: null,
        notified: true,
        seen: true,
      },
    ]);
  });

  test('accepts an unchanged target', () => {
    const data = editAlert(buildData(buildAlert(DRAFT)), 'alert-1', DRAFT, 5000);

    expect(data.alerts).toMatchObject([{ armedAt: 5000 }]);
  });

  test('refuses an alert that no longer exists', () => {
    expect(() => editAlert(buildData(buildAlert()), 'alert-2', DRAFT, 5000)).toThrow(
      'This alert has been deleted.',
    );
  });
});

describe('disableAlert', () => {
  test('disables only the given alert', () => {
    const data = disableAlert(buildData(buildAlert(), buildAlert({ id: 'alert-2' })), 'alert-2');

    expect(data.alerts.map(({ state }) => state)).toEqual(['active', 'disabled']);
  });

  test('keeps an alert that triggered meanwhile', () => {
    const data = disableAlert(buildData(buildTriggeredAlert()), 'alert-1');

    expect(data.alerts).toMatchObject([{ state: 'triggered' }]);
  });
});

test('deleteAlert removes only the given alert', () => {
  const data = deleteAlert(buildData(buildAlert(), buildAlert({ id: 'alert-2' })), 'alert-1');

  expect(data.alerts).toMatchObject([{ id: 'alert-2' }]);
});
