import { NAMESPACES } from './createI18n';

// Each namespace translates its own feature's codes under `errors` and `validation`, so all are searched.

export function translateError(t, error) {
  const minutes = Math.ceil((error.retryAfterSeconds ?? 0) / 60);
  return t([`errors.${error.code}`, 'errors.unknown'], { ns: NAMESPACES, minutes, ...error.details });
}

/** `fieldError` is `{ code, ...values }`, from a schema or from the server. */
export function translateFieldError(t, fieldError) {
  return t([`validation.${fieldError.code}`, 'validation.invalid'], { ns: NAMESPACES, replace: fieldError });
}
