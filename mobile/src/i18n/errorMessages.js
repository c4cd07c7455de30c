import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { NAMESPACES } from './createI18n';

function formatRetryDelay(t, seconds = 0) {
  return seconds > secondsInHour
    ? t('common:duration.hours', { count: Math.ceil(seconds / secondsInHour) })
    : t('common:duration.minutes', { count: Math.ceil(seconds / secondsInMinute) });
}

// Each namespace translates its own feature's codes under `errors` and `validation`, so all are searched.

export function translateError(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown'], {
    ns: NAMESPACES,
    context: error.details?.quota,
    retryDelay: formatRetryDelay(t, error.retryAfterSeconds),
    ...error.details,
  });
}

/** `fieldError` is `{ code, ...values }`, from a schema or from the server. */
export function translateFieldError(t, fieldError) {
  return t([`validation.${fieldError.code}`, 'validation.invalid'], { ns: NAMESPACES, replace: fieldError });
}
