import type { Message, RingAlert, Tone } from '@/src/device/alarm/types';
import type { Notice } from '@/src/device/pushGateway';
import type { Alarm } from '@/src/domain/alarm/alarm';
import type { AlarmNotice, RingButton } from '@/src/domain/alarm/decide';
import type { Ring } from '@/src/domain/alarm/plan';
import { settingsStore } from '@/src/stores/settings';
import { wordingStore } from '@/src/stores/wording';
import type { Wording } from '@/src/wording/wording';
import { ringSentences } from './ringSentences';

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
  topic: AlarmNotice | StatusTopic,
  { t, language, km } = currentWording(),
) {
  const values = { station: destinationName(alarm, language), distance: km(alarm.triggerKm) };
  return {
    title: t(`ring_${keyOf(topic)}_title`, values),
    body: t(`ring_${keyOf(topic)}_body`, values),
  };
}

function titleTopic({ isMeeting, run, watch }: Alarm, { reason, buttons }: Ring) {
  if (buttons[0] === 'keepWatching' && reason !== 'passingBy') return 'still_far';
  if (reason !== 'time') return keyOf(reason);
  if (isMeeting) return 'meeting_time';
  // Before "Keep watching", only a fix or the provider's times can say that the stop is near.
  const isTimed = watch.lastFix || watch.quietUntilMs || (run?.dueAtMs && !run.isBundled);
  return isTimed ? 'get_ready' : 'time';
}

/** Why it is ringing: the same words on the notification and on the Ringing screen. */
export const ringText = (alarm: Alarm, ring: Ring, wording: Wording) => ({
  title: wording.t(`ring_${titleTopic(alarm, ring)}_title`, {
    station: destinationName(alarm, wording.language),
  }),
  body: ringSentences(alarm, ring, wording).join(' '),
});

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

export const ringAlert = (alarm: Alarm, ring: Ring): RingAlert => ({
  ...ringText(alarm, ring, currentWording()),
  ...alertWith(ring.buttons),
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
