import { isNumeric } from '@/src/domain/stations/trainNumber';
import { useTrainSuggestions } from './useTrainSuggestions';
import { useWording } from './useWording';

/** For a form's button: the one train that a typed number or name means, or why there is none. */
export function useTypedTrain(text: string): { trainNumber: string } | { problem: string } {
  const { t } = useWording();
  const { best, sections } = useTrainSuggestions(text);
  if (best) return { trainNumber: best.id };
  if (text.trim() === '' || isNumeric(text)) return { problem: t('error_train_number') };
  const hasChoices = sections.some(({ choices }) => choices.length > 0);
  return { problem: t(hasChoices ? 'stations_train_several' : 'stations_train_unknown_name') };
}
