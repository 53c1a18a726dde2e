import { ScrollView, StyleSheet, View } from 'react-native';
import { useRef } from 'react';
import { BookingReminderButton } from '@/components/shared/BookingReminderButton';
import { TONE_BY_KIND } from '@/components/shared/ticketTone';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { usualChartMs } from '@/src/domain/pnr/chart';
import { berthSeekers } from '@/src/domain/pnr/party';
import { queueBars } from '@/src/domain/pnr/queueHistory';
import { tatkalFallback } from '@/src/domain/trip/reminders';
import type { Standing } from '@/src/domain/trip/standing';
import { shortStatus } from '@/src/wording/ticketWording';
import { dateAndTime } from '@/src/wording/tripWording';

const BAR = { width: 28, leastHeight: 6, mostHeight: 64 };

/** What can still happen to the ticket: its place day by day, the chart, and Tatkal. */
export function QueueCard({ standing, nowMs }: { standing: Standing; nowMs: number }) {
  const wording = useWording();
  const { t } = wording;
  const { ticket, leg, queueHistory } = standing.trip;
  if (!ticket || !standing.isAhead || ticket.chartPrepared) return null;
  const bars = queueBars(queueHistory, ticket);
  const chartMs = leg && usualChartMs(leg.departsAtMs);
  const tatkal = tatkalFallback(standing);
  if (bars.length === 0 && chartMs === null) return null;

  return (
    <Card testID="queue">
      {bars.length > 0 && (
        <>
          <Text variant="label">
            {t(berthSeekers(ticket).length > 1 ? 'trip_queue_worst' : 'trip_queue')}
          </Text>
          <Bars bars={bars} />
        </>
      )}
      {chartMs !== null && (
        <Text variant="label" weight="regular">
          {chartMs > nowMs
            ? t('trip_chart_usual', { when: dateAndTime(wording, chartMs) })
            : t('trip_chart_overdue')}
        </Text>
      )}
      {tatkal && <BookingReminderButton {...tatkal} />}
    </Card>
  );
}

function Bars({ bars }: { bars: ReturnType<typeof queueBars> }) {
  const { t, dayMonth } = useWording();
  const palette = usePalette();
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      contentContainerStyle={styles.bars}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {bars.map(({ date, height, ...place }, at) => {
        const tone = TONE_BY_KIND[place.kind];
        const { ink, fill } = palette.status[tone];
        const look = {
          height: BAR.leastHeight + height * (BAR.mostHeight - BAR.leastHeight),
          backgroundColor: at === bars.length - 1 ? ink : fill,
          borderColor: ink,
        };
        return (
          <Column
            key={date}
            accessible
            testID="queue-day"
            gap="xs"
            align="center"
            style={styles.day}
          >
            <Text variant="caption" weight="semibold" tone={tone}>
              {shortStatus(t, place)}
            </Text>
            <View style={[styles.bar, look]} />
            <Text variant="caption" tone="quiet">
              {date ? dayMonth(date) : t('trip_queue_booked')}
            </Text>
          </Column>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', gap: space.sm },
  day: { minWidth: 48 },
  bar: { width: BAR.width, borderWidth: 1, borderRadius: radius.sm },
});
