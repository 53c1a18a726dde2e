import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { readMissingItems } from '@/src/alarm/readiness';
import { requirements } from '@/src/device/alarm/requirements';
import { BlockedSheet } from './BlockedSheet';
import { Checklist } from './Checklist';

jest.mock('@/src/alarm/dispatch', () => ({ dispatch: jest.fn() }));
jest.mock('@/src/device/alarm/player', () => ({ player: {} }));
jest.mock('@/src/device/alarm/ringer', () => ({ ringer: {} }));
jest.mock('@/src/device/alarm/tracker', () => ({ tracker: {} }));
jest.mock('@/src/device/alarm/requirements', () => ({
  requirements: Object.fromEntries(
    jest
      .requireActual('@/src/domain/alarm/alarm')
      .READINESS_ITEMS.map((item) => [
        item,
        { isMet: async () => item !== 'fullScreen', openSettings: jest.fn(async () => {}) },
      ]),
  ),
}));

test('check 9: a save blocked on a phone explains "always" location and links to the settings', () => {
  render(<BlockedSheet item="location" onRetry={jest.fn()} onClose={jest.fn()} />);
  expect(screen.getByText(/needs your precise location all the time/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(requirements.location.openSettings).toHaveBeenCalled();
});

test('the checklist marks what is missing, and its row opens the right setting', async () => {
  await readMissingItems();
  render(<Checklist />);
  expect(screen.getAllByText(/^(Allowed|On|Is not muting alarms|Half or more)$/)).toHaveLength(7);
  await act(async () => fireEvent.press(screen.getByText('Fix')));
  expect(requirements.fullScreen.openSettings).toHaveBeenCalled();
});
