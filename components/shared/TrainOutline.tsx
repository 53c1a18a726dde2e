import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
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
import { settingsStore } from '@/src/stores/settings';
import { RunDays } from './RunDays';
import { TRAIN_TYPE_KEYS } from './trainTypeKeys';

/** Already large, and two must share a line. */
const TIME_TEXT = { variant: 'title', tabular: true, maxFontSizeMultiplier: 1.4 } as const;
const NAME_MIN_PX = 140;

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
  const { fontScale } = useWindowDimensions();
  const clock24 = useStore(settingsStore, (settings) => settings.clock24);
  // "11:35 pm", or large text, leaves no room for the duration between the times.
  const areTimesWide = !clock24 || fontScale > 1;
  const length = duration(train.durationMin);
  const facts = [areTimesWide && length, train.distanceKm > 0 && km(train.distanceKm)];
  const days = daysOnBoard(train);
  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.tight}>
        <Text
          variant="label"
          style={{ flexGrow: 1, flexBasis: NAME_MIN_PX * fontScale }}
        >{`${train.number} · ${train.name}`}</Text>
        <Badge label={t(TRAIN_TYPE_KEYS[train.type])} />
      </Row>
      <Column>
        <Row wrap gap="xs" justify="flex-end">
          <Text {...TIME_TEXT}>{clock(train.departs)}</Text>
          <View style={styles.rail} />
          {!areTimesWide && (
            <>
              <Text variant="caption" tone="quiet">
                {length}
              </Text>
              <View style={styles.rail} />
            </>
          )}
          <Row align="flex-start" style={styles.arrival}>
            <Text {...TIME_TEXT}>{clock(train.arrives)}</Text>
            {days > 0 && (
              <Text
                variant="caption"
                weight="semibold"
                tone="quiet"
                style={styles.days}
              >{`+${days}`}</Text>
            )}
          </Row>
        </Row>
        <Row align="flex-start">
          <End side="left" code={train.fromCode} name={train.fromName} askedCode={asked?.from} />
          <End side="right" code={train.toCode} name={train.toName} askedCode={asked?.to} />
        </Row>
      </Column>
      <Row wrap justify="space-between" style={[styles.tight, styles.foot]}>
        <RunDays days={train.runDays} />
        <Text variant="caption" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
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
    <Column style={useStyles(makeStyles).end}>
      <Text variant="caption" tone="quiet" align={side}>
        {`${nameOf(code, name)} (${code})`}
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
    rail: { flex: 1, height: 1, backgroundColor: palette.line },
    arrival: { columnGap: 2, flexShrink: 1 },
    end: { flexGrow: 1, flexShrink: 1 },
    days: { flexShrink: 0 },
    foot: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
  });
