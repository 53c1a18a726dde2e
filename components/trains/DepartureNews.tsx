import { delayStatus } from '@/components/shared/DelayBadge';
import { DisruptionBadge } from '@/components/shared/DisruptionBadge';
import { Phrases } from '@/components/shared/Phrases';
import { Badge } from '@/components/ui/Badge';
import { Text, type Tone } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { canBeCaught, type Departure } from '@/src/domain/between/departures';
import { istDate, MINUTE_MS } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';

const COUNTDOWN_MAX_MIN = 3 * 60;

function whenItLeaves(
  { state, dueMs, expectedMs, delayMin }: Departure,
  { t, duration }: Wording,
  nowMs: number,
) {
  if (state === 'departed') return t('trains_departed');
  if (state === 'atPlatform') return t('board_at_platform');
  const leavesMs = expectedMs ?? dueMs;
  if (state === 'cancelled' || leavesMs === null) return null;
  const inMin = Math.ceil((leavesMs - nowMs) / MINUTE_MS);
  const span = { duration: duration(Math.abs(inMin)) };
  if (inMin > COUNTDOWN_MAX_MIN) return null;
  if (inMin <= 0) return t(inMin === 0 ? 'board_due_now' : 'board_overdue', span);
  return t(delayMin === null ? 'board_due_in' : 'board_expected_in', span);
}

interface Props {
  departure: Departure;
  nowMs: number;
  /** Beside the timetabled time, a late train gives its new one in place of a countdown. */
  beside: 'timetabled' | 'expected';
}

/** What is known of a train now: how soon, how late, which platform. */
export function DepartureNews({ departure, nowMs, beside }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { train, state, expectedMs, delayMin, platform, disruption } = departure;
  const isAhead = canBeCaught(departure);
  const givesNewTime =
    beside === 'timetabled' && isAhead && expectedMs !== null && (delayMin ?? 0) > 0;
  const facts: [string | false | null | undefined, Tone][] = [
    [
      (!givesNewTime || state === 'atPlatform') && whenItLeaves(departure, wording, nowMs),
      isAhead ? 'text' : 'quiet',
    ],
    [givesNewTime && t('board_leaves_at', { time: wording.time(expectedMs) }), 'text'],
    [isAhead && delayMin !== null && wording.delay(delayMin), delayStatus(delayMin)],
    [isAhead && platform && t('platform_short', { platform }), 'text'],
    [istDate(departure.departsMs) < istDate(nowMs) && t('trains_of_yesterday'), 'info'],
    [train.isOlder && t('trains_older_times'), 'warning'],
  ];
  const told = facts.filter(([text]) => text);
  if (told.length === 0 && !disruption && state !== 'cancelled') return null;

  return (
    <Phrases>
      {told.map(([text, tone], index) => (
        <Text key={index} variant="caption" weight="semibold" tone={tone}>
          {text}
        </Text>
      ))}
      <DisruptionBadge disruption={disruption} ends={train} />
      {state === 'cancelled' && !disruption && <Badge status="bad" label={t('run_cancelled')} />}
    </Phrases>
  );
}
