import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { invalidateResources } from '../../src/services/queryCache';

test('invalidateResources discards a first response that was requested before it', async () => {
  const queryClient = new QueryClient();
  const queryFn = jest.fn().mockResolvedValueOnce('before the write').mockResolvedValue('after the write');
  new QueryObserver(queryClient, { queryKey: ['saved'], queryFn }).subscribe(() => {});

  await invalidateResources(queryClient, ['saved']);

  expect(queryClient.getQueryData(['saved'])).toBe('after the write');
});
