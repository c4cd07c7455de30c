function classifyIssue(issue) {
  if (issue.code === 'custom') {
    return { code: 'invalid', ...issue.params };
  }
  if (issue.input == null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_big') {
    return { code: issue.origin === 'string' ? 'too_long' : 'too_big', limit: issue.maximum };
  }
  if (issue.code === 'too_small' && !issue.inclusive) {
    return { code: 'not_greater', limit: issue.minimum };
  }
  if (issue.code === 'too_small') {
    return { code: issue.origin === 'string' ? 'too_short' : 'too_small', limit: issue.minimum };
  }
  return { code: 'invalid' };
}

/**
 * Validates `input` against `schema`. Returns `{ values }`, or `{ fields }`, which maps each invalid field's
 * name to its first error: `{ code, message, limit? }`.
 */
export function validateInput(schema, input) {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return { values: result.data };
  }
  const fields = {};
  for (const issue of result.error.issues) {
    const fieldName = issue.path[0] ?? 'body';
    fields[fieldName] ??= { ...classifyIssue(issue), message: issue.message };
  }
  return { fields };
}
