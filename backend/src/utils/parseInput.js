import { validateInput } from '@chairwell/common/fieldErrors.js';
import { ValidationError } from './apiError.js';

/** Returns `input` parsed by `schema`, or throws a ValidationError. An absent request body counts as `{}`. */
export function parseInput(schema, input = {}) {
  const { values, fields } = validateInput(schema, input);
  if (fields) {
    throw new ValidationError(fields);
  }
  return values;
}
