import { BENEFITS, WORKER_CLASSIFICATIONS } from '@chairwell/common/enums/listingEnums.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormAmountField } from '../form/FormAmountField';
import { FormEnumChips } from '../form/FormEnumChips';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';

const TERM_FIELD_NAMES = ['workerClassification', 'guaranteedWeeklyPay', 'productChargePercent', 'benefits'];

/** Starts collapsed unless the job has terms. It does not collapse again, so an error is never hidden. */
export function JobTermsCard({ control, currency }) {
  const { t } = useTranslation('posting', { keyPrefix: 'editor' });
  const termValues = useWatch({ control, name: TERM_FIELD_NAMES });
  const [isExpanded, setIsExpanded] = useState(termValues.some((value) => value?.length > 0));

  if (!isExpanded) {
    return (
      <MenuCard>
        <MenuRow
          icon="ribbon-outline"
          tone="accent"
          label={t('terms')}
          description={t('termsHint')}
          trailing={<Icon name="chevron-down" size={18} />}
          aria-expanded={false}
          onPress={() => setIsExpanded(true)}
        />
      </MenuCard>
    );
  }
  return (
    <Card title={t('terms')}>
      <FormEnumChips
        control={control}
        name="workerClassification"
        label={t('workerClassification')}
        values={WORKER_CLASSIFICATIONS}
        isOptional
      />
      <FormAmountField
        control={control}
        name="guaranteedWeeklyPay"
        label={t('guaranteedWeeklyPay')}
        currency={currency}
      />
      <FormAmountField
        control={control}
        name="productChargePercent"
        label={t('productCharge')}
        hint={t('productChargeHint')}
        isPercent
      />
      <FormEnumChips
        control={control}
        name="benefits"
        enumName="benefit"
        label={t('benefits')}
        values={BENEFITS}
        isMultiple
      />
    </Card>
  );
}
