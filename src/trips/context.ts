import { isSampleWorld } from '@/src/api/service';
import { trueNowMs } from '@/src/device/clock';
import type { PushGateway } from '@/src/device/pushGateway';
import { connectionsAmong } from '@/src/domain/trip/connections';
import { standingsOf } from '@/src/domain/trip/standing';
import type { Trip } from '@/src/domain/trip/trip';
import { stationName } from '@/src/stores/stations';
import { allTrips } from '@/src/stores/trips';
import { wordingStore } from '@/src/stores/wording';
import type { WordingContext } from '@/src/wording/runWording';

let chosenGateway: PushGateway;

export function setGateway(pushGateway: PushGateway) {
  chosenGateway = pushGateway;
}

export const gateway = () => chosenGateway;

/** Nobody is there to see an error, and the next event tries again. */
export const logFailure = (error: unknown) => console.warn('Journeys:', error);

/** Every saved trip as it stands at this moment. */
export function currentStandings() {
  const nowMs = trueNowMs();
  const standings = standingsOf(allTrips(), nowMs);
  return { nowMs, standings, connections: connectionsAmong(standings) };
}

export function wordingContext(): WordingContext {
  const wording = wordingStore.getState();
  return {
    wording,
    stationName: (code, fallbackName) => stationName(code, wording.language, fallbackName),
    nowMs: trueNowMs(),
  };
}

/** At a real provider, a sample ticket's number could be a stranger's. */
export const mayAskUnprompted = ({ ticket }: Trip) => !ticket?.sample || isSampleWorld();
