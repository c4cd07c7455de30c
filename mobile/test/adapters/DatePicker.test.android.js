import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKER_PROPS = { mode: 'date', value: new Date(2030, 0, 9), minimumDate: new Date(2030, 0, 7) };

beforeEach(() => jest.clearAllMocks());

test('the dialog opens with the mode, value and limit', () => {
  render(<DatePicker {...PICKER_PROPS} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(expect.objectContaining(PICKER_PROPS));
});

test('the dialog confirms the selected date', () => {
  const handleConfirm = jest.fn();
  render(<DatePicker {...PICKER_PROPS} onConfirm={handleConfirm} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2030, 0, 20));

  expect(handleConfirm.mock.calls).toEqual([[new Date(2030, 0, 20)]]);
});

test('a new callback does not reopen the dialog', () => {
  render(<DatePicker {...PICKER_PROPS} onConfirm={jest.fn()} />);

  screen.rerender(<DatePicker {...PICKER_PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
