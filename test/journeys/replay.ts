import { addDays, SECOND_MS } from '@/src/domain/time';
import type { PhoneOptions } from '../phone/options';
import { TravellersPhone } from '../phone/traveller';
import { endsAtS, momentMs, runDate, type Journey } from './journey';
import { journeyWorld } from './journeyWorld';

/** From the first sound to the tap. */
const REACTION_MS = 5 * SECOND_MS;

export interface Replay {
  id: Journey['id'];
  /** Seconds after the start. */
  rings: number[];
  /** The rings whose main button got the traveller up. */
  ups: number[];
  fixes: number;
}

export type ReplayOptions = Partial<Pick<PhoneOptions, 'platform' | 'clockErrorMs'>>;

async function arm(phone: TravellersPhone, journey: Journey) {
  const { id, alarm, stops, runOffsetDays } = journey;
  const isOnRoute = stops.slice(1).some(({ code }) => code === alarm.destCode);
  const startDate = addDays(runDate(journey), runOffsetDays ?? 0);
  const train = isOnRoute && { trainNumber: alarm.trainNumber, startDate };
  const { outcome } = await phone.arm({ stationCode: alarm.destCode, ...train }, alarm.triggerKm);
  if (outcome !== 'armed') throw new Error(`journey ${id}: the alarm was not armed (${outcome})`);
}

/** Takes the ring's main button, after unlocking if it asks for that. Resolves to the button. */
async function answer(phone: TravellersPhone): Promise<string | undefined> {
  await phone.wait(REACTION_MS);
  const main = phone.alert?.buttons[0]?.id;
  if (main) await phone.tap(main);
  return main === 'unlock' ? answer(phone) : main;
}

async function ride(phone: TravellersPhone, journey: Journey): Promise<Replay> {
  const [rings, ups]: [number[], number[]] = [[], []];

  /** Resolves to whether an alarm is left. */
  async function sleepUntil(atS: number) {
    const isEventful = () => phone.isRinging || (ups.length > 0 && phone.isAtRest);
    const leftMs = () => momentMs(journey, atS) - phone.nowMs;
    while (leftMs() > 0 && (await phone.wait(leftMs(), isEventful))) {
      if (!phone.isRinging) return false;
      const ringS = Math.round((phone.nowMs - momentMs(journey, 0)) / SECOND_MS);
      rings.push(ringS);
      if ((await answer(phone)) === 'dismiss') ups.push(ringS);
    }
    return true;
  }

  const endS = endsAtS(journey);
  const restart = (staysLocked: boolean) => (atS: number) => ({
    atS,
    happen: () => phone.reboot(0, { staysLocked }),
  });
  const steps = [
    ...journey.reboots.map(restart(false)),
    ...journey.lockedReboots.map(restart(true)),
    ...journey.strayFixes.map(([atS, lat, lng, accuracyM]) => ({
      atS,
      happen: () => phone.report({ lat, lng, accuracyM }),
    })),
    { atS: endS, happen: async () => {} },
  ];
  for (const { atS, happen } of steps.sort((a, b) => a.atS - b.atS)) {
    if (atS > endS || !(await sleepUntil(atS))) break;
    await happen();
  }
  return { id: journey.id, rings, ups, fixes: phone.receiver.fixCount };
}

/** Runs the shipped alarm through one journey on the fake phone, and its reports through the proxy. */
export async function replayJourney(journey: Journey, options?: ReplayOptions): Promise<Replay> {
  const world = await journeyWorld(journey);
  try {
    const phone = new TravellersPhone({
      platform: 'android',
      startsAtMs: momentMs(journey, 0),
      fixErrorM: journey.fixErrorM ?? undefined,
      seed: String(journey.id),
      world,
      ...options,
    });
    await arm(phone, journey);
    return await ride(phone, journey);
  } finally {
    await world.close();
  }
}

export async function replayAll(
  journeys: Journey[],
  { onReplay, ...options }: ReplayOptions & { onReplay?(replay: Replay): void } = {},
) {
  const results: [Journey, Replay][] = [];
  for (const journey of journeys) {
    const replay = await replayJourney(journey, options);
    onReplay?.(replay);
    results.push([journey, replay]);
  }
  return results;
}
