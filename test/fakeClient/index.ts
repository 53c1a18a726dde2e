import { setRailClient, type RailClient, type RailRequest } from '@/src/api/client';
import { SERVICE_URL } from '@/src/api/service';
import { refreshService } from '@/src/api/world';
import { istInstant } from '@/src/domain/time';
import { settingsStore } from '@/src/stores/settings';
import * as records from './records';

interface Behaviour {
  delayMs?: number;
  /** Answers every request with this HTTP status. */
  failWith?: number;
}

function recordFor({ url, params: { date = '' } = {}, data }: RailRequest): object | undefined {
  const { train } = records;
  const trainUrl = `/v1/trains/${train.number}`;
  const isKnownPnr = JSON.stringify(data) === JSON.stringify({ pnr: records.WAITLISTED_PNR });
  const routes: Record<string, () => object | undefined> = {
    [`${trainUrl}/live`]: () => records.live(date),
    [`${trainUrl}/schedule`]: () => records.schedule,
    [`${trainUrl}/availability`]: () => records.seatGrid(date),
    [`${trainUrl}/fare`]: () => records.fare(date),
    '/v1/trains': () => ({ trains: [train] }),
    '/v1/stations/NDLS/board': records.board,
    '/v1/pnr': () => (isKnownPnr ? records.waitlistedTicket() : undefined),
    '/v1/directory': () => ({ stations: {}, trains: { [train.number]: train.name } }),
    [SERVICE_URL]: () => ({ mode: 'sample', timetable: null }),
    '/v1/examples': () => ({ examples: [] }),
  };
  return routes[url]?.();
}

/** Stands in for the axios client, with fixed records and no network. */
export function createFakeClient({ delayMs = 0, failWith }: Behaviour = {}): RailClient {
  return {
    async request(request) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      const record = failWith && request.url !== SERVICE_URL ? undefined : recordFor(request);
      return record
        ? { status: 200, data: { ...record, fetchedAt: istInstant(Date.now()), sample: true } }
        : {
            status: failWith ?? 404,
            data: { error: { code: 'FAKE_CLIENT', message: 'Refused.' } },
          };
    },
  };
}

const BEHAVIOURS = {
  fake: {},
  slow: { delayMs: 5_000 },
  failing: { failWith: 503 },
  missing: { failWith: 404 },
};

export const clientChosenInSettings = (real: RailClient): RailClient => ({
  request(request) {
    const { client } = settingsStore.getState();
    return (client === 'real' ? real : createFakeClient(BEHAVIOURS[client])).request(request);
  },
});

/** The fake's records are samples, so choosing it opens the sample world. */
export function letSettingsChooseClient(real: RailClient) {
  setRailClient(clientChosenInSettings(real));
  settingsStore.subscribe((now, before) => {
    if (now.client !== before.client) refreshService().catch(() => false);
  });
}
