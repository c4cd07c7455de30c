import { fireEvent, screen, within } from '@testing-library/react-native';
import { fillField, pressButton } from './interactions';

/** Types `query` into the open LocationSheet, and selects the first result. Needs `hasGazetteer`. */
export async function selectFirstLocation(query) {
  await fillField(/^(City or ZIP code|Street, city and ZIP code)$/, query);
  const results = await screen.findByLabelText('Matching locations');
  fireEvent.press(within(results).getAllByRole('button')[0]);
}

/** Fills the FormLocationField labelled `fieldLabel` with the first result for `query`. */
export async function chooseLocation(fieldLabel, query) {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await selectFirstLocation(query);
}
