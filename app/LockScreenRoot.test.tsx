import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { dispatch } from '@/src/alarm/dispatch';
import { createAlarm, ring } from '@/src/domain/alarm/alarm';
import { alarmsStore } from '@/src/stores/alarms';
import { LockScreenRoot } from './LockScreenRoot';

jest.mock('@/src/alarm/dispatch', () => ({ dispatch: jest.fn() }));
jest.mock('@/src/alarm/phoneLayers', () => ({}));
jest.mock('@/src/alarm/readiness', () => ({}));

const KOTA = { destCode: 'KOTA', destNames: { en: 'Kota Jn' }, destLat: 25.2, destLng: 75.9 };
const armed = createAlarm(
  { ...KOTA, trainNumber: null, run: null, otherPosition: null },
  5,
  'a',
  Date.now(),
);
const close = jest.spyOn(BackHandler, 'exitApp');
let finishCheck;

beforeEach(() => {
  close.mockReset();
  dispatch.mockReturnValue(new Promise((resolve) => (finishCheck = resolve)));
  alarmsStore.setState({ isLoaded: true, active: armed });
  render(<LockScreenRoot />);
});

test('waits for a ring by time to reach the stored alarm, and closes once it is answered', () => {
  expect(dispatch).toHaveBeenLastCalledWith({ type: 'check' });
  act(() => alarmsStore.setState({ active: ring(armed, 'time', Date.now()) }));
  expect(screen.getByRole('heading')).toHaveTextContent('Kota Jn could be near');
  expect(screen.getAllByRole('button')).toHaveLength(2);
  expect(close).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));
  expect(dispatch).toHaveBeenLastCalledWith({ type: 'dismiss' });
  act(() => alarmsStore.setState({ active: armed }));
  expect(close).toHaveBeenCalledTimes(1);
});

test('shows nothing and closes when no alarm is ringing', async () => {
  await act(async () => finishCheck());
  expect(screen.queryByText(/./)).toBeNull();
  expect(close).toHaveBeenCalledTimes(1);
});
