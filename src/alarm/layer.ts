import pLimit from 'p-limit';

/** A layer that fails must not stop the others, and nobody is there to see an error. */
export const logFailure = (error: unknown) => console.warn('Alarm:', error);

interface Layer {
  /** Applies what is wanted now, unless it is already in place. Never rejects. */
  sync(): Promise<void>;
  /** Makes the next `sync` apply it again, for when the system may have dropped it. */
  forget(): void;
}

/**
 * Keeps one part of the phone in step with the alarm. Each layer has its own queue, so a native
 * call that hangs or fails holds up no other, and a failed one is tried again at the next event.
 */
export function layer<T>(wanted: () => T, apply: (value: T) => Promise<unknown> | void): Layer {
  let applied: string | undefined;
  const inTurn = pLimit(1);

  async function step() {
    try {
      const value = wanted();
      const key = JSON.stringify(value);
      if (key === applied) return;
      applied = key;
      await apply(value);
    } catch (error) {
      forget();
      logFailure(error);
    }
  }

  function forget() {
    applied = undefined;
  }

  return {
    forget,
    sync: () => inTurn(step),
  };
}
