import { createInstance } from 'i18next';
import { LANGUAGES, TEXTS, type Language, type Translate } from '@/constants/i18n';

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: TEXTS[code] }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Texts are drawn as text, never as HTML.
  interpolation: { prefix: '{', suffix: '}', escapeValue: false },
});

export const translator =
  (language: Language): Translate =>
  (key, values) =>
    // Under `replace`, a value cannot be mistaken for one of i18next's options.
    i18n.t(key, {
      lng: language,
      replace: values,
      count: typeof values?.count === 'number' ? values.count : undefined,
    });
