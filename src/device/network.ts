import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo pings a Google address every minute. Without the pings only `isConnected` holds.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (onChange: (isConnected: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
