import { useSearchResults } from '../../hooks/useSearch';
import { ListingCard } from '../listing/ListingCard';
import { PagedList } from '../ui/PagedList';
import { BoothRentLink } from './BoothRentLink';
import { NoResults } from './NoResults';

export function SearchResultList({ criteria }) {
  const query = useSearchResults(criteria);
  return (
    <PagedList
      // A new key starts each search at the top of its list.
      key={JSON.stringify(criteria)}
      query={query}
      renderItem={(listing) => <ListingCard listing={listing} />}
      header={criteria.kind === 'rental' ? <BoothRentLink radiusKm={criteria.radiusKm} /> : null}
      emptyState={<NoResults criteria={criteria} />}
      keyboardDismissMode="on-drag"
    />
  );
}
