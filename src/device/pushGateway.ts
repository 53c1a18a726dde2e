import { createStore } from 'zustand/vanilla';

export interface Notice {
  /** A second notice with the same id takes the place of the first. */
  id: string;
  title: string;
  body: string;
  /** The path within Seeti that a tap opens. */
  link?: string;
  /** It can wait for the end of a sleep or work focus. */
  canWait?: boolean;
}

/** Tells the traveller something while the app is closed. The alarm's ring does not go this way. */
export interface PushGateway {
  /** Asks for permission if need be, and resolves to whether notices can be shown. */
  allow(): Promise<boolean>;
  send(notice: Notice): Promise<void>;
  /** The system keeps it through a restart, and shows it with the app closed. */
  schedule(notice: Notice, atMs: number): Promise<void>;
  /** Whether it is on show or scheduled. */
  withdraw(id: string): Promise<void>;
  withdrawAll(): Promise<void>;
}

/** The link of a notice that was tapped, until the navigator has opened it. */
export const tappedLinkStore = createStore<{ link: string | null }>(() => ({ link: null }));
