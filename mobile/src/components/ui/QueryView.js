import { QueryFallback } from './QueryFallback';
import { RefetchErrorBanner } from './RefetchErrorBanner';
import { ScrollContent } from './ScrollContent';

/** The body of a screen that shows one query. Renders `children(data)` once there is data. */
export function QueryView({ query, children }) {
  // A 404 also hides cached data, because access to it has ended.
  if (query.data === undefined || query.error?.status === 404) {
    return (
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    );
  }
  return (
    <>
      <RefetchErrorBanner query={query} />
      {children(query.data)}
    </>
  );
}
