import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { PortfolioCard } from '../../components/profile/PortfolioCard';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';

export default function EditPortfolioScreen() {
  const { t } = useTranslation('profile');
  // Nothing is submitted. The form holds the unfinished uploads, so that leaving with one asks first.
  const { control } = useForm({ defaultValues: { portfolioUploads: [] } });
  return (
    <Screen header={<Header title={t('portfolio.edit')} />}>
      <ScrollContent>
        <PortfolioCard control={control} />
      </ScrollContent>
      <DiscardGuard control={control} />
    </Screen>
  );
}
