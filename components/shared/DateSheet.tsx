import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/radius';
import { space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { addDays, istDate } from '@/src/domain/time';
import { MAX_DAYS_AHEAD } from '@/src/domain/travelDate';

/** Seven columns must fit the narrowest phone. */
const MAX_TEXT_SCALE = 1.3;

interface Props {
  visible: boolean;
  value: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

/** Picks a travel date, from today in India to 120 days ahead. */
export function DateSheet({ visible, value, onChange, onClose }: Props) {
  return (
    <Sheet visible={visible} title={useWording().t('date_choose')} onClose={onClose}>
      <Months
        value={value}
        onChange={(date) => {
          onChange(date);
          onClose();
        }}
      />
    </Sheet>
  );
}

const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;
const NoHeader = () => null;

export function Months({ value, onChange }: Pick<Props, 'value' | 'onChange'>) {
  const { t, weekdays } = useWording();
  const today = istDate(useNow());
  const lastDay = addDays(today, MAX_DAYS_AHEAD);
  const [month, setMonth] = useState(
    firstOfMonth(value >= today && value <= lastDay ? value : today),
  );
  const nextMonth = firstOfMonth(addDays(month, 31));

  return (
    <>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t('month_previous')}
          disabled={month <= today}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text weight="semibold" align="center" aria-live="polite">
          {`${t('months_long').split(' ')[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('month_next')}
          disabled={nextMonth > lastDay}
          onPress={() => setMonth(nextMonth)}
        />
      </Row>
      <Row aria-hidden style={[styles.grid, styles.weekdays]}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            tone="quiet"
            align="center"
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      <Calendar
        initialDate={month}
        minDate={today}
        maxDate={lastDay}
        firstDay={1}
        hideExtraDays
        markedDates={{ [value]: { selected: true } }}
        onDayPress={({ dateString }) => onChange(dateString)}
        customHeader={NoHeader}
        dayComponent={Day}
        theme={{ calendarBackground: 'transparent', weekVerticalMargin: 2 }}
        style={[styles.grid, styles.days]}
      />
    </>
  );
}

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: { selected?: boolean };
  onPress?: (date?: DateData) => void;
}

/** The library's own day is 32 px, speaks only English and marks today in the phone's zone. */
function Day({ date, state, marking, onPress }: DayProps) {
  const palette = usePalette();
  const wording = useWording();
  if (!date) return null;
  return (
    <Tappable
      aria-label={wording.date(date.dateString)}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, marking?.selected && { backgroundColor: palette.text }]}
    >
      <Text
        variant="label"
        tone={marking?.selected ? 'inverse' : 'text'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {date.day}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -space.lg, paddingLeft: 2, paddingRight: 2 },
  weekdays: { columnGap: 0 },
  weekday: { flex: 1 },
  // Room for six weeks, so that the arrows stay put from month to month.
  days: { minHeight: 288 },
  day: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.lg },
});
