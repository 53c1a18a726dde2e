import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SampleNotice } from '@/components/shared/SampleNotice';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { HERO_GRADIENT, heroPalette } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { PaletteContext } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { destinationName, ringText } from '@/src/alarm/texts';
import type { Alarm } from '@/src/domain/alarm/alarm';
import { SNOOZE_MS, snoozeLengthMs } from '@/src/domain/alarm/clock';
import { ringAt } from '@/src/domain/alarm/plan';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { clamp } from '@/src/domain/clamp';
import { SECOND_MS } from '@/src/domain/time';
import { RingingBell } from './RingingBell';
import { RingingButtons } from './RingingButtons';
import { RingingHeadline } from './RingingHeadline';
import { SoundLockNotice } from './SoundLockNotice';

/** The bell gets the height that the words and buttons leave. */
const WORDS_AND_BUTTONS_PX = 510;
const BELL_PX = { least: 72, most: 232 };

export function RingingView({ alarm }: { alarm: Alarm }) {
  const wording = useWording();
  const { t, km, duration, time, language } = wording;
  const nowMs = useNow(SECOND_MS);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  const ring = ringAt(alarm, nowMs);
  const isInDoubt = ring.reason !== 'near';
  const { title, body } = ringText(alarm, ring, wording);
  const way = isInDoubt ? null : alarmProgress(alarm, nowMs);
  const facts = way?.minutesLeft
    ? t('ring_facts', { distance: km(way.leftKm), duration: duration(way.minutesLeft) })
    : null;

  return (
    <PaletteContext value={heroPalette}>
      <StatusBar style="light" />
      <LinearGradient
        testID="ringing"
        colors={[HERO_GRADIENT[0], heroPalette.page]}
        style={[styles.night, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Column fill gap="md" style={styles.column}>
          <SoundLockNotice />
          {alarm.isSample && <SampleNotice />}
          <ScrollView tabIndex={0} style={styles.unframed} contentContainerStyle={styles.message}>
            <Text variant="display" align="center" tabular>
              {time(nowMs)}
            </Text>
            <RingingBell
              diameter={clamp(
                height / fontScale - WORDS_AND_BUTTONS_PX,
                BELL_PX.least,
                BELL_PX.most,
              )}
              color={isInDoubt ? heroPalette.status.warning.ink : heroPalette.accent}
            />
            <Column gap="md" role="alert" aria-live="assertive">
              <RingingHeadline title={title} station={destinationName(alarm, language)} />
              <Text tone="quiet" weight={facts ? 'semibold' : 'regular'} align="center">
                {facts ?? body}{' '}
              </Text>
            </Column>
          </ScrollView>
          {snoozeLengthMs(alarm, nowMs) < SNOOZE_MS && (
            <Text variant="caption" tone="quiet" align="center">
              {t('ring_snooze_shorter')}
            </Text>
          )}
          <RingingButtons buttons={ring.buttons} />
        </Column>
      </LinearGradient>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  night: { flex: 1, alignItems: 'center', backgroundColor: heroPalette.page },
  column: { width: '100%', maxWidth: size.column, padding: space.gutter },
  // The ring takes the focus by itself, which would frame the whole message.
  unframed: { outlineWidth: 0, outlineStyle: 'solid' },
  message: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.sm },
});
