import { StyleSheet } from 'react-native';
import { DisruptionBadge } from '@/components/shared/DisruptionBadge';
import { Phrases } from '@/components/shared/Phrases';
import { SplitCard } from '@/components/shared/SplitCard';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useDisruptions } from '@/hooks/useDisruptions';
import { usePalette } from '@/hooks/usePalette';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { disruptionOfTrain } from '@/src/domain/between/departures';
import type { StationPair } from '@/src/domain/between/places';
import type { PlannedJourney } from '@/src/domain/planner/journey';
import { DAY_MIN } from '@/src/domain/time';
import { Arrival } from './Arrival';

const MERIT_KEYS = {
  soonest: 'journeys_soonest',
  fewestChanges: 'journeys_fewest_changes',
  shortest: 'journeys_shortest',
} as const;

interface Props {
  journey: PlannedJourney;
  asked: StationPair;
  nowMs: number;
  onPress: () => void;
}

export function JourneyCard({ journey, asked, nowMs, onPress }: Props) {
  const { t, time, duration } = useWording();
  const nameOf = useStationName();
  const findDisruption = useDisruptions();
  const { line } = usePalette();
  const { legs, changes, merits, isRoundabout, departsMs, arrivesMs } = journey;
  const trains = legs.map(({ train }) => train);
  const reasons = merits.map((merit) => t(MERIT_KEYS[merit]));

  return (
    <SplitCard
      testID="journey"
      caption={t('journeys_changes', { count: changes.length })}
      time={time(departsMs)}
      look={departsMs < nowMs ? 'pale' : 'dark'}
      onPress={onPress}
    >
      {isRoundabout && (
        <Text variant="caption" weight="semibold" tone="quiet">
          {t('journeys_roundabout')}
        </Text>
      )}
      {reasons.length > 0 && (
        <Text variant="caption" weight="semibold" tone="good">
          {reasons.join(' · ')}
        </Text>
      )}
      <Text variant="label">{trains.map(({ number }) => number).join(' › ')}</Text>
      <Arrival departsMs={departsMs} arrivesMs={arrivesMs} trains={trains} asked={asked} />
      {changes.map(({ waitMin, isAtNight, crossing }, index) => {
        const [before, after] = [trains[index], trains[index + 1]];
        const stations = [
          before && nameOf(before.toCode, before.toName),
          crossing && after && nameOf(after.fromCode, after.fromName),
        ];
        return (
          <Column key={index} style={[styles.change, { borderTopColor: line }]}>
            <Phrases>
              <Text variant="caption">{stations.filter(Boolean).join(' → ')}</Text>
              <Text variant="caption" tone={isAtNight ? 'warning' : 'quiet'} style={styles.wait}>
                {t(isAtNight && waitMin < DAY_MIN ? 'journeys_wait_at_night' : 'journeys_wait', {
                  duration: duration(waitMin),
                })}
              </Text>
            </Phrases>
          </Column>
        );
      })}
      {trains.map((train) => {
        const disruption = disruptionOfTrain(train, findDisruption);
        return (
          disruption && (
            <Phrases key={train.number}>
              <Text variant="caption" weight="semibold">
                {train.number}
              </Text>
              <DisruptionBadge disruption={disruption} ends={train} />
            </Phrases>
          )
        );
      })}
    </SplitCard>
  );
}

const styles = StyleSheet.create({
  change: { marginTop: space.xs, paddingTop: space.xs, borderTopWidth: 1 },
  wait: { marginLeft: 'auto' },
});
