import { createStore } from 'zustand/vanilla';
import { cancelsOffset } from '@/src/domain/clockOffset';
import { collection } from './storage';

/** How far the true time is ahead of the phone's clock. Zero unless the proxy has shown otherwise. */
export const clockStore = createStore(() => ({ offsetMs: 0 }));

/** From a time that the system gave, such as a fix's. */
export const fromPhoneMs = (phoneMs: number) => phoneMs + clockStore.getState().offsetMs;

/** For the system's triggers, which fire by the phone's own clock. */
export const toPhoneMs = (trueMs: number) => trueMs - clockStore.getState().offsetMs;

/** For measuring the offset. */
export const phoneNowMs = () => Date.now();

/** The app's "now". */
export const trueNowMs = () => fromPhoneMs(phoneNowMs());

// Read before the first screen, so it is parsed without loading zod.
const stored = collection('clock', { parse: (value: unknown) => Number(value) || 0 });
const RECORD_ID = 'offsetMs';

/** Moves only when the phone's clock is set, or the phone sleeps. */
const steadyOriginMs = () => phoneNowMs() - performance.now();
let lastOriginMs = 0;

function applyOffset(offsetMs: number) {
  if (offsetMs === clockStore.getState().offsetMs) return;
  lastOriginMs = steadyOriginMs();
  clockStore.setState({ offsetMs });
}

export async function loadClockOffset() {
  applyOffset((await stored.read(RECORD_ID)) ?? 0);
}

/** It is stored because the alarm needs it after a restart with no signal. */
export function setClockOffset(offsetMs: number) {
  applyOffset(offsetMs);
  return offsetMs === 0 ? stored.remove(RECORD_ID) : stored.write(RECORD_ID, offsetMs);
}

/** With no signal, nothing else would end a correction that the phone no longer needs. */
export function dropOffsetIfClockWasSet() {
  const { offsetMs } = clockStore.getState();
  if (offsetMs === 0) return;
  const stepMs = steadyOriginMs() - lastOriginMs;
  lastOriginMs += stepMs;
  if (cancelsOffset(stepMs, offsetMs)) setClockOffset(0).catch(console.warn);
}
