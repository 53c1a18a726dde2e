import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '@/constants/i18n';
import { dateInput, stationCodeInput, trainNumberInput } from '@/src/domain/inputs';
import { useWording } from './useWording';

const blank = z.string().trim().length(0);
const formSchema = z.object({
  station: stationCodeInput,
  train: trainNumberInput.or(blank),
  date: dateInput.or(blank),
});
export type AlarmFields = z.infer<typeof formSchema>;

/** Reads Alarm Setup's link. A field that cannot be read is blank, says why, and holds up the save. */
export function useAlarmForm({ station = '', train = '', date = '' }: Partial<AlarmFields> = {}) {
  const { t } = useWording();
  // The date names a run, so it means nothing without a train.
  const values = { station, train, date: train.trim() && date };
  const { handleSubmit, formState } = useForm({ values, resolver: zodResolver(formSchema) });

  function read(name: keyof AlarmFields, whenUnreadable: TextKey) {
    const { data = '', success } = formSchema.shape[name].safeParse(values[name]);
    const showsError = !success && Boolean(formState.errors[name] ?? values[name]);
    return { value: data, error: showsError ? t(whenUnreadable) : undefined };
  }

  return {
    handleSubmit,
    station: read('station', station ? 'alarm_station_unreadable' : 'alarm_station_missing'),
    train: read('train', 'error_train_number'),
    date: read('date', 'error_link_date'),
  };
}
