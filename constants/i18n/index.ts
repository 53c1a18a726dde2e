import { en } from './en';
import { hi } from './hi';

/** A new language needs its texts, and a place here. Behind a function, each loads on first use. */
export const TEXTS = { en: () => en, hi: () => hi } satisfies Record<string, () => typeof en>;

export type Language = keyof typeof TEXTS;
export const LANGUAGES = Object.keys(TEXTS) as Language[];

/** `key_one` and `key_other` are asked for as `key`, with a `count`. */
type WithoutPlural<Key> = Key extends `${infer Stem}_one`
  ? `${Stem}_other` extends keyof typeof en
    ? Stem
    : Key
  : Key;

export type TextKey = WithoutPlural<keyof typeof en>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

export const isTextKey = (key: string): key is TextKey => Object.hasOwn(en, key);
