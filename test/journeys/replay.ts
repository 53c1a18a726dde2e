import { SECOND_MS } from '@/src/domain/time';
import type { Platform } from '../phone/options';
import { TravellersPhone } from '../phone/traveller';
import { endsAtS, type Journey } from './journey';
import { journeyWorld, momentMs, runDate } from './journeyWorld';

/** From the first sound to the tap. */
const REACTION_MS = 5 * SECOND_MS;

export interface Replay {
  id: Journey['id'];
  /** Seconds after the start. */
  rings: number[];
  fixes: number;
}

/** Runs the shipped alarm through one journey on the fake phone. */
export async function replayJourney(
  journey: Journey,
  platform: Platform = 'android',
): Promise<Replay> {
  const { id, alarm, stops } = journey;
  const startsAtMs = momentMs(journey, 0);
  const world = journeyWorld(journey);
  const phone = new TravellersPhone({ platform, startsAtMs, world, seed: String(id) });
  const isOnRoute = stops.slice(1).some(({ code }) => code === alarm.destCode);
  const train = isOnRoute && { trainNumber: alarm.trainNumber, startDate: runDate(journey) };
  const { outcome } = await phone.arm({ stationCode: alarm.destCode, ...train }, alarm.triggerKm);
  if (outcome !== 'armed') throw new Error(`journey ${id}: the alarm was not armed (${outcome})`);

  const rings: number[] = [];

  /** Resolves to whether the traveller is still asleep. */
  async function sleepUntil(atS: number) {
    while (await phone.sleep(momentMs(journey, atS) - phone.nowMs)) {
      rings.push(Math.round((phone.nowMs - startsAtMs) / SECOND_MS));
      await phone.wait(REACTION_MS);
      const offersMore = phone.alert?.buttons.some((button) => button.id === 'keepWatching');
      if (phone.alert && !offersMore) return false;
      if (offersMore) await phone.tap('keepWatching');
    }
    return true;
  }

  const endS = endsAtS(journey);
  const steps = [
    ...journey.reboots.map((atS) => ({ atS, happen: () => phone.reboot(0) })),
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
  if (phone.alert) await phone.tap('dismiss');
  return { id, rings, fixes: phone.receiver.fixCount };
}

export async function replayAll(journeys: Journey[], onReplay?: (replay: Replay) => void) {
  const results: [Journey, Replay][] = [];
  for (const journey of journeys) {
    const replay = await replayJourney(journey);
    onReplay?.(replay);
    results.push([journey, replay]);
  }
  return results;
}
