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
import { offersKeepWatching, type Alarm } from '@/src/domain/alarm/alarm';
import { snoozeLengthMs } from '@/src/domain/alarm/clock';
import { lastStretch } from '@/src/domain/alarm/wayLeft';
import { clamp } from '@/src/domain/clamp';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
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

  const reason = alarm.ringReason ?? 'time';
  const isInDoubt = offersKeepWatching(reason);
  const { title, body } = ringText(alarm, reason, wording);
  const left = lastStretch(alarm, nowMs);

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
              <Text tone="quiet" weight={left ? 'semibold' : 'regular'} align="center">
                {left
                  ? t('alarm_ringing_facts', {
                      distance: km(left.km),
                      duration: duration(left.minutes),
                    })
                  : body}
              </Text>
            </Column>
          </ScrollView>
          <RingingButtons
            isInDoubt={isInDoubt}
            isSnoozeShort={snoozeLengthMs(alarm, nowMs) < 2 * MINUTE_MS}
          />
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
