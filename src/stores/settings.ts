import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LANGUAGES } from '@/constants/i18n';
import { collection } from '@/src/device/storage';

export const ALARM_SOUNDS = ['whistle', 'bell', 'chime'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const CLIENT_CHOICES = ['real', 'fake', 'slow', 'failing', 'missing'] as const;

const DEFAULTS = {
  language: 'en',
  sound: 'whistle',
  vibrate: true,
  clock24: true,
  triggerKm: null,
  client: 'real',
} as const;

// Each field falls back by itself, so one bad value keeps the other choices. The schema is built
// on use, which spares a start without stored settings from loading zod.
const parse = (record: unknown) =>
  z
    .object({
      language: z.enum(LANGUAGES).catch(DEFAULTS.language),
      sound: z.enum(ALARM_SOUNDS).catch(DEFAULTS.sound),
      vibrate: z.boolean().catch(DEFAULTS.vibrate),
      clock24: z.boolean().catch(DEFAULTS.clock24),
      /** The distance of the alarm that was saved last. */
      triggerKm: z.number().nullable().catch(DEFAULTS.triggerKm),
      /** Has an effect in development builds only. */
      client: z.enum(CLIENT_CHOICES).catch(DEFAULTS.client),
    })
    .parse(record);
export type Settings = ReturnType<typeof parse>;

const stored = collection('settings', { parse });
const RECORD_ID = 'current';

export const settingsStore = createStore<Settings>(() => DEFAULTS);

export async function loadSettings() {
  settingsStore.setState((await stored.read(RECORD_ID)) ?? settingsStore.getInitialState());
}

export function changeSettings(change: Partial<Settings>) {
  settingsStore.setState(change);
  return stored.write(RECORD_ID, settingsStore.getState());
}
