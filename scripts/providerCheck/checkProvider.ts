import { z } from 'zod';
import { asProxyError, hasCode, mismatch } from '@/proxy/errors';
import { explain, withoutSecrets } from '@/proxy/monitoring/log';
import type { CallKind, QuotaLeft, RailProvider } from '@/proxy/providers/provider';
import { railRadar } from '@/proxy/providers/railradar';
import { railRadarCall } from '@/proxy/providers/railradar/call';
import { trainsBetweenSchema } from '@/src/domain/records/between';
import { boardSchema } from '@/src/domain/records/board';
import { disruptionsSchema } from '@/src/domain/records/disruptions';
import { liveStatusSchema } from '@/src/domain/records/live';
import { pnrRecordSchema } from '@/src/domain/records/pnr';
import { scheduleSchema } from '@/src/domain/records/schedule';
import { fareSchema } from '@/src/domain/records/seats';
import { runsOn } from '@/src/domain/runDays';
import { addDays } from '@/src/domain/time';
import { compareShape } from './compareShape';

interface CheckOptions {
  url: string;
  key: string;
  today: string;
  train: string;
  pnr?: string;
  print: (line: string) => void;
}

const someNames = z
  .record(z.string(), z.unknown())
  .refine((names) => Object.keys(names).length > 0, 'No usable names');
/** No day passes without one, so an empty list means that none could be read. */
const someDisruptions = disruptionsSchema.refine(({ runs }) => runs.length > 0, 'No usable runs');
const someDays = z.object({ days: z.array(z.unknown()).min(1) });

/** Makes each call once, and resolves to whether every reply was as the adapter expects. */
export async function checkProvider({ url, key, today, train, pnr, ...options }: CheckOptions) {
  const print = (line: string) => options.print(withoutSecrets(line, key));
  let quota: QuotaLeft = {};
  const call = railRadarCall({ url, key, onQuota: async (left) => void (quota = left) });
  let isAllWell = true;
  let isKeyRefused = false;

  async function check<T>(
    kind: CallKind,
    record: z.ZodType,
    ask: (provider: RailProvider) => Promise<T>,
  ) {
    if (isKeyRefused) return undefined;
    const faults: string[] = [];
    const remarks: string[] = [];
    const provider = railRadar(async (path, schema, params) => {
      const data = await call(path, z.unknown(), params);
      const { mistyped, absent, unread } = compareShape(schema, data);
      faults.push(...mistyped);
      if (absent.length > 0) remarks.push(`not sent: ${absent.join(' ')}`);
      if (unread.length > 0) remarks.push(`not read: ${unread.join(' ')}`);
      return schema.parse(data);
    });

    let answer: T | undefined;
    try {
      answer = await ask(provider);
      record.parse(answer);
    } catch (error) {
      isKeyRefused = hasCode(error, 'KEY_REFUSED');
      faults.push(
        explain(error instanceof z.ZodError ? mismatch(error) : asProxyError(error, 'INTERNAL')),
      );
    }
    isAllWell &&= faults.length === 0;
    print(`${faults.length > 0 ? 'FAILED ' : 'ok     '} ${kind}`);
    for (const line of [...faults, ...remarks]) print(`          ${line.replace(/\bdata\./g, '')}`);
    return answer;
  }

  const schedule = await check('schedule', scheduleSchema, (provider) => provider.schedule(train));
  if (schedule) {
    const { fromCode: from, toCode: to, runDays, classes } = schedule.train;
    const week = Array.from({ length: 7 }, (_, daysAgo) => addDays(today, -daysAgo));
    const lastRun = week.find((day) => runsOn(runDays, day)) ?? today;
    const date = addDays(lastRun, 14);
    const search = {
      trainNumber: train,
      from,
      to,
      date,
      classCode: classes?.[0] ?? 'SL',
      quota: 'GN',
    } as const;

    await check('live', liveStatusSchema, (provider) => provider.live(train, lastRun));
    await check('between', trainsBetweenSchema, (provider) => provider.between({ from, to, date }));
    await check('board', boardSchema, (provider) => provider.board(to));
    await check('seats', someDays, (provider) => provider.seats(search));
    await check('fare', fareSchema, (provider) => provider.fare(search));
  } else {
    print('skipped live, between, board, seats and fare, which need the schedule');
  }
  await check('disruptions', someDisruptions, (provider) => provider.disruptions());
  await check('stationNames', someNames, (provider) => provider.stationNames());
  await check('trainNames', someNames, (provider) => provider.trainNames());
  await check('trainEnds', someNames, (provider) => provider.trainEnds());
  if (pnr) await check('pnr', pnrRecordSchema, (provider) => provider.pnr(pnr));
  else print('skipped pnr: no PNR was given');

  print(
    `Calls left: ${quota.minute ?? 'unknown'} this minute, ${quota.month ?? 'unknown'} this month.`,
  );
  return isAllWell;
}
