import { BookingReminderButton } from '@/components/shared/BookingReminderButton';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import type { Availability, SeatGrid } from '@/src/domain/records/seats';
import { nextSale } from '@/src/domain/seats/bookingWindow';
import { openingText } from './seatWording';

interface Props {
  cell: Availability;
  grid: SeatGrid;
  nowMs: number;
}

/** Offers a reminder of when a cell goes on sale, or of Tatkal where it has no seat. */
export function OpeningReminder({ cell, grid, nowMs }: Props) {
  const wording = useWording();
  const sale = nextSale(cell, grid, nowMs);
  if (!sale) return null;
  const { trainNumber, date, classCode } = cell;
  const { fromCode, toCode } = grid.train;
  return (
    <Column gap="sm">
      {cell.opensAt === null && (
        <Text variant="label" weight="regular">
          {openingText(wording, sale)}
        </Text>
      )}
      <BookingReminderButton
        booking={{ trainNumber, fromCode, toCode, date, classCode, quota: sale.quota }}
        opensAtMs={Date.parse(sale.opensAt)}
      />
    </Column>
  );
}
