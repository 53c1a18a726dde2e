import { useEffect, useState } from 'react';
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
import { fitToRoute } from '@/src/domain/seats/journey';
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

  useEffect(() => {
    if (!stops) return;
    const choices = getValues();
    const fitted = fitToRoute(choices, stops);
    // A link's wrong station stays, with its error. One left over from another train gives way.
    for (const end of ['from', 'to'] as const) {
      const isLinked = choices.train === initial.train && choices[end] === initial[end];
      if (!isLinked || !choices[end]) setValue(end, fitted[end]);
    }
  }, [stops, initial, getValues, setValue]);

  useEffect(() => {
    void trigger(SEAT_FIELDS.filter((field) => getValues(field)));
  }, [stops, from, getValues, trigger]);

  /** The props of a field's `Controller`. */
  const controlled = (name: SeatField) => ({
    name,
    control,
    rules: {
      validate: (_: string, choices: SeatChoices) =>
        problemText(t, choiceProblems(choices, today, stops), name),
    },
  });

  return { controlled, handleSubmit, schedule, from };
}
