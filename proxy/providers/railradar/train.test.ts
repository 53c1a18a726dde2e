import { originRunDays, trainType } from './train';

test.each([
  ['22436', 'Vande Bharat Express', 'VandeBharat'],
  ['12951', 'Tejas Rajdhani Express', 'Rajdhani'],
  ['12051', 'JAN SHATABDI', 'Superfast'],
  ['12002', 'SHATABADI', 'Shatabdi'],
  ['82501', 'Tejas Express', 'Tejas'],
  ['12259', 'DURONTO EXPRESS', 'Duronto'],
  ['76801', 'DEMU', 'Passenger'],
  ['66001', 'MEMU', 'EMU'],
  ['01013', 'Superfast Express', 'Special'],
  ['12909', 'GARIB RATH', 'Superfast'],
  ['13023', 'Mail/Express', 'Express'],
  ['13023', 'Hyperloop', 'Express'],
  ['96301', null, 'EMU'],
  ['56001', null, 'Passenger'],
  ['04543', null, 'Special'],
  ['22504', undefined, 'Superfast'],
])('train %s of type %s is %s', (number, type, expected) => {
  expect(trainType({ number, name: 'Mailam Express', type })).toBe(expected);
});

test('a train named Mail is a Mail, though typed Superfast', () => {
  const train = { number: '12137', name: 'Punjab Mail', type: 'Superfast Express' };
  expect(trainType(train)).toBe('Mail');
});

test('run days come from their names, or else from the bitmap', () => {
  const tueAndSun = [false, true, false, false, false, false, true];
  expect(originRunDays({ runDays: ['Sunday', 'tue', 'someday'] })).toEqual(tueAndSun);
  expect(originRunDays({ runningDaysBitmap: 66 })).toEqual(tueAndSun);
});
