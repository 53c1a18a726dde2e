import { memo } from 'react';
import { delayStatus } from '@/components/shared/DelayBadge';
import { DisruptionBadge } from '@/components/shared/DisruptionBadge';
import { Phrases } from '@/components/shared/Phrases';
import { CardTitle, PANEL_TEXT, SplitCard } from '@/components/shared/SplitCard';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { endsHere, minutesUntilDue, standingDelayMin } from '@/src/domain/board/dueTrains';
import type { Ride } from '@/src/domain/board/goingTo';
import type { BoardEntry } from '@/src/domain/records/board';
import type { DisruptedRun } from '@/src/domain/records/disruptions';
import { listedDisruption, missedEnd } from '@/src/domain/run/disruption';
import type { Ends, Journey } from '@/src/domain/run/journey';
import type { Wording } from '@/src/wording/wording';

interface Props {
  entry: BoardEntry;
  stationCode: string;
  /** To where the traveller is going, if they have said. */
  ride: Ride;
  disrupted: DisruptedRun | null;
  source: 'live' | 'old' | 'timetable';
  nowMs: number;
  onOpen: (journey: Journey) => void;
}

const leavesNext = ({ startsHere, expTime, expDep }: BoardEntry) =>
  startsHere || expTime === expDep;

function whenDue({ entry, nowMs, source }: Props, { t, duration }: Wording) {
  if (entry.state === 'atPlatform' && source === 'live') {
    return t(endsHere(entry) ? 'board_arrived' : 'board_at_platform');
  }
  const inMin = minutesUntilDue(entry, nowMs);
  const span = { duration: duration(Math.abs(inMin)) };
  if (inMin <= 0) return t(inMin === 0 ? 'board_due_now' : 'board_overdue', span);
  return t(entry.delayMin === null ? 'board_due_in' : 'board_expected_in', span);
}

function endsOf({ entry, stationCode, ride }: Props): Ends {
  if (endsHere(entry)) return { toCode: stationCode };
  return { fromCode: stationCode, toCode: ride === 'unknown' ? null : ride?.toCode };
}

export const BoardRow = memo(function BoardRow(props: Props) {
  const { entry, stationCode, source, nowMs, onOpen } = props;
  const { trainNumber, startDate, platform, schTime, expTime, expDep } = entry;
  const wording = useWording();
  const { t, time } = wording;
  const ends = endsOf(props);
  const disruption = listedDisruption(props.disrupted);
  const isCalledOff =
    entry.state === 'cancelled' ||
    disruption?.kind === 'cancelled' ||
    Boolean(disruption && missedEnd(disruption, { fromCode: stationCode }));
  const delayMin = standingDelayMin(entry, nowMs);
  const otherTimes = [
    schTime !== expTime && t('board_scheduled', { time: time(schTime) }),
    expDep && !leavesNext(entry) && !isCalledOff && t('board_leaves_at', { time: time(expDep) }),
  ].filter(Boolean);

  return (
    <SplitCard
      testID="board-row"
      caption={t(leavesNext(entry) ? 'board_leaves' : 'board_arrives')}
      time={time(expTime)}
      look={isCalledOff ? 'struck' : 'dark'}
      foot={
        platform !== null &&
        !isCalledOff && (
          <Text {...PANEL_TEXT} variant="label">
            {t('platform_short', { platform })}
          </Text>
        )
      }
      onPress={() => onOpen({ trainNumber, startDate, ...ends })}
    >
      <CardTitle>{`${trainNumber} · ${entry.name}`}</CardTitle>
      <Direction {...props} />
      {!isCalledOff && (
        <Phrases>
          {source !== 'timetable' && (
            <Text variant="caption" weight="semibold" tone={delayStatus(delayMin)}>
              {wording.delay(delayMin)}
            </Text>
          )}
          <Text variant="caption" weight="semibold">
            {whenDue(props, wording)}
          </Text>
        </Phrases>
      )}
      {otherTimes.length > 0 && (
        <Text variant="caption" tone="quiet">
          {otherTimes.join(' · ')}
        </Text>
      )}
      <Phrases>
        {entry.state === 'cancelled' ? (
          <Badge status="bad" label={t('run_cancelled')} />
        ) : (
          <DisruptionBadge disruption={disruption} ends={ends} />
        )}
      </Phrases>
    </SplitCard>
  );
});

function Direction({ entry, ride }: Props) {
  const { t, clock } = useWording();
  const nameOf = useStationName();
  const { fromCode, toCode } = entry;
  const otherEnd = endsHere(entry)
    ? fromCode && t('board_from', { station: nameOf(fromCode) })
    : toCode && t('board_to', { station: nameOf(toCode) });
  return (
    <>
      <Phrases>
        {(endsHere(entry) || entry.startsHere) && (
          <Text variant="caption" weight="semibold" tone={endsHere(entry) ? 'info' : 'quiet'}>
            {t(endsHere(entry) ? 'board_ends_here' : 'board_starts_here')}
          </Text>
        )}
        {otherEnd ? (
          <Text variant="caption" tone="quiet">
            {otherEnd}
          </Text>
        ) : null}
      </Phrases>
      {ride && (
        <Text variant="caption" weight="semibold" tone={ride === 'unknown' ? 'warning' : 'info'}>
          {ride === 'unknown'
            ? t('board_ride_unknown')
            : t('board_ride', {
                station: nameOf(ride.toCode, ride.toName),
                time: clock(ride.arrives),
              })}
        </Text>
      )}
    </>
  );
}
