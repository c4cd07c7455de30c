import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useTheme } from '../context/ThemeContext';

/** The platform's date or time picker, open while it is mounted. `value` and the limits are Dates. */
export function DatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const pickerProps = { mode, value: selectedDate, minimumDate, maximumDate };

  // Android's picker is a dialog with its own buttons; iOS's is an inline view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        {...pickerProps}
        onValueChange={(event, date) => onConfirm(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={<Button label={t('actions.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <DateTimePicker
        {...pickerProps}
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

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
