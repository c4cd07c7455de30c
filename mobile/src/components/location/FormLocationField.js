import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';
import { FormField } from '../form/FormField';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AddressPreview } from './AddressPreview';
import { LocationSheet } from './LocationSheet';

function LocationInput({ label, isAddress, value, onChange }) {
  const { t } = useTranslation('location');
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = value?.label || t(isAddress ? 'addressSearch.empty' : 'citySearch.empty');
  return (
    <>
      <Touchable aria-label={`${label}: ${text}`} onPress={() => setIsSheetOpen(true)}>
        <Row style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
          <Icon name="location-outline" />
          <Text color={value ? 'onSurface' : 'placeholder'} style={styles.text}>
            {text}
          </Text>
          <Icon name="chevron-forward" size={18} />
        </Row>
      </Touchable>
      {isAddress && value && <AddressPreview location={value} onChange={onChange} />}
      {isSheetOpen && (
        <LocationSheet
          title={label}
          initialText={isAddress ? value?.label : ''}
          isAddress={isAddress}
          biasCoordinates={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The form value is a location from LocationSheet, or null. */
export function FormLocationField({ control, name, label, hint, isAddress }) {
  return (
    <FormField control={control} name={name} label={label} hint={hint}>
      {(inputProps) => <LocationInput label={label} isAddress={isAddress} {...inputProps} />}
    </FormField>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50, padding: spacing.md, borderRadius: radius.md, borderWidth: 1.5 },
  text: { flex: 1 },
});
