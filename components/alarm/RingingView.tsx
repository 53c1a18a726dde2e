import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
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
import { usesLocation, type Alarm } from '@/src/domain/alarm/alarm';
import { SNOOZE_MS, snoozeLengthMs } from '@/src/domain/alarm/clock';
import { ringAt } from '@/src/domain/alarm/plan';
import { alarmProgress } from '@/src/domain/alarm/progress';
import { SECOND_MS } from '@/src/domain/time';
import type { Wording } from '@/src/wording/wording';
import { RingingBell } from './RingingBell';
import { RingingButtons } from './RingingButtons';
import { RingingHeadline } from './RingingHeadline';
import { SoundLockNotice } from './SoundLockNotice';

/** With this limit the longest reason fits above the buttons of a small phone. */
const REASON_MAX_SCALE = 1.4;

/** Null unless a fresh fix vouches for them. */
function arrivalFacts(alarm: Alarm, nowMs: number, { t, km, duration }: Wording) {
  const way = alarmProgress(alarm, nowMs);
  if (way?.source !== 'phone' || way.minutesLeft === null) return null;
  const platform = alarm.watch.report?.platform;
  const left = t('ring_facts', { distance: km(way.leftKm), duration: duration(way.minutesLeft) });
  return platform ? `${left}\n${t('ring_platform', { platform })}` : left;
}

export function RingingView({ alarm }: { alarm: Alarm }) {
  const wording = useWording();
  const { t, time, language } = wording;
  const nowMs = useNow(SECOND_MS);
  const insets = useSafeAreaInsets();

  const ring = ringAt(alarm, nowMs);
  const isSure = ring.reason === 'near';
  const { title, body } = ringText(alarm, ring, wording);
  const facts = isSure ? arrivalFacts(alarm, nowMs, wording) : null;
  const hint = (text: string) => (
    <Text variant="caption" tone="quiet" align="center" maxFontSizeMultiplier={REASON_MAX_SCALE}>
      {text}
    </Text>
  );

  return (
    <PaletteContext value={heroPalette}>
      <StatusBar style="light" />
      <LinearGradient
        testID="ringing"
        colors={[HERO_GRADIENT[0], heroPalette.page]}
        style={[styles.night, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Column fill gap="md" style={styles.column}>
          <ScrollView tabIndex={0} style={styles.unframed} contentContainerStyle={styles.message}>
            <RingingBell
              clock={time(nowMs)}
              color={isSure ? heroPalette.accent : heroPalette.status.warning.ink}
            />
            <Column gap="md" role="alert" aria-live="assertive">
              <RingingHeadline title={title} station={destinationName(alarm, language)} />
              <Text
                tone="quiet"
                weight={facts ? 'semibold' : 'regular'}
                align="center"
                maxFontSizeMultiplier={REASON_MAX_SCALE}
              >
                {facts ?? body}
              </Text>
            </Column>
            <Column gap="sm" style={styles.footnotes}>
              <SoundLockNotice />
              {alarm.isSample && <SampleNotice />}
              {ring.reason === 'time' &&
                ring.buttons[0] === 'dismiss' &&
                usesLocation(alarm) &&
                hint(t('ring_successor_hint'))}
              {snoozeLengthMs(alarm, nowMs) < SNOOZE_MS && hint(t('ring_snooze_shorter'))}
            </Column>
          </ScrollView>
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
  message: { flexGrow: 1 },
  footnotes: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.md },
});
