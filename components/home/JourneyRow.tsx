import { StyleSheet } from 'react-native';
import { TONE_BY_KIND } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { removePnrWithUndo } from '@/hooks/removeWithUndo';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { phaseOf } from '@/src/domain/pnr/journey';
import { setbackOf } from '@/src/domain/pnr/notes';
import { standingOf, worstPlaced } from '@/src/domain/pnr/standing';
import type { Search } from '@/src/domain/records/search';
import type { SavedPnr } from '@/src/stores/savedPnrs';
import { pnrTitle, shortStatus, statusAsItCame } from '@/src/wording/ticketWording';
import { RemoveButton } from './RemoveButton';

interface Props {
  journey: SavedPnr;
  nowMs: number;
  onOpen: (search: Search) => void;
}

export function JourneyRow({ journey, nowMs, onOpen }: Props) {
  const styles = useStyles(makeStyles);
  const { t, dayMonth, moment } = useWording();
  const stationName = useStationName();
  const { ticket } = journey;
  const isFinished = phaseOf(journey, nowMs) === 'finished';
  const tone = isFinished ? 'quiet' : 'text';
  const [day, month] = dayMonth(ticket.journeyDate).split(' ');
  const number = pnrTitle(t, ticket.pnr);

  return (
    <Row gap="xs">
      <Tappable
        testID="saved-journey"
        onPress={() => onOpen({ kind: 'pnr', params: { pnr: ticket.pnr } })}
        style={styles.opener}
      >
        <Column align="center" justify="center" style={styles.date}>
          <Text weight="bold" tone={tone}>
            {day}
          </Text>
          <Text variant="caption" tone="quiet">
            {month}
          </Text>
        </Column>
        <Column fill>
          {/* In two parts, so that a long line breaks between the stations. */}
          <Row wrap style={styles.stations}>
            <Text variant="label" tone={tone}>
              {`${stationName(ticket.boardingCode, ticket.boardingName)}\u00a0→`}
            </Text>
            <Text variant="label" tone={tone}>
              {stationName(ticket.destCode, ticket.destName)}
            </Text>
          </Row>
          <Row wrap gap="xs" justify="space-between" style={styles.details}>
            <Text variant="caption" tone="quiet">
              {`${number}\n${t('pnr_checked', { time: moment(ticket.fetchedAt, nowMs) })}`}
            </Text>
            {isFinished ? <Badge label={t('home_finished')} /> : <TicketBadge {...journey} />}
          </Row>
        </Column>
      </Tappable>
      <RemoveButton name={number} onPress={() => removePnrWithUndo(journey)} />
    </Row>
  );
}

function TicketBadge({ ticket, isGone }: SavedPnr) {
  const { t } = useWording();
  const setback = setbackOf(ticket);
  const worst = worstPlaced(ticket);
  if (isGone) return <Badge status="warning" label={t('home_last_copy')} />;
  if (setback || !worst) return setback && <Badge status="bad" label={t(`pnr_${setback}`)} />;
  const standing = standingOf(worst);
  const label = standing.kind === 'unknown' ? statusAsItCame(t, worst) : shortStatus(t, standing);
  return <Badge status={TONE_BY_KIND[standing.kind]} label={label} />;
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    opener: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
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
    details: { marginTop: 2 },
  });
