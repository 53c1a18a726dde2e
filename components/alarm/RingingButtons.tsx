import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/hooks/useWording';
import { dismissAlarm, keepWatching, snoozeAlarm } from '@/src/alarm/actions';

interface Props {
  /** The ring may be early, so the button that a sleepy thumb finds must keep the alarm on. */
  isInDoubt: boolean;
  isSnoozeShort: boolean;
}

export function RingingButtons({ isInDoubt, isSnoozeShort }: Props) {
  const { t } = useWording();
  const dismiss = { label: t('ring_dismiss'), onPress: dismissAlarm };
  const main = isInDoubt ? { label: t('ring_keep_watching'), onPress: keepWatching } : dismiss;
  const lesser = { fill: true, size: 'large', variant: 'secondary', style: styles.lesser } as const;

  return (
    <Column gap="md">
      {isSnoozeShort && (
        <Text variant="caption" tone="quiet" align="center">
          {t('alarm_snooze_shorter')}
        </Text>
      )}
      <Row wrap gap="md" align="stretch">
        <Button {...lesser} label={t('ring_snooze')} onPress={snoozeAlarm} />
        {isInDoubt && <Button {...lesser} {...dismiss} />}
      </Row>
      <Button {...main} size="large" variant="accent" style={styles.main} />
    </Column>
  );
}

const styles = StyleSheet.create({ lesser: { minHeight: 64 }, main: { minHeight: 76 } });
