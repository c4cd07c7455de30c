import { useSearchState } from '../../hooks/useSearch';
import { ListingsMap } from '../map/ListingsMap';
import { SearchResultList } from './SearchResultList';
import { SearchToolbar } from './SearchToolbar';

export function SearchResults({ criteria }) {
  const { isMapVisible, updateSearch } = useSearchState();
  return (
    <>
      <SearchToolbar criteria={criteria} />
      {isMapVisible ? (
        <ListingsMap
          criteria={criteria}
          onSearchArea={({ lat, lng }) => updateSearch({ origin: { label: '', lat, lng } })}
        />
      ) : (
        <SearchResultList criteria={criteria} />
      )}
    </>
  );
}
