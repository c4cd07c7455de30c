import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPARED_LISTINGS } from '../../hooks/useEarnings';
import { Button } from '../ui/Button';
import { ComparisonPicker } from './ComparisonPicker';

/** Compares the visible listings of `query`, a `usePagedQuery` result, after a selection if there are too many. */
export function CompareButton({ query }) {
  const { t } = useTranslation('earnings');
  const [isPicking, setIsPicking] = useState(false);
  const visibleListings = query.data.filter((listing) => listing.isVisible);
  if (visibleListings.length < 2 && !query.hasNextPage) {
    return null;
  }

  function openComparison(listingIds) {
    setIsPicking(false);
    router.push({ pathname: '/compare', params: { listingIds: listingIds.join(',') } });
  }

  function handlePress() {
    if (visibleListings.length > MAX_COMPARED_LISTINGS || query.hasNextPage) {
      setIsPicking(true);
    } else {
      openComparison(visibleListings.map((listing) => listing.id));
    }
  }

  return (
    <>
      <Button
        icon="git-compare-outline"
        label={t('comparison.title')}
        variant="outline"
        onPress={handlePress}
      />
      {isPicking && (
        <ComparisonPicker
          listings={visibleListings}
          query={query}
          onConfirm={openComparison}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
