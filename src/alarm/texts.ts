import type { Message, RingAlert, Tone } from '@/src/device/alarm/types';
import type { Notice } from '@/src/device/pushGateway';
import { offersKeepWatching, type Alarm, type RingReason } from '@/src/domain/alarm/alarm';
import { RING_BUTTONS, type AlarmNotice, type RingButton } from '@/src/domain/alarm/decide';
import { kmToStation } from '@/src/domain/alarm/reach';
import { settingsStore } from '@/src/stores/settings';
import { wordingStore } from '@/src/stores/wording';
import type { Wording } from '@/src/wording/wording';

/** `roughlyNear` becomes `roughly_near`. */
type SnakeCase<Name extends string> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `_${Lowercase<First>}`}${SnakeCase<Rest>}`
  : Name;

const keyOf = <Name extends string>(name: Name) =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`) as SnakeCase<Name>;

const currentWording = wordingStore.getState;

export function currentTone(): Tone {
  const { sound, vibrate } = settingsStore.getState();
  return { sound, vibrate };
}

export const destinationName = (alarm: Pick<Alarm, 'destNames' | 'destCode'>, language: string) =>
  alarm.destNames[language] ?? alarm.destCode;

type StatusTopic = 'watching' | 'leaving' | 'blocked';

function textAbout(
  alarm: Alarm,
  topic: RingReason | AlarmNotice | StatusTopic,
  { t, language, km } = currentWording(),
) {
  const values = { station: destinationName(alarm, language), distance: km(alarm.triggerKm) };
  return {
    title: t(`ring_${keyOf(topic)}_title`, values),
    body: t(`ring_${keyOf(topic)}_body`, values),
  };
}

function timeRingBody(alarm: Alarm, { t, time, km }: Wording) {
  const { lastFix } = alarm.watch;
  if (!lastFix) return t('ring_time_body');
  return alarm.firedAt && lastFix.atMs >= Date.parse(alarm.firedAt)
    ? t('ring_time_found_body', { distance: km(kmToStation(alarm, lastFix)) })
    : t('ring_time_since_body', { time: time(lastFix.atMs) });
}

/** Why it is ringing: the same words on the notification and on the Ringing screen. */
export function ringText(alarm: Alarm, reason: RingReason, wording: Wording) {
  const text = textAbout(alarm, reason, wording);
  return reason === 'time' ? { ...text, body: timeRingBody(alarm, wording) } : text;
}

function alertWith(buttons: readonly RingButton[]) {
  const { t } = currentWording();
  const tone = currentTone();
  return {
    tone,
    channelName: t(tone.vibrate ? 'ring_channel_vibrating' : 'ring_channel_still', {
      sound: t(`ring_sound_${tone.sound}`),
    }),
    buttons: buttons.map((id) => ({ id, label: t(`ring_${keyOf(id)}`) })),
  };
}

export const ringAlert = (alarm: Alarm, reason: RingReason): RingAlert => ({
  ...ringText(alarm, reason, currentWording()),
  ...alertWith(offersKeepWatching(reason) ? RING_BUTTONS : ['dismiss', 'snooze']),
  journeyId: alarm.journeyId,
});

export function testAlert(): RingAlert {
  const { t } = currentWording();
  const text = { title: t('ring_test_title'), body: t('ring_test_body') };
  return { ...text, ...alertWith(['dismiss']), journeyId: null };
}

export const statusMessage = (alarm: Alarm, topic: StatusTopic): Message => ({
  ...textAbout(alarm, topic),
  channelName: currentWording().t('ring_channel_status'),
});

export const noticeText = (alarm: Alarm, id: AlarmNotice): Notice => ({
  id,
  ...textAbout(alarm, id),
});
