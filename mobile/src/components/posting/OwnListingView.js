import { Redirect } from 'expo-router';
import { useSession } from '../../hooks/useSession';
import { QueryView } from '../ui/QueryView';

/** A QueryView of a listing that the user can manage. Any other user is redirected to its detail screen. */
export function OwnListingView({ query, children }) {
  const { user } = useSession();
  return (
    <QueryView query={query}>
      {(listing) =>
        user.role === 'owner' && listing.ownerId === user.id ? (
          children(listing)
        ) : (
          <Redirect href={`/listings/${listing.id}`} />
        )
      }
    </QueryView>
  );
}
