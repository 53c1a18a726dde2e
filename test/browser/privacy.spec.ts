import { expect, test } from './alarmFixtures';
import { visitEveryScreen } from './everyScreen';

const PROXY_PATH =
  /^\/v1\/(service|examples|directory|disruptions|availability|pnr|trains|trains\/\d{5}\/[a-z]+|stations\/[A-Z]+\/board)$/;
const SEARCH_PARAMETER =
  /^(date=[\d-]{10}|(train|station|from|to|quota|class)=[A-Z0-9]{1,5}|(auto|classes)=1)$/;
const BROWSER_HEADER = /^(accept|content-type|origin|referer|user-agent|sec-|if-none-match)/;

test('every screen talks to the proxy only, and sends nothing but the search', async ({
  page,
  alarm,
  context,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push(socket));

  await visitEveryScreen({ page, alarm });

  const urls = requests.map((request) => new URL(request.url()));
  expect(new Set(urls.map(({ origin }) => origin))).toEqual(new Set([baseURL]));
  const parameters = urls.flatMap(({ searchParams }) =>
    [...searchParams].map((pair) => pair.join('=')),
  );
  expect(parameters.filter((parameter) => !SEARCH_PARAMETER.test(parameter))).toEqual([]);

  const calls = requests.filter(
    (request) =>
      ['xhr', 'fetch', 'ping'].includes(request.resourceType()) &&
      !request.url().startsWith(`${baseURL}/assets/`),
  );
  expect(
    calls.map((call) => new URL(call.url()).pathname).filter((path) => !PROXY_PATH.test(path)),
  ).toEqual([]);
  expect(
    calls
      .flatMap((call) => Object.keys(call.headers()))
      .filter((name) => !BROWSER_HEADER.test(name)),
  ).toEqual([]);
  expect(new Set(calls.map((call) => call.postData()))).toEqual(
    new Set([null, '{"pnr":"2000000002"}']),
  );
  expect(await context.cookies()).toEqual([]);
});
