import { HomeHeader } from '../../../components/search/HomeHeader';
import { SearchResults } from '../../../components/search/SearchResults';
import { QueryFallback } from '../../../components/ui/QueryFallback';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useOwnProfile } from '../../../hooks/useProfile';
import { useSearchCriteria } from '../../../hooks/useSearch';

export default function HomeScreen() {
  const profileQuery = useOwnProfile();
  const criteria = useSearchCriteria();
  return (
    <Screen header={<HomeHeader />}>
      {criteria ? (
        <SearchResults criteria={criteria} />
      ) : (
        <ScrollContent>
          <QueryFallback query={profileQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}
