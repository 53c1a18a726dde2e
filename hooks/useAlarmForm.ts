import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { TextKey } from '@/constants/i18n';
import type { AlarmRequest } from '@/src/alarm/prepare';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { dateInput, trainNumberInput } from '@/src/domain/inputs';
import { currentStationInput } from '@/src/domain/stations/currentStationInput';
import { useWording } from './useWording';

/** `to` is another name for `station`, so that a journey's link works. A flag is `1` when set. */
export type AlarmLink = Partial<
  Record<'station' | 'to' | 'from' | 'train' | 'date' | 'booked' | 'meeting' | 'edit', string>
>;

export const linkFlag = (isSet?: boolean) => (isSet ? '1' : undefined);

export const alarmLink = ({ destCode, trainNumber, run, isMeeting }: Alarm): AlarmLink => ({
  station: destCode,
  train: trainNumber ?? undefined,
  date: run?.startDate,
  from: run?.boardingCode ?? undefined,
  booked: linkFlag(run?.isCertain),
  meeting: linkFlag(isMeeting),
});

const blank = z.string().trim().length(0);
const INPUTS = {
  station: currentStationInput,
  train: trainNumberInput.or(blank),
  date: dateInput.or(blank),
};

/** Reads Alarm Setup's link. A field that cannot be read is blank, says why, and holds up the save. */
export function useAlarmForm({ to = '', station = to, train = '', date = '', ...link }: AlarmLink) {
  const { t } = useWording();
  // The date names a run, so it means nothing without a train.
  const values = { station, train, date: train.trim() && date };
  const { register, handleSubmit, formState } = useForm({ values });

  function read(name: keyof typeof values, whenUnreadable: TextKey) {
    const { data = '', success } = INPUTS[name].safeParse(values[name]);
    register(name, { validate: () => success });
    const showsError = !success && Boolean(formState.errors[name] ?? values[name]);
    return { value: data, error: showsError ? t(whenUnreadable) : undefined };
  }

  const fields = {
    station: read('station', station ? 'alarm_station_unreadable' : 'alarm_station_missing'),
    train: read('train', 'error_train_number'),
    date: read('date', 'error_link_date'),
  };
  const request: AlarmRequest = {
    stationCode: fields.station.value,
    trainNumber: fields.train.value || null,
    startDate: fields.date.value || null,
    boardingCode: currentStationInput.safeParse(link.from).data ?? null,
    isBooked: link.booked === '1',
    isMeeting: link.meeting === '1',
  };
  return { ...fields, request, handleSubmit };
}
