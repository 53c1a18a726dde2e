import { memo } from 'react';
import { AnswerCard } from '@/components/shared/AnswerCard';
import { TrainOutline } from '@/components/shared/TrainOutline';
import type { TrainSummary } from '@/src/domain/records/train';

interface Props {
  train: TrainSummary;
  /** The stations searched for. */
  from: string;
  to: string;
  showsClasses: boolean;
  onOpen: (train: TrainSummary) => void;
}

export const TrainCard = memo(function TrainCard({ train, showsClasses, onOpen, ...asked }: Props) {
  return (
    <AnswerCard testID="train" onPress={() => onOpen(train)}>
      <TrainOutline train={train} asked={asked} showsClasses={showsClasses} />
    </AnswerCard>
  );
});
