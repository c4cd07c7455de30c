import { getPasswordChangeSchema } from '@chairwell/common/schemas/accountSchemas.js';
import { getClientAddress } from '../middleware/rateLimitMiddleware.js';
import { findUser } from '../models/userModel.js';
import { deleteAccount } from '../services/accountDeletionService.js';
import { createAccountArchive } from '../services/accountExportService.js';
import { changePassword } from '../services/passwordChangeService.js';
import { NotFoundError } from '../utils/apiError.js';
import { parseInput } from '../utils/parseInput.js';
import { sendMediaFile } from '../utils/sendMediaFile.js';

export async function updatePassword(request, response) {
  const { id, sessionId } = request.user;
  const user = await findUser(request.app.locals.pool, id);
  if (!user) {
    throw new NotFoundError('user', id);
  }
  const passwords = parseInput(getPasswordChangeSchema(user), request.body);
  await changePassword(request.app.locals, {
    ...passwords,
    user,
    sessionId,
    clientAddress: getClientAddress(request),
  });
  response.status(204).end();
}

export async function exportAccountData(request, response) {
  const stream = await createAccountArchive(request.app.locals, request.user.id);
  await sendMediaFile(response, { stream, mime: 'application/zip' });
}

export async function deleteCurrentUser(request, response) {
  await deleteAccount(request.app.locals, request.user.id);
  response.status(202).end();
}

export function getSupportContact(request, response) {
  response.json({ supportEmail: request.app.locals.config.supportEmail });
}
