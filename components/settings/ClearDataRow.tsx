import BellOff from 'lucide-react-native/icons/bell-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Question } from '@/components/ui/Question';
import { useWording } from '@/hooks/useWording';

interface Props {
  /** The station of the alarm that clearing would cancel. */
  alarmStation: string | null;
  onClear: () => void;
}

export function ClearDataRow({ alarmStation, onClear }: Props) {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        title={t('settings_clear')}
        subtitle={t('settings_clear_hint')}
        onPress={() => setIsAsking(true)}
      />
      <Question
        visible={isAsking}
        title={t('settings_clear_question')}
        message={t('settings_clear_warning')}
        confirmLabel={t('settings_clear_confirm')}
        isDestructive
        onCancel={() => setIsAsking(false)}
        onConfirm={() => {
          setIsAsking(false);
          onClear();
        }}
      >
        {alarmStation !== null && (
          <Notice
            icon={BellOff}
            status="bad"
            title={t('settings_clear_alarm_warning', { station: alarmStation })}
          />
        )}
      </Question>
    </>
  );
}
