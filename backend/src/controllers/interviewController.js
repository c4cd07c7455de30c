import {
  interviewProposalSchema,
  interviewTimeSchema,
} from '@chairwell/common/schemas/applicationSchemas.js';
import { idParamsSchema } from '@chairwell/common/schemas/baseSchemas.js';
import { cancelInterview } from '../services/interviewCancellationService.js';
import { proposeInterview, scheduleInterview } from '../services/interviewService.js';
import { parseInput } from '../utils/parseInput.js';

export async function saveProposal(request, response) {
  const { id: applicationId } = parseInput(idParamsSchema, request.params);
  const proposal = parseInput(interviewProposalSchema, request.body);
  const actorId = request.user.id;
  response.json(await proposeInterview(request.app.locals, { applicationId, actorId, proposal }));
}

export async function selectTime(request, response) {
  const { id: applicationId } = parseInput(idParamsSchema, request.params);
  const { startsAt } = parseInput(interviewTimeSchema, request.body);
  const actorId = request.user.id;
  response.json(await scheduleInterview(request.app.locals, { applicationId, actorId, startsAt }));
}

export async function deleteInterview(request, response) {
  const { id: applicationId } = parseInput(idParamsSchema, request.params);
  response.json(await cancelInterview(request.app.locals, { applicationId, actorId: request.user.id }));
}
