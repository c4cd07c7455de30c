import { getBody } from './getBody.js';

/** Returns every item of the list at `path`, requesting one item per page. */
export async function fetchAllPages(account, path, query) {
  const { items, nextCursor } = await getBody(account.api.get(path).query({ limit: 1, ...query }));
  return nextCursor
    ? [...items, ...(await fetchAllPages(account, path, { ...query, cursor: nextCursor }))]
    : items;
}
