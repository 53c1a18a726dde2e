import uuid from 'react-native-uuid';
import { changesSince, knownFrom } from '@/src/domain/trip/changes';
import { REPORT_FRESH_MS } from '@/src/domain/trip/refresh';
import { rideId } from '@/src/domain/trip/ride';
import type { Trip } from '@/src/domain/trip/trip';
import type { Watch } from '@/src/domain/trip/watch';
import { dueQuestions, isWatching, type Question } from '@/src/domain/trip/watchPlan';
import { ticketQuery } from '@/src/queries/ticketQuery';
import { attachRoute, checkDisruptions, checkRun } from '@/src/queries/tripNews';
import { allTrips, changeTrip, findTrip, tripsOnRide } from '@/src/stores/trips';
import { changeNotice } from '@/src/wording/tripNotices';
import { gateway, mayAskUnprompted, currentStandings, wordingContext } from './context';

const changeWatch = (id: string, change: (watch: Watch) => Partial<Watch>) =>
  changeTrip(id, ({ watch }) => ({ watch: watch && { ...watch, ...change(watch) } }));

export async function startWatching(id: string) {
  const { standings, connections } = currentStandings();
  const standing = standings.find(({ trip }) => trip.id === id);
  if (!standing) return;
  const known = knownFrom(standing, connections);
  await changeTrip(id, ({ watch }) => ({
    watch: { id: uuid.v4(), checksSpent: 0, askedAtMs: {}, ...watch, isOn: true, known },
  }));
}

export const stopWatching = (id: string) => changeWatch(id, () => ({ isOn: false }));

async function checkTicket({ id }: Trip) {
  await ticketQuery(id).fetch();
  const trip = findTrip(id);
  if (trip?.leg === null) await Promise.allSettled([attachRoute(trip)]);
}

function ask({ topic, trip }: Question) {
  if (topic === 'ticket') return checkTicket(trip);
  return topic === 'list' ? checkDisruptions() : checkRun(trip, REPORT_FRESH_MS);
}

/** Counted whether or not it is answered: a request that timed out may still have cost a call. */
async function spendCheck(id: string, question: Question, nowMs: number) {
  await changeWatch(id, ({ checksSpent, askedAtMs }) => ({
    checksSpent: checksSpent + 1,
    askedAtMs: { ...askedAtMs, [question.topic]: nowMs },
  }));
  await Promise.allSettled([ask(question)]);
}

/** One trip at a time, as an answer can settle the next one's question: they may share a run. */
export async function makeDueChecks() {
  for (const { id } of allTrips().filter((trip) => trip.watch?.isOn && mayAskUnprompted(trip))) {
    const { standings, connections, nowMs } = currentStandings();
    const standing = standings.find(({ trip }) => trip.id === id);
    for (const question of standing ? dueQuestions(standing, connections, nowMs) : []) {
      await spendCheck(id, question, nowMs);
    }
  }
}

export function isAnyCheckToCome() {
  const { standings, connections } = currentStandings();
  return standings.some((standing) => isWatching(standing, connections));
}

const onShow = new Set<string>();

/** What the traveller is looking at needs no notice. Returns a function that ends the look. */
export function markOnShow(id: string) {
  onShow.add(id);
  return () => void onShow.delete(id);
}

/** Tells what is new of each watched trip, whichever check or screen found it. */
export async function tellChanges() {
  const { standings, connections } = currentStandings();
  for (const standing of standings) {
    const { id, ride, watch } = standing.trip;
    if (!watch?.isOn) continue;
    const { changes, known } = changesSince(watch.known, standing, connections);
    // A ride's link cannot tell two tickets on it apart.
    const isRideShared = tripsOnRide(rideId(ride)).length > 1;
    for (const change of onShow.has(id) ? [] : changes) {
      const notice = changeNotice(change, standing, wordingContext());
      await gateway().send(
        isRideShared && change.topic === 'party' ? { ...notice, link: '/' } : notice,
      );
    }
    await changeWatch(id, () => ({ known }));
  }
}
