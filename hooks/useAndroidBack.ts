import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a tab, where Back would otherwise leave the app. A stacked screen has `usePreventRemove`. */
export function useAndroidBack(isWanted: boolean, onBack: () => void) {
  const isListening = useIsFocused() && isWanted && Platform.OS === 'android';
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isListening) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isListening]);
}
