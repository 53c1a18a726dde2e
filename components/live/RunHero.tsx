import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useWording } from '@/hooks/useWording';
import { fractionBetween } from '@/src/domain/run/path';
import { isOnItsWay, trainKm } from '@/src/domain/run/progress';
import type { LiveStatus, LiveStop } from '@/src/domain/records/live';
import type { Headline } from './headline';

/** Such as Thiruvananthapuram, which cannot wrap. */
const LONG_WORD = /\S{15}/;
const TITLE_MAX_SCALE = 1.5;

interface Props {
  live: LiveStatus;
  told: Headline;
  myStop?: LiveStop;
  children?: ReactNode;
}

export function RunHero({ live, told, myStop, children }: Props) {
  const { t, time } = useWording();
  const goal = myStop?.progress === 'ahead' ? myStop : live.stops.at(-1);
  const hasLongWord = LONG_WORD.test(told.title);

  return (
    <HeroCard testID="live-header" style={styles.card}>
      <Row wrap justify="flex-end" style={styles.line}>
        <Text variant="caption" weight="semibold" tone="quiet" style={styles.fill}>
          {told.lead}
        </Text>
        {told.delayMin !== undefined && <DelayBadge delayMin={told.delayMin} />}
      </Row>

      <Column>
        <Captions texts={[told.label, told.time?.caption]} />
        <Row wrap justify="space-between" style={styles.line}>
          <Text
            role="heading"
            aria-level={2}
            variant={hasLongWord ? 'heading' : 'title'}
            tone={live.runState === 'cancelled' ? 'bad' : 'text'}
            maxFontSizeMultiplier={TITLE_MAX_SCALE}
            style={styles.fill}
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
        {goal && isOnItsWay(live) && (
          <ProgressBar
            label={t('live_progress')}
            fraction={fractionBetween(0, goal.distanceKm, trainKm(live))}
          />
        )}
        <Captions texts={told.notes} />
      </Column>
      {children}
    </HeroCard>
  );
}

function Captions({ texts }: { texts: (string | undefined)[] }) {
  return (
    <Row wrap justify="space-between" style={styles.line}>
      {texts.filter(Boolean).map((text) => (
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
  fill: { flexGrow: 1 },
  time: { marginLeft: 'auto' },
  progress: { rowGap: 6 },
});
