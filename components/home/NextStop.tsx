import { StyleSheet } from 'react-native';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { DisruptionBadge } from '@/components/shared/DisruptionBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TextKey } from '@/constants/i18n';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { DAY_MS, daysBetween, istDate, minutesBetween } from '@/src/domain/time';
import { isAwaited, type Standing } from '@/src/domain/trip/standing';
import { dotted } from '@/src/wording/ticketWording';
import { nightBefore, platformWords } from '@/src/wording/tripWording';
import type { Wording } from '@/src/wording/wording';

/** Any larger, and "Thiruvananthapuram" breaks in two. */
const NAME_MAX_SCALE = 1.2;
const LETTER_PX = 15;

/** A name wraps beside its time, and pushes the time down only for a word that would not fit. */
const leastWidthOf = (name: string) =>
  LETTER_PX * Math.max(...name.split(' ').map(({ length }) => length));

function countdown({ t, duration }: Wording, day: string, atMs: number | null, nowMs: number) {
  if (atMs !== null && atMs - nowMs < DAY_MS) {
    const leftMin = minutesBetween(nowMs, atMs);
    return leftMin > 0 ? t('home_in', { duration: duration(leftMin) }) : t('home_due');
  }
  const days = daysBetween(istDate(nowMs), day);
  if (days > 1) return t('home_in_days', { count: days });
  return days < 0 ? null : t(days === 1 ? 'tomorrow' : 'today');
}

/** What kind of time the large one is. */
function basisKey(standing: Standing): TextKey | null {
  const { stage, source, leadingEnd, trip } = standing;
  if (stage === 'finished' && source !== 'timetable') return 'home_arrived';
  if (stage === 'overdue' || stage === 'finished') return 'trip_was_due';
  if (standing[leadingEnd].delayMin !== null) return 'home_expected';
  if (trip.leg?.timetable) return 'trip_by_timetable';
  return leadingEnd === 'to' ? 'home_scheduled' : null;
}

/** The station where the traveller next has to act, and when. */
export function NextStop({ standing, nowMs }: { standing: Standing; nowMs: number }) {
  const wording = useWording();
  const stationName = useStationName();
  const { t } = wording;
  const { trip, setback, disruption, stage, leadingEnd, from, to } = standing;
  const { ride } = trip;
  const stop = standing[leadingEnd];
  const { atMs, delayMin } = stop;
  const name = stationName(stop.code, stop.name);
  const day = atMs === null ? ride.boardingDate : istDate(atMs);
  const isToCome = isAwaited(standing);
  const wait = isToCome && countdown(wording, day, atMs, nowMs);
  const basis = !setback && atMs !== null && basisKey(standing);

  return (
    <>
      <Row wrap style={styles.row}>
        <Text
          variant="caption"
          weight="semibold"
          tone="quiet"
          numberOfLines={2}
          style={styles.train}
        >
          {dotted(trip.name, ride.trainNumber, ride.trainName)}
        </Text>
        <Row wrap style={styles.badges}>
          {wait ? <Badge label={wait} /> : null}
          {!setback && (stage !== 'upcoming' || delayMin !== null) && (
            <DelayBadge delayMin={delayMin} />
          )}
        </Row>
      </Row>
      <Column>
        {setback && (
          <Text variant="title" tone="bad">
            {t(`pnr_${setback}`)}
          </Text>
        )}
        <Row wrap align="flex-end" style={styles.row}>
          <Text
            variant={setback ? 'label' : 'title'}
            maxFontSizeMultiplier={setback ? undefined : NAME_MAX_SCALE}
            style={[styles.lead, { flexBasis: leastWidthOf(name) }]}
          >
            {name}
          </Text>
          {atMs !== null && (
            <Text
              variant={setback ? 'label' : 'display'}
              tabular
              maxFontSizeMultiplier={1.4}
              style={styles.trail}
            >
              {wording.time(atMs)}
            </Text>
          )}
        </Row>
        <Row style={styles.details}>
          <Text variant="caption" tone="quiet" style={styles.lead}>
            {dotted(
              !setback && platformWords(wording, stop),
              leadingEnd === 'from'
                ? t('home_to', { station: stationName(to.code, to.name) })
                : t('trip_from', { station: stationName(from.code, from.name) }),
            )}
          </Text>
          <Text variant="caption" tone="quiet" style={styles.trail}>
            {dotted(
              basis && t(basis),
              day !== istDate(nowMs) && wording.date(day),
              isToCome && atMs !== null && nightBefore(wording, atMs),
            )}
          </Text>
        </Row>
      </Column>
      {disruption && (
        <Row>
          <DisruptionBadge disruption={disruption} ends={ride} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: space.xs },
  lead: { flexGrow: 1 },
  badges: { maxWidth: '100%', rowGap: space.xs },
  trail: { marginLeft: 'auto' },
  train: { flexGrow: 1, flexBasis: 140 },
  // When the line is too long, the day stays under its time.
  details: { flexWrap: 'wrap-reverse', rowGap: space.xs },
});
