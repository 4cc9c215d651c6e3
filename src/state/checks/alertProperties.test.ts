import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { START_TIME } from '../../../test/fixtures/time';
import {
  AlertSimulation,
  FAULTS,
  type Round,
  type UserAction,
} from '../../../test/support/alertSimulation';

const DAY_MINUTES = 24 * 60;

const minutesArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 2 }),
  fc.integer({ min: 3, max: 180 }),
  fc.integer({ min: 181, max: DAY_MINUTES }),
  fc.integer({ min: DAY_MINUTES, max: 3 * DAY_MINUTES }),
);

const driftArbitrary = fc.record({
  price: fc.integer({ min: 99, max: 101 }),
  durationMinutes: minutesArbitrary,
});

const spikeArbitrary = fc.record({
  price: fc.integer({ min: 80, max: 120 }),
  durationMinutes: fc.constant(1),
});

/** A brief spike leaves one candle as the only evidence of a crossing, so a skipped candle shows. */
const movesArbitrary = fc.oneof(
  fc.array(driftArbitrary, { maxLength: 3 }),
  fc.tuple(spikeArbitrary, driftArbitrary),
  fc.tuple(driftArbitrary, spikeArbitrary, driftArbitrary),
);

const userActionArbitrary = fc
  .record({
    type: fc.constantFrom('add', 'add', 'add', 'edit', 'delete'),
    target: fc.integer({ min: 90, max: 110 }),
  })
  .map((action): UserAction => ({ ...action, direction: action.target < 100 ? 'below' : 'above' }));

function createRoundsArbitrary(faults: Round['faults']) {
  const roundArbitrary = fc.record<Round>({
    intervalMinutes: minutesArbitrary,
    moves: movesArbitrary,
    isRestarted: fc.boolean(),
    isOverlapping: fc.boolean(),
    faults: fc.subarray(faults, { maxLength: 2 }),
    userAction: fc.option(userActionArbitrary),
  });
  return fc.noBias(fc.array(roundArbitrary, { minLength: 4, maxLength: 8 }));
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
