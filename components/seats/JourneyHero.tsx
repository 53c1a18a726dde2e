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

interface Props {
  train: TrainSummary;
  onEdit: () => void;
  children?: ReactNode;
}

export function JourneyHero({ train, onEdit, children }: Props) {
  const { t, clock, duration } = useWording();
  const nameOf = useStationName();
  const { fromCode, toCode } = train;
  return (
    <HeroCard style={styles.card}>
      <Row gap="xs" style={styles.journey}>
        <Column fill style={styles.lines}>
          <Text variant="caption" weight="semibold" tone="quiet">
            {`${train.number} · ${train.name}`}
          </Text>
          <Row wrap style={styles.phrases}>
            <Text weight="semibold">{`${nameOf(fromCode, train.fromName)} →`}</Text>
            <Text weight="semibold">{nameOf(toCode, train.toName)}</Text>
          </Row>
          <Row wrap style={styles.phrases}>
            <Text variant="caption" tone="quiet">
              {`${fromCode} ${clock(train.departs)} → ${toCode} ${clock(train.arrives)}`}
            </Text>
            <Text variant="caption" tone="quiet">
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
