import { useController, useForm } from 'react-hook-form';
import { useWording } from '@/hooks/useWording';
import { readPnr, withoutMessage } from '@/src/domain/pnr/readPnr';
import { readingError } from '@/src/wording/ticketWording';

/** `onAsk` gets the number to check, or null once the text is edited and no longer that number. */
export function usePnrForm(initialText: string, onAsk: (pnr: string | null) => void) {
  const { t } = useWording();
  const { control, handleSubmit, setError, clearErrors } = useForm({
    defaultValues: { text: initialText },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => readingError(t, readPnr(text)) },
  });
  const reading = readPnr(field.value);

  function change(text: string) {
    const read = readPnr(text);
    if (read.kind === 'tooLong') return setError('text', { message: readingError(t, read) });
    clearErrors();
    onAsk(null);
    field.onChange(withoutMessage(text, read));
  }

  return {
    text: field.value,
    error: fieldState.error?.message,
    candidates: reading.kind === 'ambiguous' ? reading.candidates : [],
    change,
    submit: () => void handleSubmit(() => reading.kind === 'found' && onAsk(reading.pnr))(),
    pick(pnr: string) {
      change(pnr);
      onAsk(pnr);
    },
  };
}

export type PnrFormState = ReturnType<typeof usePnrForm>;
