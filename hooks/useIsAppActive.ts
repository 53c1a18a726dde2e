import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

export const useIsAppActive = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
