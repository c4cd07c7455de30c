import { fireEvent, screen } from '@testing-library/react-native';
import { PagedList } from '../../src/components/ui/PagedList';
import { renderComponent } from '../support/renderComponent';

test.each([
  [{}, 1],
  [{ hasNextPage: false }, 0],
  [{ isFetchingNextPage: true }, 0],
  [{ isFetchNextPageError: true }, 0],
])('reaching the end of a list with %j requests %d pages', (queryState, expectedCallCount) => {
  const query = { data: [], hasNextPage: true, fetchNextPage: jest.fn(), ...queryState };
  renderComponent(<PagedList testID="list" query={query} />);

  fireEvent(screen.getByTestId('list'), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(expectedCallCount);
});
