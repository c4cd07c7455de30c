import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme';
import { formatPickerValue, parsePickerValue } from '../../utils/pickerValues';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' };

/**
 * Opens the platform's picker. `value` is "YYYY-MM-DD", "HH:mm" or null. `label` names the control for screen
 * readers; wrap it in a Field to show one.
 */
export function DateField({ label, mode = 'date', value, onChange, minDate, maxDate, isOptional }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { DatePicker } = useServices().adapters;
  const { formatDate, formatTime } = useFormatters();
  const [initialPickerDate, setInitialPickerDate] = useState(null);

  const minimumDate = minDate ? parseISO(minDate) : undefined;
  const maximumDate = maxDate ? parseISO(maxDate) : undefined;
  const date = value ? parsePickerValue(value, mode) : null;
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const text = date ? formatValue(date.toISOString()) : t(`dateField.${mode}`);

  function handleOpen() {
    Keyboard.dismiss();
    setInitialPickerDate(
      clamp(date ?? new Date(), { start: minimumDate ?? minTime, end: maximumDate ?? maxTime }),
    );
  }

  function handleConfirm(selectedDate) {
    setInitialPickerDate(null);
    onChange(formatPickerValue(selectedDate, mode));
  }

  return (
    <Row style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Touchable aria-label={`${label}: ${text}`} onPress={handleOpen} style={styles.button}>
        <Icon name={MODE_ICONS[mode]} />
        <Text color={date ? 'onSurface' : 'placeholder'} style={styles.text}>
          {text}
        </Text>
      </Touchable>
      {isOptional && date && (
        <IconButton
          icon="close"
          fill="transparent"
          label={t('dateField.clear', { label })}
          onPress={() => onChange(null)}
        />
      )}
      {initialPickerDate && (
        <DatePicker
          title={label}
          mode={mode}
          value={initialPickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onCancel={() => setInitialPickerDate(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, borderRadius: radius.md, borderWidth: 1.5 },
  button: {
    flex: 1,
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
