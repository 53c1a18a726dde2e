import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchConnection } from '@/src/device/network';

onlineManager.setEventListener(watchConnection);
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export const queryClient = new QueryClient({
  defaultOptions: {
    // A phone that believes it is offline is sometimes wrong, and trying costs nothing.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
  },
});
