import { fireEvent, screen } from '@testing-library/react-native';
import { DatePicker } from '../../src/adapters/DatePicker';
import { pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const PICKER_PROPS = { mode: 'date', value: new Date(2030, 0, 9), minimumDate: new Date(2030, 0, 7) };

test('the native picker receives the mode, value and limit', () => {
  renderComponent(<DatePicker {...PICKER_PROPS} />);

  expect(screen.UNSAFE_getByType('NativeDateTimePicker').props).toMatchObject(PICKER_PROPS);
});

test('Done confirms the selected date', async () => {
  const handleConfirm = jest.fn();
  renderComponent(<DatePicker {...PICKER_PROPS} onConfirm={handleConfirm} />);
  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, new Date(2030, 0, 20));

  await pressButton('Done');

  expect(handleConfirm.mock.calls).toEqual([[new Date(2030, 0, 20)]]);
});
