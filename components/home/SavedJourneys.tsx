import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TONE_BY_KIND } from '@/components/shared/ticketTone';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { pnrTitle, shortStatus } from '@/constants/i18n/ticketWording';
import { radius } from '@/constants/radius';
import { size, space } from '@/constants/spacing';
import { removePnrWithUndo } from '@/hooks/removeWithUndo';
import { useStationName } from '@/hooks/useStationName';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { phaseOf } from '@/src/domain/pnr/journey';
import { setbackOf } from '@/src/domain/pnr/notes';
import { standingOf, worstPlaced } from '@/src/domain/pnr/standing';
import type { SavedPnr } from '@/src/stores/savedPnrs';

/** The rest wait for a tap, so that start-up takes no longer with many tickets than with few. */
const SHOWN_AT_FIRST = 5;

interface Props {
  journeys: SavedPnr[];
  nowMs: number;
  onOpen: (pnr: string) => void;
}

export function SavedJourneys({ journeys, ...row }: Props) {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? journeys : journeys.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <SectionTitle>{t('home_saved')}</SectionTitle>
      <Card padding="list">
        {shown.map((journey) => (
          <JourneyRow key={journey.ticket.pnr} journey={journey} {...row} />
        ))}
      </Card>
      {shown.length < journeys.length && (
        <Button
          variant="secondary"
          label={t('home_show_all', { count: journeys.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

function JourneyRow({ journey, nowMs, onOpen }: Omit<Props, 'journeys'> & { journey: SavedPnr }) {
  const styles = useStyles(makeStyles);
  const { t, dayMonth, moment } = useWording();
  const stationName = useStationName();
  const { ticket } = journey;
  const isFinished = phaseOf(journey, nowMs) === 'finished';
  const tone = isFinished ? 'quiet' : 'text';
  const [day, month] = dayMonth(ticket.journeyDate).split(' ');
  const number = pnrTitle(t, ticket.pnr);

  return (
    <Row style={styles.row}>
      <Tappable testID="saved-journey" onPress={() => onOpen(ticket.pnr)} style={styles.opener}>
        <Column align="center" justify="center" style={styles.date}>
          <Text weight="bold" tone={tone}>
            {day}
          </Text>
          <Text variant="caption" tone="quiet">
            {month}
          </Text>
        </Column>
        <Column fill>
          <Text variant="label" tone={tone}>
            {`${stationName(ticket.boardingCode, ticket.boardingName)} → ${stationName(ticket.destCode, ticket.destName)}`}
          </Text>
          <Row wrap gap="xs" justify="space-between" style={styles.details}>
            <Text variant="caption" tone="quiet">
              {`${number}\n${t('pnr_checked', { time: moment(ticket.fetchedAt, nowMs) })}`}
            </Text>
            {isFinished ? <Badge label={t('home_finished')} /> : <TicketBadge {...journey} />}
          </Row>
        </Column>
      </Tappable>
      <IconButton
        icon={X}
        variant="bare"
        label={t('home_remove', { name: number })}
        onPress={() => removePnrWithUndo(journey)}
      />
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
  const label = standing.kind === 'unknown' ? worst.currentStatus : shortStatus(t, standing);
  return <Badge status={TONE_BY_KIND[standing.kind]} label={label} />;
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    row: { columnGap: 0, marginRight: -space.md },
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
    details: { marginTop: 2 },
  });
