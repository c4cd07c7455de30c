import { parseAmount } from '@chairwell/common/amounts.js';
import { searchFiltersSchema } from '@chairwell/common/schemas/searchSchemas.js';
import { isMinPayAllowed } from '@chairwell/common/searchCriteria.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRadiusOptions } from '../../hooks/useRadiusOptions';
import { useSearchState } from '../../hooks/useSearch';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { ENUM_FILTERS } from '../../utils/searchFilters';
import { FormChipGroup } from '../form/FormChipGroup';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { JobFilterFields } from './JobFilterFields';
import { RentalFilterFields } from './RentalFilterFields';

const POSTED_WITHIN_DAY_COUNTS = [1, 3, 7, 30];
const EMPTY_ENUM_FILTERS = Object.fromEntries(Object.keys(ENUM_FILTERS).map((name) => [name, []]));

function buildFormValues({ minPay = '', maxWeeklyRent = '', ...criteria }) {
  return { ...EMPTY_ENUM_FILTERS, ...criteria, minPay: String(minPay), maxWeeklyRent: String(maxWeeklyRent) };
}

function buildFilters(formValues) {
  return {
    ...formValues,
    minPay: isMinPayAllowed(formValues.payType) ? parseAmount(formValues.minPay) : null,
    maxWeeklyRent: parseAmount(formValues.maxWeeklyRent),
  };
}

export function FiltersSheet({ criteria, onClose }) {
  const { t } = useTranslation('search');
  const { updateSearch } = useSearchState();
  const radiusOptions = useRadiusOptions(criteria.radiusKm);

  function applyFilters(filters) {
    updateSearch({ filters });
    onClose();
  }

  const { control, submitForm } = useValidatedForm({
    schema: searchFiltersSchema,
    defaultValues: buildFormValues(criteria),
    buildInput: buildFilters,
    onSubmit: applyFilters,
  });

  return (
    <Sheet
      isFullHeight
      title={t('filters.title')}
      onClose={onClose}
      actions={
        <Row gap="md">
          <Button variant="outline" label={t('filters.reset')} onPress={() => applyFilters({})} />
          <Button label={t('filters.apply')} onPress={submitForm} style={styles.applyButton} />
        </Row>
      }
    >
      <FormChipGroup
        control={control}
        name="radiusKm"
        label={t('filters.radiusKm')}
        options={radiusOptions}
      />
      {criteria.kind === 'job' ? (
        <JobFilterFields control={control} />
      ) : (
        <RentalFilterFields control={control} />
      )}
      <FormChipGroup
        isOptional
        control={control}
        name="postedWithinDays"
        label={t('filters.postedWithinDays')}
        options={POSTED_WITHIN_DAY_COUNTS.map((value) => ({
          value,
          label: t('filters.days', { count: value }),
        }))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  applyButton: { flex: 1 },
});
