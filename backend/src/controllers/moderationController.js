import { idParamsSchema, idSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { reportActionSchema, reportQuerySchema } from '@chairwell/common/schemas/reportSchemas.js';
import { findReportPhoto, listQueuedReports } from '../models/reportQueueModel.js';
import { listSuspendedUsers } from '../models/suspensionModel.js';
import { applyReportAction, getReportForReview } from '../services/moderationService.js';
import { reinstateUser } from '../services/suspensionService.js';
import { NotFoundError } from '../utils/apiError.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

const photoParamsSchema = idParamsSchema.extend({ mediaId: idSchema });

export async function listReports(request, response) {
  const { status, limit, cursor } = parseInput(reportQuerySchema, request.query);
  const rows = await listQueuedReports(request.app.locals.pool, {
    moderatorId: request.user.id,
    status,
    limit,
    sortKey: decodeCursor(cursor),
  });
  response.json(
    buildPage(rows, limit, ({ id, createdAt, resolvedAt }) => ({ timestamp: resolvedAt ?? createdAt, id })),
  );
}

export async function getReport(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  response.json(
    await getReportForReview(request.app.locals.pool, { reportId: id, moderatorId: request.user.id }),
  );
}

export async function getReportPhoto(request, response) {
  const { id, mediaId } = parseInput(photoParamsSchema, request.params);
  const photo = await findReportPhoto(request.app.locals.pool, {
    reportId: id,
    mediaId,
    moderatorId: request.user.id,
  });
  if (!photo) {
    throw new NotFoundError('report photo', mediaId);
  }
  response.type(photo.mime).send(photo.bytes);
}

export async function createAction(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  const { action } = parseInput(reportActionSchema, request.body);
  response.json(
    await applyReportAction(request.app.locals, { reportId: id, moderatorId: request.user.id, action }),
  );
}

export async function listSuspensions(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const rows = await listSuspendedUsers(request.app.locals.pool, { limit, sortKey: decodeCursor(cursor) });
  response.json(buildPage(rows, limit, ({ id, suspendedAt }) => ({ timestamp: suspendedAt, id })));
}

export async function deleteSuspension(request, response) {
  const { id } = parseInput(idParamsSchema, request.params);
  await reinstateUser(request.app.locals, { userId: id, moderatorId: request.user.id });
  response.status(204).end();
}
