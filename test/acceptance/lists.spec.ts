import { MINUTE_MS } from '@/src/domain/time';
import { expect, test } from '../browser/fixtures';
import { wireBetweenRow, wireBoardRow, wireTrainList } from '../builders/wireLists';

test('check 5: filtering 8 trains to Rajdhani lists only those, by departure', async ({
  page,
  provider,
}) => {
  const trains = [
    ['12954', 'Rajdhani Express', '17:15'],
    ['12926', 'Superfast Express', '16:35'],
    ['12432', 'Rajdhani Express', '06:16'],
    ['22210', 'Duronto Express', '22:10'],
    ['19020', 'Mail/Express', '21:35'],
    ['12952', 'Tejas Rajdhani Express', '16:55'],
    ['04002', 'Train on Demand', '23:20'],
    ['12910', 'Garib Rath Express', '15:35'],
  ].map(([number, type, departs]) => wireBetweenRow({ number, type, departs }));
  provider.answer(/between/, wireTrainList(trains));
  await page.goto('/trains?from=NDLS&to=MMCT&date=2027-01-08');
  await expect(page.getByTestId('train')).toHaveCount(8);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('checkbox', { name: 'Rajdhani' }).click();
  await page.getByRole('button', { name: 'Show 3 trains' }).click();
  await expect(page.getByTestId('train')).toHaveText([
    /1243206:16.*Rajdhani/,
    /1295216:55.*Rajdhani/,
    /1295417:15.*Rajdhani/,
  ]);
});

test('check 11: a board lists only trains due within 2 hours, in their delay colours', async ({
  page,
  provider,
  startsAt,
}) => {
  const inMin = (minutes) => Date.parse(startsAt) + minutes * MINUTE_MS;
  provider.answer(
    /stations\/NDLS\/live/,
    wireTrainList([
      wireBoardRow('10005', inMin(104), { lateMin: 16 }),
      wireBoardRow('20001', inMin(110), { lateMin: 15 }),
      wireBoardRow('10002', inMin(20)),
      wireBoardRow('20002', inMin(-5), { live: { type: 'departed' } }),
      wireBoardRow('10004', inMin(40), { lateMin: 15 }),
      wireBoardRow('10001', inMin(10), { lateMin: -4 }),
      wireBoardRow('20003', inMin(180)),
      wireBoardRow('10003', inMin(30), { lateMin: 1 }),
    ]),
  );
  await page.goto('/board/NDLS');
  const rows = page.getByTestId('board-row');
  await expect(rows).toHaveText([/10001/, /10002/, /10003/, /10004/, /10005/]);

  const [green, amber, red] = ['rgb(11, 117, 71)', 'rgb(138, 90, 0)', 'rgb(185, 43, 43)'];
  const delays = [
    ['On time', green],
    ['On time', green],
    ['1 min late', amber],
    ['15 min late', amber],
    ['16 min late', red],
  ];
  for (const [index, [words, colour]] of delays.entries())
    await expect(rows.nth(index).getByText(words)).toHaveCSS('color', colour);
});
