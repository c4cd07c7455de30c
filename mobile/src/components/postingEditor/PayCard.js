import { PAY_TYPES, RENT_PERIODS } from '@chairwell/common/enums/listingEnums.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormAmountField } from '../form/FormAmountField';
import { FormEnumChips } from '../form/FormEnumChips';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

const RANGE_FIELD_NAMES = ['payMin', 'payMax'];

export function PayCard({ control, currency }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  const payType = useWatch({ control, name: 'payType' });
  return (
    <Card title={t('pay')}>
      <FormEnumChips
        control={control}
        name="payType"
        label={t('payType')}
        hint={payType && t(`payUnit.${payType}`)}
        values={PAY_TYPES}
        isOptional
      />
      <Row gap="md" style={styles.range}>
        {RANGE_FIELD_NAMES.map((fieldName) => (
          <FormAmountField
            key={fieldName}
            control={control}
            name={fieldName}
            label={t(fieldName)}
            currency={currency}
            isPercent={payType === 'commission'}
            style={styles.amount}
          />
        ))}
      </Row>
      {payType === 'rent' && (
        <FormEnumChips control={control} name="rentPeriod" label={t('rentPeriod')} values={RENT_PERIODS} />
      )}
      <Notice message={t('payNote')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  range: { alignItems: 'flex-start' },
  amount: { flex: 1 },
});
