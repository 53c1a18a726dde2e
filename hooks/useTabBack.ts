import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { takeBrowserBack } from '@/src/device/browserBack';

/** For a tab, where Back would otherwise leave the app. A stacked screen has `usePreventRemove`. */
export function useTabBack(isWanted: boolean, onBack: () => void) {
  const isListening = useIsFocused() && isWanted;
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isListening) return;
    if (Platform.OS === 'web') return takeBrowserBack(() => goBack());
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
