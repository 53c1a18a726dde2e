import { en } from './en';
import { hi } from './hi';

export const LANGUAGES = ['en', 'hi'] as const;
export type Language = (typeof LANGUAGES)[number];

export type TextKey = keyof typeof en;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const TEXTS: Record<Language, typeof en> = { en, hi };

export const isTextKey = (key: string): key is TextKey => Object.hasOwn(en, key);

/** Fills each `{placeholder}` of a text in one pass, so a value is never read as a template. */
export const translator =
  (language: Language): Translate =>
  (key, values) =>
    TEXTS[language][key].replace(/\{(\w+)\}/g, (hole, name: string) =>
      String(values?.[name] ?? hole),
    );
