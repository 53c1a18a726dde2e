/** Only Android lets the processor sleep under a running app. */
export const keepingAwake = <T>(work: () => Promise<T>) => work();
