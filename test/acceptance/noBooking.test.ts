import { readdirSync, readFileSync } from 'node:fs';
import { linking } from '@/app/routes';
import { en } from '@/constants/i18n/en';
import { hi } from '@/constants/i18n/hi';
import { railRoutes } from '@/proxy/routes';

const SELLING = /book|buy|cart|checkout|order|pay|wallet|passenger|login|account/i;
const SELLERS_PACKAGE =
  /\b(pay(ments?|pal|tm|u)?|razorpay|juspay|cashfree|phonepe|stripe|braintree|adyen|upi|billing|checkout|purchases?|iap|wallet|affiliate|ads|admob|irctc|react-native-webview|web-browser)\b/i;

const appSources = ['app', 'components', 'constants', 'hooks', 'src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .concat('index.ts', 'app.json')
  .map((file) => readFileSync(file, 'utf8'));

test('the proxy only reads: no route sells, and only the PNR check takes a body', () => {
  expect(railRoutes.filter(({ path }) => SELLING.test(path))).toEqual([]);
  const posted = railRoutes.filter(({ method = 'GET' }) => method !== 'GET');
  expect(posted.map(({ path }) => path)).toEqual(['/v1/pnr']);
});

test('no screen or link is for booking, paying or naming passengers', () => {
  const screens = JSON.stringify(linking.config.screens);
  expect(screens).toContain('seats');
  expect(screens).not.toMatch(SELLING);
});

test('no installed package takes payments, shows ads or embeds a seller’s page', () => {
  const installed = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  expect(installed).toContain('node_modules/expo');
  expect(installed.filter((name) => SELLERS_PACKAGE.test(name))).toEqual([]);
});

test('the only link out of the app is the map data’s licence', () => {
  const licence = 'https://www.openstreetmap.org/copyright';
  const addresses = appSources.flatMap(
    (text) => text.match(/(?<=['"`])(https?|upi|intent|market):\/\/[^'"`]+/g) ?? [],
  );
  expect(new Set(addresses)).toEqual(new Set([licence]));

  // An address that came in a reply would not be seen above.
  const opened = appSources.flatMap((text) => text.match(/openURL\([^)]*\)|href=\S+/g) ?? []);
  expect(opened.filter((call) => !/^openURL\([A-Z_]+\)$/.test(call))).toEqual([]);
});

test('no text invites a purchase or names a seller', () => {
  const invitation = /^(book|buy|pay)\b|\b(book|buy|pay) (now|on|at|with)\b|बुक करें|ख़रीदें|भुगतान/i;
  const seller = /ixigo|confirmtkt|makemytrip|paytm|redbus|goibibo|railyatri|irctc\.co/i;
  const texts = [...Object.values(en), ...Object.values(hi)];
  expect(texts.filter((text) => invitation.test(text) || seller.test(text))).toEqual([]);
});
