import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import type { Change, Leg } from '@/src/domain/planner/journey';
import { DAY_MIN, istDate, minutesBetween } from '@/src/domain/time';

/** The wait before the `next` train, any way across the city to it, and what follows if it is missed. */
export function ChangeOfTrains({ change, next }: { change: Change; next: Leg }) {
  const { t, time, date, duration, km } = useWording();
  const nameOf = useStationName();
  const { line, status } = usePalette();
  const { waitMin, isAtNight, crossing, ifMissed } = change;
  const tone = isAtNight ? 'warning' : 'text';
  const lostMin = ifMissed ? minutesBetween(next.departsMs, ifMissed.departsMs) : Infinity;
  const boardingStation = ({ train }: Leg) => nameOf(train.fromCode, train.fromName);

  return (
    <Column
      testID="change"
      gap="xs"
      style={[styles.change, { borderColor: isAtNight ? status.warning.ink : line }]}
    >
      <Row>
        <Icon glyph={isAtNight ? Moon : Hourglass} size={16} tone={tone} />
        <Text variant="label" tone={tone}>
          {t(isAtNight && waitMin < DAY_MIN ? 'journeys_change_at_night' : 'journeys_change', {
            duration: duration(waitMin),
          })}
        </Text>
      </Row>
      {crossing && (
        <Text variant="caption" weight="semibold" tone="info">
          {t('journeys_crossing', {
            station: boardingStation(next),
            distance: km(crossing.distanceKm),
            duration: duration(crossing.allowedMin),
          })}
        </Text>
      )}
      <Text variant="caption" tone={lostMin < DAY_MIN ? 'quiet' : 'warning'}>
        {ifMissed
          ? t(lostMin < DAY_MIN ? 'journeys_if_missed' : 'journeys_if_missed_day', {
              train: `${ifMissed.train.number} ${ifMissed.train.name}`,
              station: boardingStation(ifMissed),
              date: date(istDate(ifMissed.departsMs)),
              time: time(ifMissed.departsMs),
              duration: duration(lostMin),
            })
          : t('journeys_if_missed_none')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  change: { padding: space.md, borderRadius: radius.lg, borderWidth: 1, borderStyle: 'dashed' },
});
