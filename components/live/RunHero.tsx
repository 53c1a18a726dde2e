import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { DisruptionNotice } from '@/components/shared/DisruptionNotice';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import type { ShownRun } from '@/hooks/useLiveRun';
import { useWording } from '@/hooks/useWording';
import type { Disruption } from '@/src/domain/run/disruption';
import { fractionBetween } from '@/src/domain/run/path';
import { isOnItsWay, trainKm } from '@/src/domain/run/progress';
import type { Headline } from './headline';

/** In characters. A longer title takes smaller type. */
const LONGEST_TITLE = { besideTime: 15, alone: 22 };
/** Room for Thiruvananthapuram, which cannot wrap. With less, the time moves to the next line. */
const LONG_TITLE_MIN_PX = 185;
const TITLE_MAX_SCALE = 1.5;

interface Props {
  run: ShownRun;
  told: Headline;
  disruption: Disruption | null;
  children?: ReactNode;
}

/** Of the way to where the traveller boards, then of their own journey. */
function fractionCovered({ status, own: { from, leading } }: ShownRun) {
  const goal = leading && leading.progress !== 'passed' ? leading : status.stops.at(-1);
  const startKm = from && from !== goal ? from.distanceKm : 0;
  return fractionBetween(startKm, goal?.distanceKm ?? 0, trainKm(status));
}

export function RunHero({ run, told, disruption, children }: Props) {
  const { status: live, isAwaitingReport } = run;
  const { t, time } = useWording();
  const isLong = told.title.length > LONGEST_TITLE[told.time ? 'besideTime' : 'alone'];
  const titleScale = Math.min(useWindowDimensions().fontScale, TITLE_MAX_SCALE);
  const isWaiting = isAwaitingReport && live.source === 'timetable';
  // A report that needs less room than the timetable did must not pull the list up.
  const [minHeight, setMinHeight] = useState(0);

  return (
    <HeroCard
      testID="live-header"
      aria-busy={isWaiting}
      onLayout={({ nativeEvent }) => isWaiting && setMinHeight(nativeEvent.layout.height)}
      style={[styles.card, isOnItsWay(live) && { minHeight }]}
    >
      <DisruptionNotice disruption={disruption} ends={run.ends} />
      <Row wrap justify="flex-end" style={[styles.line, styles.lead]}>
        <Text variant="caption" weight="semibold" tone="quiet" style={styles.fill}>
          {told.lead}
        </Text>
        {told.delayMin !== undefined &&
          (isWaiting ? (
            <Badge label={t('live_asking')} />
          ) : (
            <DelayBadge delayMin={told.delayMin} />
          ))}
      </Row>

      <Column>
        <Captions texts={[told.label, told.time?.caption]} />
        <Row wrap justify="space-between" style={styles.line}>
          <Text
            role="heading"
            aria-level={2}
            variant={isLong ? 'heading' : 'title'}
            tone={live.runState === 'cancelled' ? 'bad' : 'text'}
            maxFontSizeMultiplier={TITLE_MAX_SCALE}
            style={[styles.fill, isLong && { flexBasis: LONG_TITLE_MIN_PX * titleScale }]}
          >
            {told.title}
          </Text>
          {told.time && (
            <Text
              variant="display"
              tabular
              maxFontSizeMultiplier={TITLE_MAX_SCALE}
              style={styles.time}
            >
              {time(told.time.atMs)}
            </Text>
          )}
        </Row>
      </Column>

      <Column style={styles.progress}>
        {isOnItsWay(live) ? (
          <ProgressBar label={t('live_progress')} fraction={fractionCovered(run)} />
        ) : (
          live.runState === 'unknown' && <UnseenTrack />
        )}
        <Captions texts={told.notes} />
      </Column>
      {children}
    </HeroCard>
  );
}

/** Keeps the progress bar's place, so that a report moves nothing when it comes. */
const UnseenTrack = () => (
  <View aria-hidden>
    <ProgressBar label="" fraction={0} />
  </View>
);

function Captions({ texts }: { texts: Headline['notes'] }) {
  return (
    <Row wrap justify="space-between" style={styles.line}>
      {texts
        .filter((text) => typeof text === 'string')
        .map((text) => (
          <Text key={text} variant="caption" tone="quiet">
            {text}
          </Text>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  line: { rowGap: 0 },
  lead: { minHeight: 24 },
  fill: { flexGrow: 1 },
  time: { marginLeft: 'auto' },
  progress: { flexGrow: 1, rowGap: 6 },
});
