import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { readSource } from '@/scripts/stations/source';
import { describeWith } from '@/test/support/describeWith';
import { sharedPath } from '@/test/support/needs';
import { listsFrom } from '@/test/support/stationLists';
import { searchStationCodes } from './catalogue';
import { currentStationCode } from './formerCodes';
import { toDevanagari } from './transliteration';

test.each([
  ['ಮೈಸೂರು', 'मैसूरु'],
  ['சென்னை', 'चेन्नै'],
  ['விழுப்புரம்', 'विळुप्पुरम्'],
  ['കണ്ണൂർ', 'कण्णूर्'],
  ['ਜਲੰਧਰ', 'जलंधर'],
  ['New Delhi नई दिल्ली', 'New Delhi नई दिल्ली'],
])('%s is %s, however its letters were composed', (text, devanagari) => {
  expect(toDevanagari(text)).toBe(devanagari);
  expect(toDevanagari(text.normalize('NFD'))).toBe(devanagari);
});

describeWith('../shared')('the names that OpenStreetMap’s mappers gave in eight scripts', () => {
  test('mostly find their stations, though the app has none of them', async () => {
    const lists = listsFrom(await readSource(sharedPath('data')));
    const places = parse(readFileSync(sharedPath('data/railgaddi-stations.csv')), { columns: true })
      .filter(({ local }) => /[\u0980-\u0d7f]/.test(local))
      .map(({ code, local }) => searchStationCodes(lists, local).indexOf(currentStationCode(code)));
    const shareInTop = (count) =>
      places.filter((place) => place >= 0 && place < count).length / places.length;
    expect(places.length).toBeGreaterThan(700);
    expect(shareInTop(1)).toBeGreaterThan(0.8);
    expect(shareInTop(5)).toBeGreaterThan(0.85);
  });
});
