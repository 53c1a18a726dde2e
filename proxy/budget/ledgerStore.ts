import pLimit from 'p-limit';
import type { SharedText } from '../cache/store';
import type { Log } from '../monitoring/log';
import { ledgerSchema, mergeLedgers, type Ledger } from './ledger';
import type { LedgerFile } from './ledgerFile';

interface Copies {
  shared?: SharedText;
  file?: LedgerFile;
}

/** The ledger in memory, on disk and in Redis. The copies are merged, so any one keeps the count. */
export async function openLedgerStore({ shared, file }: Copies, log: Log, now: () => number) {
  function parse(text?: string | null) {
    try {
      return typeof text === 'string' ? ledgerSchema.parse(JSON.parse(text)) : undefined;
    } catch {
      log("A saved count of calls cannot be read. The provider's next reply corrects the count.");
      return undefined;
    }
  }
  let ledger = parse(await file?.read());

  async function compareAndSwap(change: (ledger?: Ledger) => Ledger): Promise<Ledger> {
    const text = (await shared?.read()) ?? null;
    const changed = change(mergeLedgers(parse(text), ledger, now()));
    if (shared && !(await shared.swap(text, JSON.stringify(changed))))
      return compareAndSwap(change);
    return (ledger = changed);
  }

  // One at a time, so that an instance competes only with the others and never with itself.
  const [updating, saving] = [pLimit(1), pLimit(1)];
  let nextSave: Promise<void> | undefined;

  async function saveTo(target: LedgerFile) {
    nextSave = undefined;
    try {
      // Another process may be using the same folder, as during a rolling restart.
      const onDisk = parse(await target.read());
      ledger = mergeLedgers(ledger, onDisk, now());
      if (ledger) await target.write(JSON.stringify(ledger));
    } catch (error) {
      log(
        `The count of calls cannot be saved, so a restart would lose it. Check STATE_DIR. (${error})`,
      );
    }
  }

  return {
    /** Replaces the ledger in one step. `change` may run more than once. */
    update: (change: (ledger?: Ledger) => Ledger) => updating(compareAndSwap, change),
    /** Resolves once every update so far is on disk. Those who wait together share one write. */
    save: async () => file && (nextSave ??= saving(saveTo, file)),
  };
}

export type LedgerStore = Awaited<ReturnType<typeof openLedgerStore>>;
