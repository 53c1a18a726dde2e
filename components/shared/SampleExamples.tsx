import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useExamples } from '@/hooks/useExamples';
import { useWording } from '@/hooks/useWording';
import type { Search } from '@/src/domain/records/search';
import { SampleNotice } from './SampleNotice';

interface Props {
  kind: Search['kind'];
  onPick: (params: Search['params']) => void;
}

/** Draws nothing in the real world. */
export function SampleExamples({ kind, onPick }: Props) {
  const { t, language } = useWording();
  const examples = useExamples().filter((example) => example.kind === kind);
  if (examples.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionTitle>{t('sample_examples')}</SectionTitle>
      <SampleNotice offersWayBack />
      <Row wrap>
        {examples.map(({ label, params }) => (
          <Chip key={label.en} label={label[language] ?? label.en} onPress={() => onPick(params)} />
        ))}
      </Row>
    </Column>
  );
}
