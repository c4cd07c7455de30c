import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ConfirmDialog } from '../../src/components/ui/ConfirmDialog';
import { Sheet } from '../../src/components/ui/Sheet';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';
import { fillField } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

function renderDialogInSheet({ onSheetClose, onDialogCancel } = {}) {
  return renderComponent(
    <>
      <Text role="heading">Job</Text>
      <Sheet title="Apply" onClose={onSheetClose}>
        <ConfirmDialog title="Discard?" onCancel={onDialogCancel} />
      </Sheet>
    </>,
  );
}

test('only the latest modal is exposed to a screen reader', () => {
  renderDialogInSheet();

  expect(screen.getByRole('heading')).toHaveTextContent('Discard?');
});

test('closing a sheet also closes the dialog above it', () => {
  renderDialogInSheet();

  screen.rerender(<Text role="heading">Job</Text>);

  expect(screen.getByRole('heading')).toHaveTextContent('Job');
});

test('the back button closes only the latest modal', () => {
  const [onSheetClose, onDialogCancel] = [jest.fn(), jest.fn()];
  const system = renderDialogInSheet({ onSheetClose, onDialogCancel });

  system.pressBackButton();

  expect(onDialogCancel).toHaveBeenCalledTimes(1);
  expect(onSheetClose).not.toHaveBeenCalled();
});

test('a downward swipe closes a sheet', async () => {
  const handleClose = jest.fn();
  renderComponent(<Sheet title="Apply" onClose={handleClose} />);

  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 200, velocityY: 0 }]));

  await waitFor(() => expect(handleClose).toHaveBeenCalledTimes(1));
});

test('a TextField keeps typed text until its value prop arrives', async () => {
  renderComponent(<TextField label="City" value="Aus" onChangeText={jest.fn()} />);

  await fillField('City', 'Aust');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Aust');
});
