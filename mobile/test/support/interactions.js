import { fireEvent, screen } from '@testing-library/react-native';
import { parsePickerValue } from '../../src/utils/pickerValues';

async function pressControl(role, name) {
  // An open sheet or dialog is rendered last, above any control with the same name.
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses a chip, a segment or a row of an option sheet. */
export function selectOption(name) {
  return pressControl(/^(radio|checkbox)$/, name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/** Sets the DateField named `label` to `value`, which is "YYYY-MM-DD" or "HH:mm". */
export async function pickDate(label, value) {
  await pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}: `));
  const picker = await screen.findByTestId('date-picker');
  fireEvent(picker, 'confirm', parsePickerValue(value, picker.props.mode));
}
