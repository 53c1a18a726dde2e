import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unpackRows } from '@/src/domain/stations/packedRows';
import { ensureStations } from './ensureStations';

/** In the public table's columns, with its kinds of fault. */
const TABLE = `code,name,state,lat,lon,coord,hi,local
ALD,Allahabad Jn,Uttar Pradesh,25.44,81.82,datameet,,
NDLS,N Delhi,Delhi,28.1,77.1,osm,,
QQA,Chhota Gaon,Bihar,25.5,85.5,osm,,
QQB,Bada Gāon Junction,Bihar,25.6,85.6,osm,बड़ा गाँव,
QQC,Qqc,,,,,,
UMD,Osmanabad,Maharashtra,18.22,75.99,osm,,
XX-1,Yard,,20,80,datameet,,
`;

let folder, url, downloads, said;
const server = createServer((request, response) => {
  downloads++;
  if (request.url === '/table.csv') response.end(TABLE);
  else if (request.url === '/portal') response.end('<html>Sign in to the Wi-Fi</html>');
  else response.writeHead(404).end();
});

beforeAll(async () => {
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  url = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => new Promise((resolve) => server.close(resolve)));
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'stations-'));
  downloads = 0;
  said = jest.spyOn(console, 'error').mockImplementation();
});
afterEach(() => {
  rmSync(folder, { recursive: true });
  said.mockRestore();
});

const ensure = (source, publicPath = '/table.csv') =>
  ensureStations({ source, folder, publicTableUrl: url + publicPath });
const output = () => JSON.parse(readFileSync(path.join(folder, 'stations.json'), 'utf8'));
const row = (code) => unpackRows(output().main + output().others).find(({ id }) => id === code);

function fileWith(text, name = 'stations.csv') {
  writeFileSync(path.join(folder, name), text);
  return path.join(folder, name);
}

test('the starter list’s names, positions and order apply over a table', async () => {
  expect(await ensure(`${url}/table.csv`)).toEqual({ source: 'full' });
  expect(unpackRows(output().main)[0]).toMatchObject({
    id: 'NDLS',
    position: { lat: 28.642, lng: 77.221 },
  });
  expect(row('NDLS').names[0]).toBe('New Delhi');
  expect(row('NDLS').names).toContain('N Delhi');
  expect(unpackRows(output().others).map(({ id }) => id)).toEqual(['QQB', 'DRSV', 'QQA', 'QQC']);
  expect(row('QQC').position).toBeNull();
  expect(output().credit).toContain('© OpenStreetMap contributors');
});

test('only the Hindi list has characters outside ASCII', async () => {
  await ensure(undefined);
  expect(row('QQB').names).toEqual(['Bada Gaon Jn']);
  expect(output().main + output().others).toMatch(/^[\t\n -~]+$/);
  expect(output().hindi).toContain('QQB|बड़ा गाँव');
});

test('a current list is left alone, and another source rebuilds it', async () => {
  await ensure(undefined);
  expect(await ensure(undefined)).toEqual({ source: 'full' });
  expect(downloads).toBe(1);
  expect(await ensure('starter')).toEqual({ source: 'starter' });
  expect(output().others).toBe('');
});

test('an edited table or a damaged output is rebuilt', async () => {
  await ensure(fileWith(TABLE));
  const edited = fileWith(TABLE.replace('Chhota', 'Naya'));
  await ensure(edited);
  fileWith('{', 'stations.json');
  await ensure(edited);
  expect(row('QQA').names).toEqual(['Naya Gaon']);
});

test.each(['/missing', '/portal'])(
  'a public table at %s gives the starter list, says so, and is tried again',
  async (at) => {
    expect(await ensure(undefined, at)).toEqual({ source: 'starter' });
    expect(said.mock.calls.join()).toContain('only the main stations are bundled');
    await ensure(undefined, at);
    expect(downloads).toBe(2);
  },
);

test.each([
  [() => `${url}/missing`, /404/],
  [() => `${url}/portal`, /columns code, name, lat, lng/],
  [() => path.join(folder, 'absent'), /no such file/],
  [() => fileWith('code,name,lat,lng\nQQA,Swapped,85.5,25.5'), /position in India/],
  [() => fileWith('code,name,lat,lng\nQQA,Gaon,25°30′,85.5'), /QQA is at "25°30′"/],
])('a source that was set and fails is an error naming the cause (%#)', async (source, cause) => {
  await expect(ensure(source())).rejects.toThrow(cause);
});

test('a folder adds its aliases, train counts and doubts', async () => {
  fileWith(
    'code,name,lat,lng,coord_check,train_calls\nQQA,A Jn,25,85,agrees,2\nNAN,B,26,86,disputed,9',
  );
  fileWith('alias,kind,code\nPurana,old_name,NAN\nOLD,old_code,NAN', 'station-aliases.csv');
  await ensure(folder);
  expect(unpackRows(output().others)).toMatchObject([
    { id: 'NAN', names: ['B', 'Purana'], isPositionDoubtful: true },
    { id: 'QQA', isPositionDoubtful: false },
  ]);
});

test('a folder’s second table adds the Hindi names that are clean and of the same place', async () => {
  fileWith('code,name,lat,lng\nQQA,Silaut,25,85\nQQB,Dhuri Jn,26,86\nQQC,Maghar,27,87');
  fileWith(
    'code,name,lat,lon,hi\nQQA,Silout,,,सिलौत स्टेशन\nQQB,Dudahi,,,दुदही\nQQC,Maghar,,,मगहर;बैंक',
    'railgaddi-stations.csv',
  );
  await ensure(folder);
  expect(unpackRows(output().hindi).filter(({ id }) => id.startsWith('QQ'))).toMatchObject([
    { id: 'QQA', names: ['सिलौत'] },
  ]);
});

test.each([
  '\ufeffStations\r\n\r\nStation Code;Name;Latitude;Longitude\r\nqqa; Gaon, East ;25,5;85,25\r\nTotal;;1;1',
  '"code"\t"name"\t"hi"\t"lat"\t"lon"\nQQA\tGaon, East\t\t25.5\t85.25\n\n',
])('a table saved from a spreadsheet reads the same (%#)', async (text) => {
  await ensure(fileWith(text));
  expect(unpackRows(output().others)).toMatchObject([
    { id: 'QQA', names: ['Gaon, East'], position: { lat: 25.5, lng: 85.25 } },
  ]);
});
