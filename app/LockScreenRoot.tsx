import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RingingView } from '@/components/alarm/RingingView';
import { heroPalette } from '@/constants/colors';
import { useRingingAlarm } from '@/hooks/useRingingAlarm';
import { dispatch } from '@/src/alarm/dispatch';

/** Android shows this without an unlock, so it holds the Ringing screen and no way into the app. */
export function LockScreenRoot() {
  const alarm = useRingingAlarm();
  // When the system rings for a dead app, the stored alarm is still Armed until it is checked.
  const [isUpToDate, setIsUpToDate] = useState(false);
  if (alarm && !isUpToDate) setIsUpToDate(true);

  useEffect(() => {
    hideSplashScreen();
    void dispatch({ type: 'check' }).then(() => setIsUpToDate(true));
  }, []);

  const isOver = isUpToDate && !alarm;
  useEffect(() => {
    if (isOver) BackHandler.exitApp();
  }, [isOver]);

  return (
    <SafeAreaProvider style={styles.night}>
      {alarm && <RingingView alarm={alarm} />}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ night: { backgroundColor: heroPalette.page } });
