import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';

/** "Daily", or the week's initials with a dash for each day without a run. */
export function RunDays({ days }: { days: readonly boolean[] }) {
  const { t, runDays } = useWording();
  if (!days.includes(true)) {
    return (
      <Text variant="caption" tone="quiet">
        {t('trains_run_days_unknown')}
      </Text>
    );
  }
  if (days.every(Boolean)) {
    return (
      <Text variant="caption" weight="semibold">
        {t('trains_daily')}
      </Text>
    );
  }
  const initials = t('trains_weekday_initials').split(' ');
  return (
    <Row accessible role="img" aria-label={runDays(days)} wrap style={styles.week}>
      {days.map((runs, weekday) => (
        <Text
          key={weekday}
          variant="caption"
          weight={runs ? 'semibold' : 'regular'}
          tone={runs ? 'text' : 'quiet'}
        >
          {runs ? initials[weekday] : '–'}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { flexShrink: 1, columnGap: 4, rowGap: 0 },
});
