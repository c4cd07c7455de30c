import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { I18nextProvider } from 'react-i18next';
import { Appearance, Platform, Share } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DatePicker } from '../../src/adapters/DatePicker';
import { secureStorage } from '../../src/adapters/secureStorage';
import { system } from '../../src/adapters/system';
import { ModalHost } from '../../src/components/ui/ModalHost';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeContext } from '../../src/context/ThemeContext';
import { createI18n } from '../../src/i18n/createI18n';
import { colorSchemes } from '../../src/theme';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

test('secureStorage keeps a value readable while the phone is locked', () => {
  secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme "%s" sets the native colour scheme to "%s"', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();

  system.setColorScheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

test('shareLink passes the link in the property that the platform reads', () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue();
  const expectedContent = {
    ios: { message: 'Barber', url: 'https://chairwell.test' },
    android: { message: 'Barber\nhttps://chairwell.test' },
  };

  system.shareLink({ message: 'Barber', url: 'https://chairwell.test' });

  expect(shareSpy).toHaveBeenCalledWith(expectedContent[Platform.OS]);
});

describe('DatePicker', () => {
  const minimumDate = new Date(2030, 0, 7);
  const selectedDate = new Date(2030, 0, 20);

  function renderDatePicker(onConfirm) {
    render(
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0 }}>
        <I18nextProvider i18n={createI18n('en')}>
          <ThemeContext value={{ colorScheme: 'dark', colors: colorSchemes.dark }}>
            <ServicesContext value={{ adapters: { system } }}>
              <ModalHost>
                <DatePicker mode="date" value={minimumDate} minimumDate={minimumDate} onConfirm={onConfirm} />
              </ModalHost>
            </ServicesContext>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaInsetsContext>,
    );
    return screen.UNSAFE_getByType('NativeDateTimePicker');
  }

  test('passes the mode, value and limit to the native picker', () => {
    expect(renderDatePicker().props).toMatchObject({ mode: 'date', value: minimumDate, minimumDate });
  });

  test('confirms the selected date once', () => {
    const handleConfirm = jest.fn();

    fireEvent(renderDatePicker(handleConfirm), 'valueChange', {}, selectedDate);
    if (Platform.OS === 'ios') {
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }

    expect(handleConfirm.mock.calls).toEqual([[selectedDate]]);
  });
});
