import type { SourceId } from '../src/engine/instrument';
import type { MarketErrorKind } from '../src/market/MarketError';
import { createStore } from '../src/state/store';

export interface PriceMove {
  instrumentId: string;
  time: number;
  factor: number;
}

/** The conditions that the dev panel controls. They last until the JavaScript reloads. */
export interface Simulation {
  isOffline: boolean;
  isSlow: boolean;
  failingSources: readonly SourceId[];
  failureKind: MarketErrorKind;
  isWriteFailing: boolean;
  isPermissionDenied: boolean;
  priceMoves: readonly PriceMove[];
}

export const simulation = createStore<Simulation>({
  isOffline: false,
  isSlow: false,
  failingSources: [],
  failureKind: 'region_block',
  isWriteFailing: false,
  isPermissionDenied: false,
  priceMoves: [],
});

export function updateSimulation(changes: Partial<Simulation>): void {
  simulation.setState({ ...simulation.getState(), ...changes });
}

export function addPriceMove(instrumentId: string, factor: number): void {
  const move = { instrumentId, time: Date.now(), factor };
  updateSimulation({ priceMoves: [...simulation.getState().priceMoves, move] });
}
