import { preferencesSchema, roleChangeSchema } from '@chairwell/common/schemas/userSchemas.js';
import * as userModel from '../models/userModel.js';
import { changeRole } from '../services/roleService.js';
import { parseInput } from '../utils/parseInput.js';

export async function getCurrentUser(request, response) {
  response.json(await userModel.findUser(request.app.locals.pool, request.user.id));
}

export async function updatePreferences(request, response) {
  const { pool } = request.app.locals;
  const preferences = parseInput(preferencesSchema, request.body);
  await userModel.updatePreferences(pool, request.user.id, preferences);
  response.json(await userModel.findUser(pool, request.user.id));
}

export async function updateRole(request, response) {
  const { role } = parseInput(roleChangeSchema, request.body);
  response.json(await changeRole(request.app.locals, { userId: request.user.id, role }));
}
