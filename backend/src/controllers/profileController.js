import { profileParamsSchema, profileSchema } from '@chairwell/common/schemas/profileSchemas.js';
import { findOwnProfile } from '../models/profileModel.js';
import { getReadableProfile, saveProfile } from '../services/profileService.js';
import { NotFoundError } from '../utils/apiError.js';
import { parseInput } from '../utils/parseInput.js';

export async function getOwnProfile(request, response) {
  const profile = await findOwnProfile(request.app.locals.pool, request.user.id);
  if (!profile) {
    throw new NotFoundError('profile', request.user.id);
  }
  response.json(profile);
}

export async function saveOwnProfile(request, response) {
  const values = parseInput(profileSchema, request.body);
  response.json(await saveProfile(request.app.locals, request.user.id, values));
}

export async function getProfile(request, response) {
  const { userId } = parseInput(profileParamsSchema, request.params);
  response.json(await getReadableProfile(request.app.locals, { userId, viewerId: request.user.id }));
}
