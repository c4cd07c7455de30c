import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { invalidateResources } from '../services/queryCache';

/** GETs `path`. `resource` is the name under which mutations and socket events invalidate the query. */
export function useApiQuery(resource, path, { params, ...queryOptions } = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: [resource, path, params ?? {}],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    ...queryOptions,
  });
}

function flattenPages(data) {
  return data.pages.flatMap((page) => page.items);
}

/** GETs a cursor-paged list. The result's `data` is the items of all loaded pages. */
export function usePagedQuery(resource, path, { params, ...queryOptions } = {}) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [resource, path, params ?? {}, 'pages'],
    queryFn: ({ pageParam, signal }) => api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...queryOptions,
  });
}

/** Calls `sendRequest(api, variables)`, and settles after the `invalidatedResources` are refetched. */
export function useApiMutation(sendRequest, invalidatedResources = []) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    onSuccess: () => invalidateResources(queryClient, invalidatedResources),
  });
}
