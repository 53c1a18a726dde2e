import { useEffect, useState } from 'react';
import { AppState, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { RingingView } from '@/components/alarm/RingingView';
import { useRingingAlarm } from '@/hooks/useRingingAlarm';
import { useWording } from '@/hooks/useWording';

/** Back must not answer an alarm. */
const stayOpen = () => {};

/** Covers the whole app, open sheets included, for as long as an alarm rings. */
export function RingingOverlay() {
  const { t } = useWording();
  const alarm = useRingingAlarm();
  const isRinging = alarm !== null;
  useEffect(() => {
    if (isRinging) Keyboard.dismiss();
  }, [isRinging]);

  // On Android a modal belongs to the activity that was in front, which may have been the lock
  // screen's, and ends with it. So each return to the app gets a new one.
  const [returns, setReturns] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') setReturns((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  if (!alarm) return null;
  const view = <RingingView alarm={alarm} />;
  // iOS would refuse a second modal while a sheet is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{view}</FullWindowOverlay>
  ) : (
    <Modal
      key={returns}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('alarm_any_train')}
      onRequestClose={stayOpen}
    >
      {view}
    </Modal>
  );
}
