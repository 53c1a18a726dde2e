import { useEffect } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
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

  if (!alarm) return null;
  const view = <RingingView alarm={alarm} />;
  // iOS would refuse a second modal while a sheet is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{view}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('alarm_any_train')}
      onRequestClose={stayOpen}
    >
      {view}
    </Modal>
  );
}
