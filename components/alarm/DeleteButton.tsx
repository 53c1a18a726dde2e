import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Question } from '@/components/ui/Question';
import { useWording } from '@/hooks/useWording';
import { cancelAlarm } from '@/src/alarm/actions';

/** It asks first, because a stray tap in the dark would cost the stop. */
export function DeleteButton({ station }: { station: string }) {
  const { t } = useWording();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('alarm_delete')}
        onPress={() => setIsAsking(true)}
      />
      <Question
        isDestructive
        visible={isAsking}
        title={t('alarm_delete_title')}
        message={t('alarm_delete_message', { station })}
        confirmLabel={t('alarm_delete_confirm')}
        onConfirm={cancelAlarm}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
