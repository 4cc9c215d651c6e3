import { range } from 'd3-array';

import { EXCHANGE_IDS } from '../../src/engine/instrument';
import type { UserData } from '../../src/engine/userData';
import { buildAlert, buildInstrument, buildPosition, buildUserData } from '../fixtures/userData';

const instruments = range(100).map((index) =>
  buildInstrument(`COIN${index}/USDT`, {
    primarySource: EXCHANGE_IDS[index % EXCHANGE_IDS.length],
    isFavourite: index % 3 === 0,
  }),
);
const heldInstruments = instruments.slice(0, 60);

/** These have no alert and no position, so deleting one deletes no other record. */
export const DELETABLE_INSTRUMENTS = instruments.slice(60);

/** 20 pairs per exchange, 34 favourites, 60 alerts and 60 positions. */
export const INITIAL_DATA = buildUserData({
  instruments,
  alerts: heldInstruments.map(({ id }, index) =>
    buildAlert({ id: `alert-${index}`, instrumentId: id, target: 100 + index / 5 }),
  ),
  positions: heldInstruments.map(({ id }, index) =>
    buildPosition({ id: `position-${index}`, instrumentId: id }),
  ),
  settings: { signalTimeframes: ['5m', '1h', '4h', '1d'] },
});

/** The fields that only the user changes, by record id. */
type UserRecords = Record<string, object>;

export function getUserRecords(data: UserData): UserRecords {
  return Object.fromEntries([
    ...data.instruments.map(({ id, primarySource, isFavourite }) => [
      id,
      { primarySource, isFavourite },
    ]),
    ...data.alerts.map(({ id, instrumentId, direction, target }) => [
      id,
      { instrumentId, direction, target },
    ]),
    ...data.positions.map((position) => [position.id, position]),
  ]);
}
