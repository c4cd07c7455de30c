import { useProfileForm } from '../../hooks/useProfileForm';
import { DiscardGuard } from '../form/DiscardGuard';
import { ActionBar } from '../ui/ActionBar';
import { OnlineButton } from '../ui/OnlineButton';
import { ScrollContent } from '../ui/ScrollContent';
import { AboutCard } from './AboutCard';
import { BasicsCard } from './BasicsCard';
import { DocumentsCard } from './DocumentsCard';
import { LicensesCard } from './LicensesCard';
import { LocationCard } from './LocationCard';
import { PortfolioCard } from './PortfolioCard';

/** Edits `profile`, or creates one if it is absent. `header` and `footer` scroll with the fields. */
export function ProfileForm({ profile, submitLabel, header, footer, onSaved }) {
  const { control, submitForm, isSubmitting } = useProfileForm({ profile, onSaved });
  return (
    <>
      <ScrollContent>
        {header}
        <BasicsCard control={control} />
        <LocationCard control={control} />
        <AboutCard control={control} />
        <PortfolioCard control={control} />
        <DocumentsCard control={control} />
        <LicensesCard control={control} />
        {footer}
      </ScrollContent>
      <ActionBar>
        <OnlineButton isLarge label={submitLabel} isPending={isSubmitting} onPress={submitForm} />
      </ActionBar>
      <DiscardGuard control={control} />
    </>
  );
}
