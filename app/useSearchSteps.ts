import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import type { ScreenProps, StackParams } from './routes';

type Name = 'Seats' | 'Trains';

/**
 * A screen that is a form and then its answer. Back undoes one step: it leads from an answer to
 * the form that asked for it, and from a change of the search to the answer as it was.
 */
export function useSearchSteps({ navigation, route }: ScreenProps<Name>, hasAnswer: boolean) {
  const [isEditing, setIsEditing] = useState(false);
  usePreventRemove(isEditing && hasAnswer, () => setIsEditing(false));

  function submit(params: NonNullable<StackParams[Name]>) {
    const isFormBeneath = navigation.getState().routes.at(-2)?.name === route.name;
    if (isEditing || isFormBeneath) navigation.setParams(params);
    else navigation.push(route.name, params);
    setIsEditing(false);
  }

  return { isEditing, edit: () => setIsEditing(true), submit };
}
