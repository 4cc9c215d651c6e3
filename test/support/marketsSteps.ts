import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { buildInstrument, type UserDataOverrides } from '../fixtures/userData';

export function createWatchlistServices(instrumentIds: string[], userData?: UserDataOverrides) {
  const instruments = instrumentIds.map((id) => buildInstrument(id));
  return createFakeServices({ instruments, ...userData });
}

/** Returns the Markets card or the Overview cell of `instrumentId`. */
export function getCard(instrumentId: string) {
  return screen.getByRole('button', { name: new RegExp(`^${instrumentId}, `) });
}

/** Returns the instrument id of each card or cell, in display order. */
export function getCardIds(): string[] {
  return screen
    .queryAllByLabelText(/^[A-Z\d/]+, /)
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}
