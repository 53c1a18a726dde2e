import { expect } from './fixtures';

export const TICKET_SMS =
  'PNR:4000000001,TRN:12432,DOJ:08-10-25,3A,ALLP-TVC,DP:22:30,Boarding at ALLP only,\nA TRAVELLER+1,B2 17,B2 20,Fare:8400';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

export const pnrCalls = (provider) => provider.calls.filter((url) => url.includes('/pnr/'));

export async function checkPnr(page, text) {
  await page.goto('/pnr');
  await page.getByRole('textbox', { name: /^PNR/ }).fill(text);
  await page.getByRole('button', { name: /^(Check PNR|PNR जाँचें)$/ }).click();
}

/** Returns once the ticket and its run are in storage. */
export async function savePnr(page, pnr) {
  await checkPnr(page, pnr);
  await page.getByRole('switch', { name: 'Save on Home' }).click();
  await expect
    .poll(() =>
      page.evaluate(
        (path) => Object.entries(localStorage).find(([key]) => key.endsWith(path))?.[1],
        `/pnrs/${pnr}`,
      ),
    )
    .toContain('startDate');
}

/** The page's path and query, in a form that does not depend on the parameters' order. */
export const expectLink = (page, path, params = {}) =>
  expect
    .poll(() => {
      const url = new URL(page.url());
      return { path: url.pathname, ...Object.fromEntries(url.searchParams) };
    })
    .toMatchObject({ path, ...params });
