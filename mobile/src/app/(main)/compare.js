import { idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Comparison } from '../../components/earnings/Comparison';
import { Header } from '../../components/ui/Header';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { MAX_COMPARED_LISTINGS, useComparedListings } from '../../hooks/useEarnings';

function parseListingIds(parameter) {
  const validIds = String(parameter)
    .split(',')
    .filter((id) => idSchema.safeParse(id).success);
  return [...new Set(validIds)].slice(0, MAX_COMPARED_LISTINGS);
}

export default function ComparisonScreen() {
  const { t } = useTranslation('earnings');
  const listingIds = parseListingIds(useLocalSearchParams().listingIds);
  const listingsQuery = useComparedListings(listingIds);
  if (listingIds.length === 0) {
    return <Redirect href="/" />;
  }
  return (
    <Screen header={<Header title={t('comparison.title')} />}>
      <QueryView query={listingsQuery}>{(listings) => <Comparison listings={listings} />}</QueryView>
    </Screen>
  );
}
