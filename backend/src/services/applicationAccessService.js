import { getParticipantRole } from '@chairwell/common/applicationStatus.js';
import { lockApplication } from '../models/applicationModel.js';
import { findReadableApplication } from '../models/applicationReadModel.js';
import { runInTransaction } from '../models/database.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';

export async function getApplication({ pool }, { applicationId, viewerId }) {
  const application = await findReadableApplication(pool, { applicationId, viewerId });
  if (!application) {
    throw new NotFoundError('application', applicationId);
  }
  return application;
}

/**
 * Calls `operation(transaction, application)` with the application locked, and returns the resulting Application.
 * `actorId` must be a participant, and must have `requiredRole` in the application if that is given.
 */
export function modifyApplication({ pool }, { applicationId, actorId, requiredRole }, operation) {
  return runInTransaction(pool, async (transaction) => {
    const application = await lockApplication(transaction, { applicationId, viewerId: actorId });
    if (!application) {
      throw new NotFoundError('application', applicationId);
    }
    const role = getParticipantRole(application, actorId);
    if (requiredRole && role !== requiredRole) {
      throw new ApiError(403, 'wrong_role', `participant role must be "${requiredRole}", but is "${role}"`);
    }
    await operation(transaction, application);
    return findReadableApplication(transaction, { applicationId, viewerId: actorId });
  });
}
