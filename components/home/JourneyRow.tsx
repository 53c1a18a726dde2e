import Bell from 'lucide-react-native/icons/bell';
import { memo, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { delayStatus } from '@/components/shared/DelayBadge';
import { partyTone, TONE_BY_RISK } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { removeTripWithUndo } from '@/hooks/removeWithUndo';
import { useStyles } from '@/hooks/useStyles';
import { istDate } from '@/src/domain/time';
import { gravestRisk, type Connection } from '@/src/domain/trip/connections';
import { isAwaited, type Standing } from '@/src/domain/trip/standing';
import { ownEnd, type Trip } from '@/src/domain/trip/trip';
import { isWatching } from '@/src/domain/trip/watchPlan';
import { disruptionWords } from '@/src/wording/disruption';
import type { WordingContext } from '@/src/wording/runWording';
import { dotted, partyStatus, pnrTitle } from '@/src/wording/ticketWording';
import { nightBefore, platformWords } from '@/src/wording/tripWording';
import { RemoveButton } from './RemoveButton';

interface Props {
  standing: Standing;
  connections: readonly Connection[];
  context: WordingContext;
  onOpen: (trip: Trip) => void;
}

type BadgeProps = ComponentProps<typeof Badge>;

function badgesOf({ standing, connections, context }: Props): BadgeProps[] {
  const { t, delay } = context.wording;
  const { trip, setback, disruption, isPast, leadingEnd } = standing;
  if (setback) return [{ status: isPast ? 'neutral' : 'bad', label: t(`pnr_${setback}`) }];
  if (isPast) return [{ label: t('home_finished') }];

  const { ticket, ride, isGone } = trip;
  const delayMin = standing[leadingEnd].delayMin ?? 0;
  const warning = disruption && disruptionWords(disruption, ride, context);
  const risk = gravestRisk(trip, connections);
  const badges: (BadgeProps | false | null | undefined)[] = [
    ticket && { status: partyTone(ticket), label: partyStatus(t, ticket) },
    isGone && { status: 'warning', label: t('home_last_copy') },
    warning && { status: warning.isGrave ? 'bad' : 'warning', label: warning.title },
    delayMin > 0 && { status: delayStatus(delayMin), label: delay(delayMin) },
    risk && { status: TONE_BY_RISK[risk], label: t(`trip_risk_${risk}`) },
    trip.role === 'meeting' && { label: t('trip_role_meeting') },
    isWatching(standing, connections) && { icon: Bell, label: t('trip_watching') },
  ];
  return badges.flatMap((badge) => badge || []);
}

/** When and where to catch the train, or to meet it, as the ticket has it. */
function callWords({ standing, context: { wording } }: Props) {
  const end = ownEnd(standing.trip);
  const stop = standing[end];
  const { atMs, delayMin, isUsualPlatform } = stop;
  if (atMs === null) return null;
  const time = wording.time(atMs);
  const isToCome = isAwaited(standing);
  return dotted(
    wording.t(isToCome && delayMin ? 'trip_expected' : `trip_time_${end}`, { time }),
    nightBefore(wording, atMs),
    isToCome && standing.isNear && !isUsualPlatform && platformWords(wording, stop),
  );
}

function contentOf(props: Props) {
  const { trip, from, to, isPast } = props.standing;
  const { wording, stationName, nowMs } = props.context;
  const { t } = wording;
  const { ticket, ride } = trip;
  const { atMs } = props.standing[ownEnd(trip)];
  const number = ticket && pnrTitle(t, ticket.pnr);
  return {
    tone: isPast ? ('quiet' as const) : ('text' as const),
    date: wording.dayMonth(atMs === null ? ride.boardingDate : istDate(atMs)).split(' '),
    stations: [`${stationName(from.code, from.name)}\u00a0→`, stationName(to.code, to.name)],
    train: dotted(trip.name, ride.trainNumber, callWords(props)),
    check:
      ticket && dotted(number, t('pnr_checked', { time: wording.moment(ticket.fetchedAt, nowMs) })),
    badges: badgesOf(props),
    name: number ?? dotted(ride.trainNumber, wording.date(ride.boardingDate)),
  };
}

export function JourneyRow(props: Props) {
  return <RowBody trip={props.standing.trip} content={contentOf(props)} onOpen={props.onOpen} />;
}

type BodyProps = Pick<Props, 'onOpen'> & { trip: Trip; content: ReturnType<typeof contentOf> };

/** The clock ticks every few seconds, and seldom changes what a row says. */
const saysTheSame = (before: BodyProps, now: BodyProps) =>
  before.trip === now.trip &&
  before.onOpen === now.onOpen &&
  JSON.stringify(before.content) === JSON.stringify(now.content);

const RowBody = memo(function RowBody({ trip, content, onOpen }: BodyProps) {
  const styles = useStyles(makeStyles);
  const { tone, date, stations, train, check, badges, name } = content;
  return (
    <Row gap="xs">
      <Tappable testID="saved-journey" onPress={() => onOpen(trip)} style={styles.opener}>
        <Column align="center" justify="center" style={styles.date}>
          <Text weight="bold" tone={tone}>
            {date[0]}
          </Text>
          <Text variant="caption" tone="quiet">
            {date[1]}
          </Text>
        </Column>
        <Column fill>
          {/* In two parts, so that a long line breaks between the stations. */}
          <Row wrap style={styles.stations}>
            {stations.map((station) => (
              <Text key={station} variant="label" tone={tone}>
                {station}
              </Text>
            ))}
          </Row>
          <Text variant="caption" tone="quiet">
            {check ? `${train}\n${check}` : train}
          </Text>
          {badges.length > 0 && (
            <Row wrap gap="xs" style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          )}
        </Column>
      </Tappable>
      <RemoveButton name={name} onPress={() => removeTripWithUndo(trip)} />
    </Row>
  );
}, saysTheSame);

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    opener: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: space.md,
      paddingVertical: space.sm,
    },
    date: {
      minWidth: size.touch,
      padding: space.xs,
      borderRadius: radius.lg,
      backgroundColor: palette.well,
    },
    stations: { columnGap: space.xs, rowGap: 0 },
    badges: { marginTop: space.xs },
  });
