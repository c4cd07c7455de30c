import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useRelativeDates } from '../../src/hooks/useRelativeDates';

jest.mock('../../src/hooks/useFormatters', () => ({
  useFormatters: () => ({ formatTime: () => 'time', formatAge: () => 'age', formatDate: () => 'date' }),
}));

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-08T23:59', 'time'],
  ['2027-01-09T00:01', 'age'],
  ['2027-01-10T00:01', 'date'],
])(
  'after a return to the foreground at %s, January 8 is formatted as its %s',
  (resumedAt, expectedFormat) => {
    jest.useFakeTimers({ now: new Date('2027-01-08T12:00') });
    focusManager.setFocused(false);
    const { result } = renderHook(() => useRelativeDates().formatTimeOrDay('2027-01-08T10:00'));

    jest.setSystemTime(new Date(resumedAt));
    act(() => focusManager.setFocused(true));

    expect(result.current).toBe(expectedFormat);
  },
);
