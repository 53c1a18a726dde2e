import { useNavigation } from '@react-navigation/native';
import AlarmClockPlus from 'lucide-react-native/icons/alarm-clock-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { ActiveAlarmCard } from '@/components/alarm/ActiveAlarmCard';
import { Checklist } from '@/components/alarm/Checklist';
import { ExpiryNote } from '@/components/alarm/ExpiryNote';
import { Limits, SilentModeNotice } from '@/components/alarm/Limits';
import { NoAlarmCard } from '@/components/alarm/NoAlarmCard';
import { PastAlarms } from '@/components/alarm/PastAlarms';
import { SoundLockNotice } from '@/components/alarm/SoundLockNotice';
import { SuccessorCard } from '@/components/alarm/SuccessorCard';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { alarmLink } from '@/hooks/useAlarmForm';
import { useWording } from '@/hooks/useWording';
import { dispatch } from '@/src/alarm/dispatch';
import { isSuccessor } from '@/src/domain/alarm/alarm';
import { alarmsStore } from '@/src/stores/alarms';
import type { TabProps } from '../routes';
import { slots } from '../slots';

export function AlarmScreen() {
  const navigation = useNavigation<TabProps<'Alarm'>['navigation']>();
  const { t } = useWording();
  const { isLoaded, active, past, hasFailedSave } = useStore(alarmsStore);
  const openSetup = () => navigation.navigate('AlarmSetup');
  const tryStorageAgain = (
    <Button label={t('try_again')} onPress={() => dispatch({ type: 'check' })} />
  );

  return (
    <Screen
      title={t('title_alarm')}
      actions={
        active && <IconButton icon={AlarmClockPlus} label={t('alarm_new')} onPress={openSetup} />
      }
    >
      {hasFailedSave && (
        <Notice
          icon={TriangleAlert}
          status="bad"
          title={t('save_failed')}
          detail={t('alarm_failed_save_detail')}
        >
          {tryStorageAgain}
        </Notice>
      )}
      {active ? (
        <>
          <SoundLockNotice />
          {active.isSample && <SampleNotice />}
          {isSuccessor(active) ? (
            <SuccessorCard alarm={active} />
          ) : (
            <ActiveAlarmCard
              alarm={active}
              onEdit={() => navigation.navigate('AlarmSetup', { edit: '1' })}
            />
          )}
          <SilentModeNotice alarm={active} />
          <ExpiryNote alarm={active} />
        </>
      ) : isLoaded ? (
        <NoAlarmCard onSetAlarm={openSetup} />
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title={t('alarm_unreadable_title')}
          hint={t('alarm_unreadable_hint')}
        >
          {tryStorageAgain}
        </EmptyState>
      )}
      {slots.UnderAlarm && <slots.UnderAlarm />}

      <SectionTitle>{t('alarm_ready_title')}</SectionTitle>
      <Checklist />
      <PastAlarms
        alarms={past}
        onSetAgain={(alarm) =>
          navigation.navigate('AlarmSetup', {
            ...alarmLink(alarm),
            date: undefined,
            booked: undefined,
          })
        }
      />
      <SectionTitle>{t('alarm_limits')}</SectionTitle>
      <Limits />
    </Screen>
  );
}
