import { fireEvent, render, screen } from '@testing-library/react-native';
import { CancelButton, DOUBLE_TAP_INTERVAL_MS } from './CancelButton';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function pressAfterDelay(delayMs) {
  const onPress = jest.fn();
  render(<CancelButton label="Cancel" onPress={onPress} />);
  jest.advanceTimersByTime(delayMs);
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

test('ignores the second tap of a double tap', () => {
  expect(pressAfterDelay(DOUBLE_TAP_INTERVAL_MS - 1)).not.toHaveBeenCalled();
});

test('accepts a later tap', () => {
  expect(pressAfterDelay(DOUBLE_TAP_INTERVAL_MS)).toHaveBeenCalledTimes(1);
});
