/** An error with an HTTP `status` and a stable `code`, which the app translates. */
export class ApiError extends Error {
  /** `details` holds values for the app's message, such as the limit that was exceeded. */
  constructor(status, code, message, { fields, details, retryAfterSeconds, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.details = details;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** `fields` maps each invalid field's name to `{ code, message }`. */
export class ValidationError extends ApiError {
  constructor(fields) {
    super(400, 'invalid_input', `invalid fields: ${Object.keys(fields).join(', ')}`, { fields });
  }
}

/** Also thrown for an entity that the caller may not read, so that its existence is not revealed. */
export class NotFoundError extends ApiError {
  constructor(entityName, id) {
    super(404, 'not_found', `${entityName} "${id}" was not found`);
  }
}
