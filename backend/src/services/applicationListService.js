import { APPLICATION_STATUSES } from '@chairwell/common/applicationStatus.js';
import { idSchema } from '@chairwell/common/schemas/baseSchemas.js';
import * as z from 'zod';
import { listReceivedApplications, listSentApplications } from '../models/applicationListModel.js';
import { isListingOwner } from '../models/listingReadModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { buildPage, cursorTimestampSchema, decodeCursor } from '../utils/pagination.js';

const sortKeySchema = z.object({
  status: z.enum(APPLICATION_STATUSES),
  timestamp: cursorTimestampSchema,
  id: idSchema,
});

async function readPage(pool, listRows, { cursor, ...criteria }) {
  const rows = await listRows(pool, { ...criteria, after: decodeCursor(cursor, sortKeySchema) });
  return buildPage(rows, criteria.limit, ({ status, createdAt, id }) => ({
    status,
    timestamp: createdAt,
    id,
  }));
}

/** Lists the applications that an owner received, or that any other user sent. */
export function listUserApplications({ pool }, { user, query }) {
  return user.role === 'owner'
    ? readPage(pool, listReceivedApplications, { ...query, ownerId: user.id })
    : readPage(pool, listSentApplications, { ...query, proId: user.id });
}

export async function listListingApplications({ pool }, { listingId, ownerId, query }) {
  if (!(await isListingOwner(pool, { listingId, ownerId }))) {
    throw new NotFoundError('listing', listingId);
  }
  return readPage(pool, listReceivedApplications, { ...query, listingId, ownerId });
}
