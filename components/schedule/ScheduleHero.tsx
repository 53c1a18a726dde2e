import { StyleSheet } from 'react-native';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { DisruptionNotice } from '@/components/shared/DisruptionNotice';
import { Badge } from '@/components/ui/Badge';
import { HeroCard } from '@/components/ui/HeroCard';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import type { OpenJourney } from '@/hooks/useJourney';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { LiveStop } from '@/src/domain/records/live';
import type { Schedule } from '@/src/domain/records/schedule';
import { journeySummary } from '@/src/domain/run/journey';
import { ownStops, ownTime } from '@/src/domain/run/ownStops';
import type { Platform } from '@/src/domain/run/platforms';
import { callWords, shortPlatform } from '@/src/wording/runWording';
import { TrainOutline } from './TrainOutline';

interface Props {
  journey: OpenJourney;
  schedule: Schedule;
  platforms: Map<LiveStop, Platform>;
}

/** The train between the traveller's stations, with its run days at the first. */
export function ScheduleHero({ journey, schedule, platforms }: Props) {
  const train = journeySummary(schedule, journey.ends) ?? schedule.train;
  return (
    <HeroCard testID="schedule-hero" style={styles.hero}>
      <DisruptionNotice disruption={journey.disruption} ends={journey.ends} />
      <OwnStation journey={journey} platforms={platforms} />
      <TrainOutline train={train} isFromOrigin={train.fromCode === schedule.train.fromCode} />
    </HeroCard>
  );
}

function OwnStation({ journey: { status, ends, nowMs }, platforms }: Omit<Props, 'schedule'>) {
  const wording = useWording();
  const stationName = useStationName();
  const own = status && ownStops(status, ends, nowMs);
  const stop = own?.leading;
  const time = own && stop && ownTime(status, own, stop);
  if (!own || !stop || !time) return null;

  const platform = platforms.get(stop);
  return (
    <Row wrap gap="xs">
      <Text variant="label" tone="info">
        {callWords(stop, time, stop === own.from, { wording, stationName, nowMs })}
      </Text>
      {time.delayMin !== null && <DelayBadge delayMin={time.delayMin} />}
      {platform && !platform.isUsual && (
        <Badge
          status={platform.former ? 'warning' : 'neutral'}
          label={shortPlatform(platform, wording)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.lg } });
