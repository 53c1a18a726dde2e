import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { cardSurface } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Palette } from '@/constants/colors';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useStyles } from '@/hooks/useStyles';
import { useWording } from '@/hooks/useWording';
import { notesFor } from '@/src/domain/pnr/notes';
import { PassengerRow } from './PassengerRow';
import { TicketHead, type TicketProps } from './TicketHead';

const NOTCH_PX = 24;

export function TicketCard(props: TicketProps) {
  const styles = useStyles(makeStyles);
  const palette = usePalette();
  const { t } = useWording();
  const { standing, nowMs } = props;
  const { ticket } = standing.trip;
  if (!ticket) return <TicketHead {...props} />;
  const isStillToLeave = standing.stage === 'upcoming' && standing.setback !== 'train_cancelled';
  const notes = isStillToLeave ? notesFor(ticket) : [];

  return (
    <View testID="ticket">
      <TicketHead {...props} />
      <View style={styles.stub}>
        <Row aria-hidden style={styles.perforation}>
          <View style={[styles.notch, styles.leftNotch]} />
          {/* iOS cannot dash a border on one side only. */}
          <Column fill>
            <Svg width="100%" height={2}>
              <Line
                x2="100%"
                y1={1}
                y2={1}
                stroke={palette.line}
                strokeWidth={2}
                strokeDasharray="6 5"
              />
            </Svg>
          </Column>
          <View style={[styles.notch, styles.rightNotch]} />
        </Row>
        <Column role="list" gap="lg" style={styles.inset}>
          {ticket.passengers.map((passenger) => (
            <PassengerRow key={passenger.index} {...{ ticket, passenger, standing, nowMs }} />
          ))}
        </Column>
        {notes.length > 0 && (
          <Column gap="sm" style={[styles.inset, styles.notes]}>
            {notes.map((note) => (
              <Text key={note} variant="caption" tone="quiet">
                {t(`pnr_note_${note}`)}
              </Text>
            ))}
          </Column>
        )}
      </View>
    </View>
  );
}

const makeStyles = (palette: Palette) =>
  StyleSheet.create({
    stub: {
      ...cardSurface(palette),
      paddingBottom: space.gutter,
      borderTopWidth: 0,
      borderRadius: radius.hero,
      borderTopLeftRadius: 0,
      borderTopRightRadius: 0,
    },
    // It covers the stub's border, so that each notch cuts through it.
    perforation: { marginHorizontal: -1, marginVertical: space.xs, overflow: 'hidden' },
    notch: {
      width: NOTCH_PX,
      height: NOTCH_PX,
      borderRadius: radius.round,
      borderWidth: 1,
      borderColor: palette.line,
      backgroundColor: palette.page,
    },
    leftNotch: { marginLeft: -NOTCH_PX / 2 },
    rightNotch: { marginRight: -NOTCH_PX / 2 },
    inset: { marginHorizontal: space.lg },
    notes: {
      marginTop: space.lg,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderColor: palette.line,
    },
  });
