import { AppState } from 'react-native';

/** Not for a start in the background, which must first hear what it was started for. */
export function onAppOpened(listener: () => void) {
  AppState.addEventListener('change', (state) => state === 'active' && listener());
  if (AppState.currentState === 'active') listener();
}

export function onAppLeft(listener: () => void) {
  AppState.addEventListener('change', (state) => state === 'background' && listener());
}

/** A phone runs one copy of the app. */
export function onStoredByAnotherCopy(_listener: () => void, _keys?: RegExp) {}
