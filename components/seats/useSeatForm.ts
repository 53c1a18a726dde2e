import { useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSchedule } from '@/hooks/useSchedule';
import { useWording } from '@/hooks/useWording';
import { trainNumberInput } from '@/src/domain/inputs';
import {
  choiceProblems,
  SEAT_FIELDS,
  type SeatChoices,
  type SeatField,
} from '@/src/domain/seats/choices';
import { problemText } from './problemText';

/** The form's values, checked against the chosen train's stops as soon as those are known. */
export function useSeatForm(linked: SeatChoices, today: string) {
  const { t } = useWording();
  const [initial] = useState(linked);
  const { control, getValues, setValue, trigger, handleSubmit } = useForm({
    defaultValues: initial,
    mode: 'onChange',
  });
  const [train, from] = useWatch({ control, name: ['train', 'from'] });
  const schedule = useSchedule(trainNumberInput.safeParse(train).data ?? null, { isQuiet: true });
  const stops = schedule.data?.stops;
  const chosenFields = useRef(new Set(SEAT_FIELDS.filter((field) => initial[field])));

  // A station that the traveller chose stays, with its error. The others are the route's ends.
  useEffect(() => {
    for (const [end, index] of [
      ['from', 0],
      ['to', -1],
    ] as const) {
      const code = stops?.at(index)?.stationCode;
      if (code && !chosenFields.current.has(end)) setValue(end, code);
    }
  }, [stops, setValue]);

  useEffect(() => {
    void trigger(SEAT_FIELDS.filter((field) => getValues(field)));
  }, [stops, from, getValues, trigger]);

  /** The props of a field's `Controller`. */
  const controlled = (name: SeatField) => ({
    name,
    control,
    rules: {
      onChange: () => void chosenFields.current.add(name),
      validate: (_: string, choices: SeatChoices) =>
        problemText(t, choiceProblems(choices, today, schedule.data), name),
    },
  });

  return { controlled, handleSubmit, schedule, from };
}
