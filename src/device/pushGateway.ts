export interface Notice {
  /** A second notice with the same id takes the place of the first. */
  id: string;
  title: string;
  body: string;
}

/** Tells the traveller something while the app is closed. The alarm's ring does not go this way. */
export interface PushGateway {
  send(notice: Notice): Promise<void>;
  withdraw(id: string): Promise<void>;
}
