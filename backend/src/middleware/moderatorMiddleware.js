import { ApiError } from '../utils/apiError.js';

export function requireModerator(request, response, next) {
  if (!request.user.isModerator) {
    throw new ApiError(403, 'moderator_required', `user "${request.user.id}" is not a moderator`);
  }
  next();
}
