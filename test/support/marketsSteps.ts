import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { buildInstrument, type UserDataOverrides } from '../fixtures/userData';
import { getLabelsInDisplayOrder } from './displayOrder';

export function createWatchlistServices(instrumentIds: string[], userData?: UserDataOverrides) {
  const instruments = instrumentIds.map((id) => buildInstrument(id));
  return createFakeServices({ instruments, ...userData });
}

/** Returns the Markets card or the Overview cell of `instrumentId`. */
export function getCard(instrumentId: string) {
  return screen.getByRole('button', { name: new RegExp(`^${instrumentId}, `) });
}

export function getCardText(text: string | RegExp, instrumentId = 'BTC/USDT') {
  return within(getCard(instrumentId)).getByText(text);
}

/** Returns the instrument id of each card or cell, in display order. */
export function getCardIds() {
  const labels = getLabelsInDisplayOrder(screen.queryAllByLabelText(/^[A-Z\d/]+, /));
  return labels.map((label) => label.split(',')[0]);
}
