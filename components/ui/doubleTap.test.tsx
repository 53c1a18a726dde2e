import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

let startsAtMs = 0;

test.each([
  ['another control in the same place', 'Dismiss', 150, 3, false],
  ['the same control, such as Zoom in', 'Save', 150, 3, true],
  ['a control elsewhere', 'Dismiss', 150, 80, true],
  ['another control, once there was time to see it', 'Dismiss', 600, 3, true],
])('a second tap on %s: %s, %d ms later and %d px away, counts: %s', (...row) => {
  const [, name, afterMs, pageX, counts] = row;
  const onPress = jest.fn();
  render(
    <>
      <Button label="Save" onPress={onPress} />
      <Button label="Dismiss" onPress={onPress} />
    </>,
  );
  const tap = (label, nativeEvent) =>
    fireEvent.press(screen.getByText(label), { currentTarget: label, nativeEvent });
  startsAtMs += 10_000;

  tap('Save', { pageX: 0, pageY: 700, timestamp: startsAtMs });
  tap(name, { pageX, pageY: 700, timestamp: startsAtMs + afterMs });
  expect(onPress).toHaveBeenCalledTimes(counts ? 2 : 1);
});
