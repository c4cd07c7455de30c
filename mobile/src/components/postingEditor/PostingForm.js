import { LISTING_KINDS } from '@chairwell/common/enums/listingEnums.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEnumOptions } from '../../hooks/useEnumOptions';
import { usePostingForm } from '../../hooks/usePostingForm';
import { DiscardGuard } from '../form/DiscardGuard';
import { FormField } from '../form/FormField';
import { ScrollContent } from '../ui/ScrollContent';
import { SegmentedControl } from '../ui/SegmentedControl';
import { BasicsCard } from './BasicsCard';
import { BusinessPicker } from './BusinessPicker';
import { DescriptionCard } from './DescriptionCard';
import { EditorActionBar } from './EditorActionBar';
import { JobTermsCard } from './JobTermsCard';
import { PayCard } from './PayCard';
import { PublishingCard } from './PublishingCard';
import { RentCard } from './RentCard';

export function PostingForm({ listing, businesses, onSubmit }) {
  const { t } = useTranslation('posting');
  const kindOptions = useEnumOptions('kind', LISTING_KINDS);
  const { control, isSubmitting, submitWithStatus } = usePostingForm({ listing, businesses, onSubmit });
  const [kind, businessId] = useWatch({ control, name: ['kind', 'businessId'] });
  const business = businesses.find(({ id }) => id === businessId) ?? businesses[0];
  const isDraft = listing.status === 'draft';

  return (
    <>
      <ScrollContent>
        {isDraft && (
          <FormField control={control} name="kind">
            {(inputProps) => (
              <SegmentedControl label={t('editor.kind')} options={kindOptions} {...inputProps} />
            )}
          </FormField>
        )}
        {businesses.length > 1 && (
          <FormField control={control} name="businessId">
            {({ onChange }) => (
              <BusinessPicker businesses={businesses} selectedBusiness={business} onChange={onChange} />
            )}
          </FormField>
        )}
        <BasicsCard control={control} kind={kind} />
        {kind === 'job' ? (
          <>
            <PayCard control={control} currency={business.currency} />
            <JobTermsCard control={control} currency={business.currency} />
          </>
        ) : (
          <RentCard control={control} business={business} />
        )}
        <DescriptionCard control={control} kind={kind} />
        <PublishingCard control={control} kind={kind} timeZone={business.timeZone} isDraft={isDraft} />
      </ScrollContent>
      <EditorActionBar
        control={control}
        isDraft={isDraft}
        isSubmitting={isSubmitting}
        onSubmit={submitWithStatus}
      />
      <DiscardGuard control={control} />
    </>
  );
}
