import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '@/components/ui/HeroCard';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { TrainSummary } from '@/src/domain/records/train';
import { timesText } from './seatWording';

/** These lines repeat what was chosen, and must not push the answer off the screen. */
const RECAP = { maxFontSizeMultiplier: 1.35 };

interface Props {
  train: TrainSummary;
  onEdit: () => void;
  children?: ReactNode;
}

export function JourneyHero({ train, onEdit, children }: Props) {
  const wording = useWording();
  const { t, duration } = wording;
  const nameOf = useStationName();
  const { fromCode, toCode } = train;
  return (
    <HeroCard style={styles.card}>
      <Row gap="xs" style={styles.journey}>
        <Column fill style={styles.lines}>
          <Text {...RECAP} variant="caption" weight="semibold" tone="quiet">
            {`${train.number} · ${train.name}`}
          </Text>
          <Row wrap style={styles.phrases}>
            <Text {...RECAP} weight="semibold">{`${nameOf(fromCode, train.fromName)} →`}</Text>
            <Text {...RECAP} weight="semibold">
              {nameOf(toCode, train.toName)}
            </Text>
          </Row>
          <Row wrap style={styles.phrases}>
            <Text {...RECAP} variant="caption" tone="quiet">
              {timesText(wording, train)}
            </Text>
            <Text {...RECAP} variant="caption" tone="quiet">
              {`(${duration(train.durationMin)})`}
            </Text>
          </Row>
        </Column>
        <IconButton icon={Pencil} variant="bare" label={t('seats_change')} onPress={onEdit} />
      </Row>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, paddingTop: space.lg },
  journey: { paddingLeft: space.sm, marginRight: -space.sm },
  phrases: { columnGap: space.xs, rowGap: 0 },
  lines: { gap: 2 },
});
