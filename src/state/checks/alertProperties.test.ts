import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { START_TIME } from '../../../test/fixtures/time';
import {
  AlertSimulation,
  FAULTS,
  type Round,
  type UserAction,
} from '../../../test/support/alertSimulation';

const THREE_DAYS_MINUTES = 3 * 24 * 60;

const priceArbitrary = fc.integer({ min: 90, max: 110 });

const minutesArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 10 }),
  fc.integer({ min: 1, max: 180 }),
  fc.integer({ min: 1, max: THREE_DAYS_MINUTES }),
);

const userActionArbitrary = fc.record<UserAction>({
  type: fc.constantFrom('add', 'add', 'add', 'edit', 'delete'),
  direction: fc.constantFrom('above', 'below'),
  target: priceArbitrary,
});

function createRoundsArbitrary(faults: Round['faults']) {
  const roundArbitrary = fc.record<Round>({
    intervalMinutes: minutesArbitrary,
    moves: fc.array(fc.record({ price: priceArbitrary, durationMinutes: minutesArbitrary })),
    isRestarted: fc.boolean(),
    isOverlapping: fc.boolean(),
    faults: fc.subarray(faults, { maxLength: 2 }),
    userAction: fc.option(userActionArbitrary),
  });
  return fc.array(roundArbitrary, { minLength: 2, maxLength: 8 });
}

function assertProperty(faults: Round['faults'], checkResult: (result: AlertSimulation) => void) {
  return fc.assert(
    fc.asyncProperty(createRoundsArbitrary(faults), async (rounds) => {
      vi.useFakeTimers({ now: START_TIME });
      const simulation = new AlertSimulation();
      await simulation.runRounds(rounds);
      checkResult(simulation);
      vi.useRealTimers();
    }),
  );
}

function getSentIdentifiers({ deliveries }: AlertSimulation) {
  return deliveries.map(({ identifier }) => identifier);
}

test('every crossing that a fetched price or a candle after arming shows is notified', () =>
  assertProperty([...FAULTS], (simulation) => {
    expect(getSentIdentifiers(simulation)).toEqual(
      expect.arrayContaining(simulation.getExpectedIdentifiers()),
    );
  }));

test('every notification has the one identifier of an arming whose target was crossed', () =>
  assertProperty([...FAULTS], ({ deliveries }) => {
    expect(deliveries.filter(({ isTrueCrossing }) => !isTrueCrossing)).toEqual([]);
  }));

test('without a crash no notification is sent twice', () =>
  assertProperty(['tickers', '5m', '1h', 'notification'], (simulation) => {
    const identifiers = getSentIdentifiers(simulation);
    expect(identifiers).toEqual([...new Set(identifiers)]);
  }));
