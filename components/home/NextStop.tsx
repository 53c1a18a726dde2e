import { StyleSheet } from 'react-native';
import { DelayBadge } from '@/components/shared/DelayBadge';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/spacing';
import { useStationName } from '@/hooks/useStationName';
import { useWording } from '@/hooks/useWording';
import { setbackOf } from '@/src/domain/pnr/notes';
import type { Outlook } from '@/src/domain/pnr/outlook';
import type { PnrRecord } from '@/src/domain/records/pnr';
import { DAY_MS, daysBetween, istDate, minutesBetween } from '@/src/domain/time';
import { dotted, ticketSummary } from '@/src/wording/ticketWording';
import type { Wording } from '@/src/wording/wording';

/** Any larger, and "Thiruvananthapuram" breaks in two. */
const NAME_MAX_SCALE = 1.2;

function countdown({ t, duration }: Wording, day: string, atMs: number | undefined, nowMs: number) {
  if (atMs !== undefined && atMs - nowMs < DAY_MS) {
    const leftMin = minutesBetween(nowMs, atMs);
    return leftMin > 0 ? t('home_in', { duration: duration(leftMin) }) : t('home_due_out');
  }
  const days = daysBetween(istDate(nowMs), day);
  if (days > 1) return t('home_in_days', { days });
  return days < 0 ? null : t(days === 1 ? 'tomorrow' : 'today');
}

function setbackKey(ticket: PnrRecord, { stage }: Outlook) {
  if (stage === 'skipped') return 'home_skips';
  const setback = stage === 'cancelled' ? 'train_cancelled' : setbackOf(ticket);
  return setback && (`pnr_${setback}` as const);
}

interface Props {
  ticket: PnrRecord;
  outlook: Outlook;
  isAboard: boolean;
  nowMs: number;
}

/** The station where the traveller next has to act, and when. */
export function NextStop({ ticket, outlook, isAboard, nowMs }: Props) {
  const wording = useWording();
  const stationName = useStationName();
  const { t } = wording;
  const { time, platform } = outlook;
  const day = time ? istDate(time.atMs) : ticket.journeyDate;
  const delayMin = time?.delayMin ?? null;
  const setback = setbackKey(ticket, outlook);
  const wait = !setback && !isAboard && countdown(wording, day, time?.atMs, nowMs);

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
          {dotted(ticket.trainNumber, ticket.trainName)}
        </Text>
        <Row wrap style={styles.badges}>
          {wait ? <Badge label={wait} /> : null}
          {(isAboard || delayMin !== null) && <DelayBadge delayMin={delayMin} />}
        </Row>
      </Row>
      <Column>
        {setback && (
          <Text variant="title" tone="bad">
            {t(setback)}
          </Text>
        )}
        <Row wrap align="flex-end" style={styles.row}>
          <Text
            variant={setback ? 'label' : 'title'}
            maxFontSizeMultiplier={setback ? undefined : NAME_MAX_SCALE}
            style={styles.lead}
          >
            {stationName(outlook.stationCode, outlook.stationName)}
          </Text>
          {time && !setback && (
            <Text variant="display" tabular maxFontSizeMultiplier={1.4} style={styles.trail}>
              {wording.time(time.atMs)}
            </Text>
          )}
        </Row>
        <Row style={styles.details}>
          <Text variant="caption" tone="quiet" style={styles.lead}>
            {dotted(
              isAboard
                ? ticketSummary(t, ticket)
                : outlook.stage !== 'skipped' &&
                    t('home_to', { station: stationName(ticket.destCode, ticket.destName) }),
              platform && !setback && !isAboard && t('home_platform', { platform }),
            )}
          </Text>
          <Text variant="caption" tone="quiet" style={styles.trail}>
            {dotted(
              time?.basis === 'forecast' && t('home_expected'),
              time?.basis === 'timetable' && isAboard && t('home_scheduled'),
              day !== istDate(nowMs) && (isAboard ? wording.weekday(day) : wording.date(day)),
            )}
          </Text>
        </Row>
      </Column>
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
