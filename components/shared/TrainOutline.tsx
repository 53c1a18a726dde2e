import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { daysOnBoard } from '@/src/domain/between/trainList';
import type { TrainSummary } from '@/src/domain/records/train';
import { currentStationCode } from '@/src/domain/stations/formerCodes';
import { RunDays } from './RunDays';
import { TRAIN_TYPE_KEYS } from './trainTypeKeys';

interface Props {
  train: TrainSummary;
  /** The stations searched for. An end at another one is labelled. */
  asked?: { from: string; to: string };
  showsClasses: boolean;
}

/** A train from one station to another, for a card or the hero. */
export function TrainOutline({ train, asked, showsClasses }: Props) {
  const styles = useStyles(makeStyles);
  const { t, clock, duration, km } = useWording();
  const days = daysOnBoard(train);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.tight}>
        <Text variant="label" style={styles.name}>{`${train.number} · ${train.name}`}</Text>
        <Badge label={t(TRAIN_TYPE_KEYS[train.type])} />
      </Row>
      <Column>
        <Row wrap justify="space-between" style={styles.tight}>
          <Text variant="title" tabular>
            {clock(train.departs)}
          </Text>
          <Row gap="xs" style={styles.span}>
            <View style={styles.rail} />
            <Text variant="caption" tone="quiet">
              {duration(train.durationMin)}
            </Text>
            <View style={styles.rail} />
          </Row>
          <Row align="flex-start" style={styles.arrival}>
            <Text variant="title" tabular>
              {clock(train.arrives)}
            </Text>
            {days > 0 && <Text variant="caption" weight="semibold" tone="quiet">{`+${days}`}</Text>}
          </Row>
        </Row>
        <Row align="flex-start">
          <End side="left" code={train.fromCode} name={train.fromName} askedCode={asked?.from} />
          <End side="right" code={train.toCode} name={train.toName} askedCode={asked?.to} />
        </Row>
      </Column>
      <Row wrap justify="space-between" style={[styles.tight, styles.foot]}>
        <RunDays days={train.runDays} />
        {train.distanceKm > 0 && (
          <Text variant="caption" tone="quiet">
            {km(train.distanceKm)}
          </Text>
        )}
      </Row>
      {showsClasses && <Classes codes={train.classes} />}
    </Column>
  );
}

interface EndProps {
  side: 'left' | 'right';
  code: string;
  name: string;
  askedCode?: string;
}

function End({ side, code, name, askedCode }: EndProps) {
  const { t } = useWording();
  const nameOf = useStationName();
  return (
    <Column fill>
      <Text variant="caption" tone="quiet" align={side}>
        {`${nameOf(code, name)} ·\u00a0${code}`}
      </Text>
      {askedCode !== undefined && askedCode !== currentStationCode(code) && (
        <Text variant="caption" weight="semibold" tone="info" align={side}>
          {t('trains_other_station', { code: askedCode })}
        </Text>
      )}
    </Column>
  );
}

function Classes({ codes }: { codes: TrainSummary['classes'] }) {
  const { t } = useWording();
  return (
    <Row wrap gap="xs">
      {codes === null && <Badge status="warning" label={t('trains_classes_unknown')} />}
      {codes?.length === 0 && <Badge label={t('trains_unreserved')} />}
      {codes?.map((code) => (
        <Badge key={code} label={code} />
      ))}
    </Row>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    tight: { rowGap: space.xs },
    name: { flexGrow: 1, flexBasis: 140 },
    span: { flexGrow: 1 },
    rail: { flex: 1, height: 1, backgroundColor: palette.line },
    arrival: { columnGap: 2, marginLeft: 'auto' },
    foot: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
  });
