import { pingDatabase } from '../models/healthModel.js';

export function getHealth(request, response) {
  response.json({ status: 'ok' });
}

export async function getReadiness(request, response) {
  await pingDatabase(request.app.locals.pool);
  response.json({ status: 'ready' });
}
