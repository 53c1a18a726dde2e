import {
  DISRUPTION_KINDS,
  type DisruptedRun,
  type DisruptionKind,
} from '@/src/domain/records/disruptions';
import { istInstant } from '@/src/domain/time';
import type { WireException } from './liveReply';
import {
  datedTimeIn,
  kindIn,
  minutesLateIn,
  newOriginIn,
  newTerminusIn,
  splitNotices,
  stretchIn,
} from './notices';

export type Disruption = Omit<DisruptedRun, 'trainNumber' | 'startDate'>;

const firstKnown = <T>(values: (T | null | undefined)[]) =>
  values.find((value) => value !== null && value !== undefined) ?? null;

const stretchOf = (ends: WireException['partiallyCancelled']) =>
  ends?.from && ends.to ? { fromCode: ends.from.code, toCode: ends.to.code } : null;

/** The type decides, unless it covers several notices or the words withdraw or narrow it. */
function kindOf(notice: string, exception: WireException, isOnlyNotice: boolean) {
  const typed = exception.partiallyCancelled ? 'partlyCancelled' : kindIn(exception.type);
  const worded = kindIn(notice);
  if (worded === null || worded === 'partlyCancelled') return worded;
  return isOnlyNotice ? (typed ?? worded) : (worded ?? typed);
}

function itemsOf(exception: WireException) {
  const notices = splitNotices(exception.message);
  return (notices.length > 0 ? notices : ['']).map((notice) => ({
    ...exception,
    notice,
    kind: kindOf(notice, exception, notices.length <= 1),
  }));
}

/** Reads a run's exceptions. Their fields are mostly undocumented, so the notices fill the gaps. */
export function readExceptions(exceptions: WireException[], startDate: string): Disruption {
  const items = exceptions.flatMap(itemsOf);
  const ofKind = (wanted: DisruptionKind) => items.filter(({ kind }) => kind === wanted);
  const [partial, diverted, rescheduled] = [
    ofKind('partlyCancelled'),
    ofKind('diverted'),
    ofKind('rescheduled'),
  ];
  const departureMs = firstKnown(
    rescheduled.flatMap(({ notice, rescheduled: fields }) =>
      // Despite their names, `originalTime` holds the new time and `newTime` its date.
      [`${fields?.originalTime} ${fields?.newTime}`, notice].map((text) =>
        datedTimeIn(text, startDate),
      ),
    ),
  );

  return {
    kinds: DISRUPTION_KINDS.filter((kind) => ofKind(kind).length > 0),
    newOriginCode: firstKnown(partial.map(({ notice }) => newOriginIn(notice))),
    newTerminusCode: firstKnown(partial.map(({ notice }) => newTerminusIn(notice))),
    cancelledStretches: partial.flatMap(
      (item) => stretchIn(item.notice) ?? stretchOf(item.partiallyCancelled) ?? [],
    ),
    diversions: diverted.flatMap(
      (item) => stretchIn(item.notice) ?? stretchOf(item.diverted) ?? [],
    ),
    skippedCodes: exceptions.flatMap(
      (exception) => exception.diverted?.skippedStations.map(({ code }) => code) ?? [],
    ),
    rescheduledTo: departureMs === null ? null : istInstant(departureMs),
    rescheduledByMin: firstKnown(
      rescheduled.map((item) => item.rescheduled?.delayMinutes ?? minutesLateIn(item.notice)),
    ),
    notices: [...new Set(items.map(({ notice }) => notice).filter(Boolean))],
  };
}
