import { createInstance } from 'i18next';
import { TEXTS, type Language, type Translate } from '@/constants/i18n';

export function translator(language: Language): Translate {
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { translation: TEXTS[language]() } },
    lng: language,
    fallbackLng: false,
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // Texts are drawn as text, never as HTML.
    interpolation: { prefix: '{', suffix: '}', escapeValue: false },
  });
  return (key, values) =>
    // Under `replace`, a value cannot be mistaken for one of i18next's options.
    i18n.t(key, {
      replace: values,
      count: typeof values?.count === 'number' ? values.count : undefined,
      skipInterpolation: !values,
    });
}
