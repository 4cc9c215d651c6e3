export type Unsubscribe = () => void;

/** Immutable state outside React, shared by the screens and the background task. */
export interface ReadableStore<State> {
  getState: () => State;
  subscribe: (listener: (state: State, previousState: State) => void) => Unsubscribe;
}

interface WritableStore<State> extends ReadableStore<State> {
  setState: (state: State) => void;
}

export function createStore<State>(initialState: State): WritableStore<State> {
  let state = initialState;
  const listeners = new Set<(state: State, previousState: State) => void>();

  return {
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setState: (nextState) => {
      if (nextState === state) return;
      const previousState = state;
      state = nextState;
      for (const listener of listeners) listener(nextState, previousState);
    },
  };
}
