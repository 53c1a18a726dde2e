/** Work that can be paused at each `yield`. */
export type Steps<Result> = Generator<void, Result, void>;

/** Half a frame, which leaves the other half for typing and scrolling. */
const SLICE_MS = 8;

export function finish<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

export async function finishInSlices<Result>(steps: Steps<Result>, signal?: AbortSignal) {
  for (;;) {
    await new Promise((resume) => setTimeout(resume));
    if (signal?.aborted) throw new Error('The search was cancelled.');
    const endMs = performance.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < endMs);
  }
}
