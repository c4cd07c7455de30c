import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useCurrentTime } from '../../src/hooks/useCurrentTime';

afterEach(() => jest.useRealTimers());

test('the time advances when the app returns to the foreground', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-01T18:00Z') });
  const { result } = renderHook(useCurrentTime);
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.parse('2027-03-02T08:00Z'));

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe(Date.parse('2027-03-02T08:00Z'));
});
