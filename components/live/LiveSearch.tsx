import TrainFront from 'lucide-react-native/icons/train-front';
import { useState } from 'react';
import { SampleExamples } from '@/components/shared/SampleExamples';
import { StartDates } from '@/components/shared/StartDates';
import { TrainForm } from '@/components/shared/TrainForm';
import { FieldError } from '@/components/ui/FieldError';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { useWording } from '@/hooks/useWording';
import type { JourneyParams } from '@/src/domain/run/link';
import { usualStartDates } from '@/src/domain/run/nearbyRuns';

interface Props {
  /** What a link that could not be followed held. */
  linked: { train?: string; date: string | null; hasBadDate: boolean };
  onSearch: (params: JourneyParams) => void;
  onBack: () => void;
}

export function LiveSearch({ linked, onSearch, onBack }: Props) {
  const { t } = useWording();
  const nowMs = useNow();
  const [date, setDate] = useState(linked.date);

  return (
    <TrainForm
      title={t('title_live')}
      subtitle={t('live_search_subtitle')}
      linkedText={linked.train}
      button={{ icon: TrainFront, label: t('live_show') }}
      onPick={(train) => onSearch({ train, ...(date && { date }) })}
      onBack={onBack}
    >
      <Column gap="sm">
        <Text variant="label">{t('run_start_date')}</Text>
        <StartDates
          dates={usualStartDates(nowMs).map((startDate) => ({ startDate }))}
          value={date}
          nowMs={nowMs}
          onChange={(picked) => setDate(picked === date ? null : picked)}
        />
        <FieldError message={linked.hasBadDate && !date ? t('error_link_date') : undefined} />
        <Text variant="caption" tone="quiet">
          {t('live_start_date_hint')}
        </Text>
      </Column>
      <SampleExamples kind="live" onPick={onSearch} />
    </TrainForm>
  );
}
