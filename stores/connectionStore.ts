import { createStore } from "zustand/vanilla";

export interface ConnectionState {
  /** The device has a network, which may still lead nowhere. */
  hasNetwork: boolean;
  /** Firestore's listen stream is connected, or has not failed yet. */
  isListening: boolean;
  /** The latest replay ended in a network failure. This notices a hung connection long before the stream does. */
  hasReplayFailed: boolean;
}

export function selectIsOnline(state: ConnectionState): boolean {
  return state.hasNetwork && state.isListening && !state.hasReplayFailed;
}

export function createConnectionStore() {
  return createStore<ConnectionState>(() => ({
    hasNetwork: true,
    isListening: true,
    hasReplayFailed: false,
  }));
}
