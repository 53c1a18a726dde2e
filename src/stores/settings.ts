import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LANGUAGES } from '@/constants/i18n';
import { collection } from '@/src/device/storage';

export const ALARM_SOUNDS = ['whistle', 'bell', 'chime'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];

export const CLIENT_CHOICES = ['real', 'fake', 'slow', 'failing', 'missing'] as const;

// Each field falls back by itself, so one bad value keeps the other choices.
const settingsSchema = z.object({
  language: z.enum(LANGUAGES).catch('en'),
  sound: z.enum(ALARM_SOUNDS).catch('whistle'),
  vibrate: z.boolean().catch(true),
  clock24: z.boolean().catch(true),
  /** Has an effect in development builds only. */
  client: z.enum(CLIENT_CHOICES).catch('real'),
});
export type Settings = z.infer<typeof settingsSchema>;

const stored = collection('settings', settingsSchema);
const RECORD_ID = 'current';

export const settingsStore = createStore<Settings>(() => settingsSchema.parse({}));

export async function loadSettings() {
  settingsStore.setState((await stored.read(RECORD_ID)) ?? settingsStore.getInitialState());
}

export function changeSettings(change: Partial<Settings>) {
  settingsStore.setState(change);
  return stored.write(RECORD_ID, settingsStore.getState());
}
