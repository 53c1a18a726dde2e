import { useState } from 'react';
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
import { settingsStore } from '@/src/stores/settings';
import { RunDays } from '@/components/shared/RunDays';
import { TRAIN_TYPE_KEYS } from '@/components/shared/trainTypeKeys';

/** Already large, and two must share a line. */
const TIME_TEXT = { variant: 'title', tabular: true, maxFontSizeMultiplier: 1.4 } as const;
const NAME_MIN_PX = 140;

interface Props {
  train: TrainSummary;
  isFromOrigin: boolean;
}

export function TrainOutline({ train, isFromOrigin }: Props) {
  const stationName = useStationName();
  const styles = useStyles(makeStyles);
  const { t, clock, duration, km } = useWording();
  const { fontScale } = useWindowDimensions();
  const clock24 = useStore(settingsStore, (settings) => settings.clock24);
  // "11:35 pm", or large text, leaves no room for the duration between the times.
  const areTimesWide = !clock24 || fontScale > 1;
  const length = duration(train.durationMin);
  const facts = [areTimesWide && length, train.distanceKm > 0 && km(train.distanceKm)];
  const days = daysOnBoard(train);
  // The provider's name may be a line shorter than the timetable's, and must not move the table.
  const [nameHeight, setNameHeight] = useState(0);
  return (
    <Column gap="sm">
      <Row
        wrap
        justify="space-between"
        style={[styles.tight, { minHeight: nameHeight }]}
        onLayout={({ nativeEvent }) => setNameHeight(nativeEvent.layout.height)}
      >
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
          <End side="left" code={train.fromCode} name={train.fromName} />
          <End side="right" code={train.toCode} name={train.toName} />
        </Row>
      </Column>
      <Row wrap justify="space-between" style={[styles.tight, styles.foot]}>
        {!isFromOrigin && !train.runDays.every(Boolean) && (
          <Text variant="caption" tone="quiet" style={styles.wholeLine}>
            {t('schedule_run_days_at', { station: stationName(train.fromCode, train.fromName) })}
          </Text>
        )}
        <RunDays days={train.runDays} />
        <Text variant="caption" tone="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <Classes codes={train.classes} />
    </Column>
  );
}

interface EndProps {
  side: 'left' | 'right';
  code: string;
  name: string;
}

function End({ side, code, name }: EndProps) {
  const nameOf = useStationName();
  return (
    <Column style={useStyles(makeStyles).end}>
      <Text variant="caption" tone="quiet" align={side} maxFontSizeMultiplier={1.3}>
        {`${nameOf(code, name)} (${code})`}
      </Text>
    </Column>
  );
}

/** Always one line, so that the table stays put when the provider names them. */
function Classes({ codes }: { codes: TrainSummary['classes'] }) {
  const { t } = useWording();
  const key = codes?.length === 0 ? 'trains_unreserved' : 'schedule_classes';
  return (
    <Text variant="caption" tone="quiet">
      {codes ? t(key, { classes: codes.join(' · ') }) : t('schedule_classes_unknown')}
    </Text>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    tight: { rowGap: space.xs },
    rail: { flex: 1, height: 1, backgroundColor: palette.line },
    arrival: { columnGap: 2, flexShrink: 1 },
    end: { flexGrow: 1, flexShrink: 1 },
    wholeLine: { width: '100%' },
    days: { flexShrink: 0 },
    foot: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.line },
  });
