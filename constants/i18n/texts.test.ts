import { readdirSync } from 'node:fs';
import { LANGUAGES, TEXTS } from '.';
import { en } from './en';

const placeholders = (text) => [...new Set(text.match(/\{\w+\}/g))].sort();

test.each(LANGUAGES)('every text in %s has the placeholders of its English one', (language) => {
  const differing = Object.keys(en).filter(
    (key) => String(placeholders(en[key])) !== String(placeholders(TEXTS[language]()[key])),
  );
  expect(differing).toEqual([]);
});

test('no two features use the same key', () => {
  const keys = readdirSync('constants/i18n/en')
    .filter((file) => file !== 'index.ts')
    .flatMap((file) => Object.values(jest.requireActual(`./en/${file}`)).flatMap(Object.keys));
  expect(keys.sort()).toEqual(Object.keys(en).sort());
});
