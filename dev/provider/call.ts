/** One request to the sample provider: the parameters of its path and query, and the time. */
export interface Call {
  params: Record<string, string | undefined>;
  nowMs: number;
}

/** Thrown by a handler to answer with one of RailRadar's errors. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: object,
  ) {
    super(message);
  }
}

export const noSuchData = () =>
  new Refusal(404, 'API:DATA_NOT_AVAILABLE', 'The railway has nothing for this request.');
