import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormField } from '../form/FormField';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

/** Shows only the selected `options`, and all of them in a sheet, which keeps a long form short. */
export function MultiSelectField({ control, name, label, actionLabel, options }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet() {
    setIsSheetOpen(false);
  }

  return (
    <FormField control={control} name={name} label={label}>
      {({ value, onChange }) => (
        <Row canWrap>
          {options
            .filter((option) => value.includes(option.value))
            .map((option) => (
              <Badge key={option.value} tone="accent" label={option.label} style={styles.badge} />
            ))}
          <Chip icon="add" label={actionLabel} onPress={() => setIsSheetOpen(true)} />
          {isSheetOpen && (
            <Sheet
              title={label}
              onClose={closeSheet}
              actions={<Button isLarge label={t('actions.done')} onPress={closeSheet} />}
            >
              <ChipGroup isMultiple label={label} options={options} value={value} onChange={onChange} />
            </Sheet>
          )}
        </Row>
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'center' },
});
