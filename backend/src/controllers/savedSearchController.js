import { idParamsSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { savedSearchLabelSchema, searchCriteriaSchema } from '@chairwell/common/schemas/searchSchemas.js';
import { findSavedSearches } from '../models/savedSearchModel.js';
import { removeSavedSearch, saveSearch } from '../services/savedSearchService.js';
import { parseInput } from '../utils/parseInput.js';

/** MAX_SAVED_SEARCHES is below the default page size, so there is only one page. */
export async function listSavedSearches(request, response) {
  const items = await findSavedSearches(request.app.locals.pool, request.user.id);
  response.json({ items, nextCursor: null });
}

export async function createSavedSearch(request, response) {
  const criteria = parseInput(searchCriteriaSchema, request.body);
  const { locationLabel } = parseInput(savedSearchLabelSchema, request.body);
  const { savedSearch, isCreated } = await saveSearch(request.app.locals, {
    userId: request.user.id,
    locationLabel,
    criteria,
  });
  response.status(isCreated ? 201 : 200).json(savedSearch);
}

export async function deleteSavedSearch(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await removeSavedSearch(request.app.locals, { userId: request.user.id, id });
  response.sendStatus(204);
}
