import { StyleSheet, View } from 'react-native';
import { ChanceBadge } from '@/components/shared/ChanceBadge';
import { TONE_BY_KIND } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TextKey } from '@/constants/i18n';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { statusThen } from '@/src/domain/pnr/movement';
import { chanceOf, statusOf } from '@/src/domain/pnr/party';
import { isCancelled, parseStatus, type Status } from '@/src/domain/pnr/status';
import type { Passenger, PnrRecord } from '@/src/domain/records/pnr';
import type { Standing } from '@/src/domain/trip/standing';
import {
  codeInWords,
  dotted,
  placeOrStatus,
  shortStatus,
  statusAsItCame,
} from '@/src/wording/ticketWording';
import { MovementLine } from './MovementLine';

/** What the status means for the passenger, where the headline has not said it already. */
function meaningKey(
  { kind, coach }: Status,
  ticket: PnrRecord,
  standing: Standing,
): TextKey | null {
  if (kind === 'unknown') return 'pnr_kind_unknown';
  if (isCancelled(kind)) return null;
  if (standing.setback === 'train_cancelled') return 'pnr_train_cancelled';
  if (standing.setback) return 'pnr_cannot_board';
  if (standing.stage === 'finished') return null;
  if (kind === 'waitlisted')
    return ticket.chartPrepared ? 'pnr_cannot_board' : 'pnr_kind_waitlisted';
  if (kind === 'rac') return 'pnr_may_board_sharing';
  if (coach) return null;
  return kind === 'confirmed' && !ticket.chartPrepared ? 'pnr_berth_with_chart' : 'pnr_may_board';
}

interface Props {
  ticket: PnrRecord;
  passenger: Passenger;
  standing: Standing;
  nowMs: number;
}

export function PassengerRow({ ticket, passenger, standing, nowMs }: Props) {
  const { t, moment } = useWording();
  const palette = usePalette();
  const { index, bookingStatus, currentStatus } = passenger;
  const now = statusOf(passenger);
  const booked = parseStatus(bookingStatus);
  const tone = TONE_BY_KIND[now.kind];
  const chance = standing.isAhead ? chanceOf(ticket, passenger, nowMs) : null;
  // Places gained are no comfort to someone who was left on the list.
  const isLeftBehind = now.kind === 'waitlisted' && (ticket.chartPrepared || !standing.isAhead);
  const showsMovement = !standing.setback && !isLeftBehind;
  const { earlier } = standing.trip;
  const meaning = currentStatus ? meaningKey(now, ticket, standing) : null;
  const headline =
    now.kind === 'unknown' ? statusAsItCame(t, passenger) : placeOrStatus(t, now, ticket);
  const isCodeInHeadline = currentStatus.replace('/', ' ') === headline;
  const bookedInWords = booked.kind !== 'unknown' && t(`pnr_kind_${booked.kind}`);

  return (
    <Row role="listitem" aria-label={t('pnr_passenger', { index })} gap="md" align="flex-start">
      <View style={[styles.index, { backgroundColor: palette.status[tone].fill }]}>
        <Text variant="label" tone={tone}>
          {index}
        </Text>
      </View>
      <Column fill style={styles.lines}>
        <Row wrap justify="space-between" style={styles.lines}>
          <Text weight="semibold">{headline}</Text>
          {chance !== null && <ChanceBadge probability={chance} />}
          {now.coach !== null && <Badge label={shortStatus(t, now)} status={tone} />}
        </Row>
        <Row wrap style={styles.lines}>
          <Text variant="caption">
            {dotted(
              meaning && t(meaning),
              codeInWords(t, 'berth', now.berthType),
              !isCodeInHeadline && currentStatus,
            )}
          </Text>
          {showsMovement && <MovementLine ticket={ticket} before={booked} now={now} />}
        </Row>
        {bookingStatus ? (
          <Text variant="caption" tone="quiet">
            {t('pnr_booked', { status: dotted(bookedInWords, bookingStatus) })}
          </Text>
        ) : null}
        {showsMovement && earlier && (
          <MovementLine
            ticket={ticket}
            before={statusThen(earlier.passengers, passenger)}
            now={now}
            checkedAt={moment(earlier.fetchedAt, nowMs)}
          />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  index: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  lines: { rowGap: 2, columnGap: space.xs },
});
