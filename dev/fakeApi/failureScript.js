import { ApiError } from '@chairwell/backend/src/utils/apiError.js';

export function createFailureScript() {
  const failuresByRoute = new Map();

  /** `route` is a method and a path, such as "POST /listings". `failure` is a 5xx status or "timeout". */
  function failNextRequest(route, failure) {
    failuresByRoute.set(route, [...(failuresByRoute.get(route) ?? []), failure]);
  }

  /** A request that is scripted to time out gets no response. */
  function applyScriptedFailure(request, response, next) {
    const failure = failuresByRoute.get(`${request.method} ${request.path}`)?.shift();
    if (failure === undefined) {
      next();
    } else if (failure !== 'timeout') {
      next(new ApiError(failure, 'internal_error', `scripted failure with status ${failure}`));
    }
  }

  return { failNextRequest, applyScriptedFailure };
}
