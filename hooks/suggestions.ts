export interface Choice {
  /** A station's code or a train's number. */
  id: string;
  title: string;
  note?: string;
  /** Shown in place of the id. Null for none. */
  badge?: string | null;
}

/** What a picker offers for the text typed so far. */
export interface Suggestions {
  sections: { title?: string; choices: Choice[] }[];
  /** What the keyboard's Enter key chooses. */
  best?: Choice;
  /** Shown when there are no choices. */
  whenEmpty: { title: string; hint: string } | 'loading' | null;
  isSample?: boolean;
}
