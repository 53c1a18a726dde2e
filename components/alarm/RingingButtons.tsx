import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { useWording } from '@/hooks/useWording';
import { dismissAlarm, keepWatching, snoozeAlarm } from '@/src/alarm/actions';
import type { RingButton } from '@/src/domain/alarm/decide';

const BUTTONS = {
  keepWatching: { text: 'ring_keep_watching', onPress: keepWatching },
  dismiss: { text: 'ring_dismiss', onPress: dismissAlarm },
  snooze: { text: 'ring_snooze', onPress: snoozeAlarm },
} as const;

/** The first is the main one, and goes where a sleepy thumb finds it. */
export function RingingButtons({
  buttons: [main = 'dismiss', ...rest],
}: {
  buttons: RingButton[];
}) {
  const { t } = useWording();
  const lesser = ['snooze' as const, ...rest.filter((id) => id !== 'snooze')];
  const propsOf = (id: RingButton) =>
    ({ size: 'large', label: t(BUTTONS[id].text), onPress: BUTTONS[id].onPress }) as const;

  return (
    <Column gap="md">
      <Row wrap gap="md" align="stretch">
        {lesser.map((id) => (
          <Button key={id} {...propsOf(id)} fill variant="secondary" style={styles.lesser} />
        ))}
      </Row>
      <Button
        key={main}
        {...propsOf(main)}
        testID="ringing-main"
        variant="accent"
        style={styles.main}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ lesser: { minHeight: 64 }, main: { minHeight: 76 } });
