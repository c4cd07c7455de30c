import {
  getParticipantRole,
  isApplicationActive,
  isTransitionAllowed,
} from '@chairwell/common/applicationStatus.js';
import { writeStatusChanges } from '../models/applicationModel.js';
import { ApiError } from '../utils/apiError.js';
import { modifyApplication } from './applicationAccessService.js';
import { notifyCounterparts } from './applicationNotificationService.js';
import { cancelUpcomingInterviews } from './interviewCancellationService.js';

export function assertTransitionAllowed({ application, status, actorId }) {
  const role = getParticipantRole(application, actorId);
  if (!isTransitionAllowed({ fromStatus: application.status, toStatus: status, role })) {
    const message = `role "${role}" cannot change status from "${application.status}" to "${status}"`;
    throw new ApiError(409, 'invalid_transition', message);
  }
}

/** Sets the `status` of locked `applications`, with their StatusEvents, notifications and cancellations. */
export async function transitionApplications(dependencies, transaction, { applications, status, actorId }) {
  await writeStatusChanges(transaction, {
    applicationIds: applications.map(({ id }) => id),
    status,
    actorId,
  });
  await notifyCounterparts(dependencies, transaction, {
    applications,
    actorId,
    type: 'application_status_changed',
    details: { status },
  });
  if (!isApplicationActive(status)) {
    await cancelUpcomingInterviews(dependencies, transaction, { applications, actorId });
  }
}

export function changeApplicationStatus(dependencies, { applicationId, actorId, status }) {
  return modifyApplication(dependencies, { applicationId, actorId }, async (transaction, application) => {
    if (application.status !== status) {
      assertTransitionAllowed({ application, status, actorId });
      await transitionApplications(dependencies, transaction, {
        applications: [application],
        status,
        actorId,
      });
    }
  });
}

/** Changes "submitted" to "viewed" when `actorId` is the owner, and otherwise changes nothing. */
export function viewApplication(dependencies, { applicationId, actorId }) {
  return modifyApplication(dependencies, { applicationId, actorId }, async (transaction, application) => {
    if (application.status === 'submitted' && application.ownerId === actorId) {
      await transitionApplications(dependencies, transaction, {
        applications: [application],
        status: 'viewed',
        actorId,
      });
    }
  });
}
