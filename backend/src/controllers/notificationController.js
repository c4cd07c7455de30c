import { pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';
import { notificationSelectionSchema } from '@chairwell/common/schemas/notificationSchemas.js';
import * as notificationModel from '../models/notificationModel.js';
import { buildPage, decodeCursor } from '../utils/pagination.js';
import { parseInput } from '../utils/parseInput.js';

export async function listNotifications(request, response) {
  const { limit, cursor } = parseInput(pageQuerySchema, request.query);
  const rows = await notificationModel.listNotifications(request.app.locals.pool, {
    userId: request.user.id,
    sortKey: decodeCursor(cursor),
    limit,
  });
  response.json(buildPage(rows, limit, ({ createdAt, id }) => ({ timestamp: createdAt, id })));
}

export async function countUnreadNotifications(request, response) {
  const { pool } = request.app.locals;
  response.json({ unreadCount: await notificationModel.countUnreadNotifications(pool, request.user.id) });
}

export async function setNotificationsRead(request, response) {
  const { pool } = request.app.locals;
  const selection = parseInput(notificationSelectionSchema, request.body);
  await notificationModel.setNotificationsRead(pool, { ...selection, userId: request.user.id });
  response.sendStatus(204);
}
