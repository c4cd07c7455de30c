import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useFileSelection } from '../../src/hooks/useFileSelection';

jest.mock('../../src/hooks/useToast', () => ({ useToast: () => ({ showError: jest.fn() }) }));

test('unmounting discards a selection that is still being prepared', async () => {
  const onPick = jest.fn();
  const queryClient = new QueryClient();
  const { result, unmount } = renderHook(() => useFileSelection(onPick), {
    wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>,
  });
  result.current.selectFiles(async () => [{ file: { name: 'fade.jpg' } }]);

  unmount();

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(onPick).not.toHaveBeenCalled();
});
