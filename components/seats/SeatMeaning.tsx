import { StyleSheet } from 'react-native';
import { ChanceBadge } from '@/components/shared/ChanceBadge';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { Availability } from '@/src/domain/records/seats';
import { BOOKING_OPENS_DAYS_AHEAD } from '@/src/domain/seats/bookingWindow';
import { queueChance } from '@/src/domain/seats/grid';
import { seatLook, statusText } from './seatWording';

/** Any larger and AVAILABLE-66 wraps, leaving a line that reads as minus 66. */
const STATUS_MAX_SCALE = 1.35;

interface Props {
  cell: Availability;
  runDays: boolean[];
  today: string;
}

/** A status in plain words, with the prediction where a ticket would join a queue. */
export function SeatMeaning({ cell, runDays, today }: Props) {
  const wording = useWording();
  const { t } = wording;
  const { tone, meaning } = seatLook(cell);
  const { count, opensAt, waitlist } = cell;
  const chance = queueChance(cell, today);
  const sentences = [
    t(meaning, { days: BOOKING_OPENS_DAYS_AHEAD, text: cell.statusText ?? '' }),
    cell.reason === 'doesNotRun' && wording.runDays(runDays),
    opensAt && count !== null && t('seats_going_on_sale', { count }),
    waitlist && waitlist !== 'GNWL' && t('seats_slow_list', { list: waitlist }),
  ].filter(Boolean);

  return (
    <>
      <Column gap="xs" style={[styles.status, { backgroundColor: usePalette().status[tone].fill }]}>
        <Text
          maxFontSizeMultiplier={STATUS_MAX_SCALE}
          variant={opensAt ? 'heading' : 'title'}
          tone={tone === 'neutral' ? 'text' : tone}
        >
          {statusText(wording, cell)}
        </Text>
        {sentences.map((sentence, index) => (
          <Text key={index} variant="label" weight="regular">
            {sentence}
          </Text>
        ))}
      </Column>
      {chance !== null && (
        <Column gap="xs">
          <Row wrap justify="space-between">
            <Text variant="label">
              {t(cell.status === 'RAC' ? 'seats_chance_rac' : 'seats_chance_wl')}
            </Text>
            <ChanceBadge probability={chance} />
          </Row>
          <Text variant="caption" tone="quiet">
            {t('seats_chance_note')}
          </Text>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { padding: space.lg, borderRadius: radius.lg } });
