import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type Name = string | RegExp;

export const settle = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** By label, text or test ID. Of several, the last drawn: a sheet comes after its screen. */
export function find(name: Name) {
  const found = [
    ...screen.queryAllByTestId(name),
    ...screen.queryAllByText(name),
    ...screen.queryAllByLabelText(name),
  ];
  return found.at(-1) ?? screen.getByText(name);
}

async function fire(name: Name, event: string, ...data: unknown[]) {
  await act(async () => fireEvent(find(name), event, ...data));
  // One answer may lead to the next question, as a timetable does to its live status.
  await settle();
  await settle();
}

export async function press(...names: Name[]) {
  for (const name of names) await fire(name, 'press');
}

export const type = (name: Name, text: string) => fire(name, 'changeText', text);

export const layOut = (name: Name) =>
  fire(name, 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } },
  });

export const see = (...names: Name[]) =>
  names.forEach((name) => expect(find(name)).toBeOnTheScreen());

const backListeners = new Set<() => unknown>();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Android's Back asks the newest listener first, and leaves the app if none takes it. */
export async function pressSystemBack() {
  await act(async () => void [...backListeners].findLast((listener) => listener()));
  await settle();
}
