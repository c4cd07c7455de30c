import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useTheme } from '../context/ThemeContext';

// The library's Android component resets the dialog's selection whenever a callback prop changes.
function DatePickerDialog({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function DatePickerSheet({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        mode={mode}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        accentColor={colors.accent}
        themeVariant={colorScheme}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

/** The platform's date or time picker, open while it is mounted. `value` and the limits are Dates. */
export const DatePicker = Platform.OS === 'android' ? DatePickerDialog : DatePickerSheet;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
