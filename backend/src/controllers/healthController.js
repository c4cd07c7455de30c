import { LATEST_MIGRATION_NAME } from '../config/migrations.js';
import { isMigrationApplied } from '../models/healthModel.js';
import { ApiError } from '../utils/apiError.js';

export function getHealth(request, response) {
  response.json({ status: 'ok' });
}

export async function getReadiness(request, response) {
  if (!(await isMigrationApplied(request.app.locals.pool, LATEST_MIGRATION_NAME))) {
    throw new ApiError(503, 'service_unavailable', `migration "${LATEST_MIGRATION_NAME}" is not applied`);
  }
  response.json({ status: 'ready' });
}
