export const MAX_QUERY_LENGTH = 200;
export const MAX_SAVED_SEARCHES = 10;
export const MAX_SAVED_LISTINGS = 500;

/** `minPay` has the unit of exactly one pay type. Rent is a cost, so it has no minimum. */
export function isMinPayAllowed(payTypes) {
  return payTypes.length === 1 && payTypes[0] !== 'rent';
}

/** Drops each criterion that restricts nothing: null, undefined, an empty string or an empty array. */
export function omitEmptyCriteria(criteria) {
  return Object.fromEntries(
    Object.entries(criteria).filter(([, value]) => value != null && value.length !== 0),
  );
}

function serializeCriteria(criteria) {
  const entries = Object.entries(omitEmptyCriteria(criteria));
  return JSON.stringify(entries.map(([name, value]) => [name, [value].flat().sort()]).sort());
}

/** Ignores empty criteria, and the order of keys and of array elements. */
export function areCriteriaEqual(firstCriteria, secondCriteria) {
  return serializeCriteria(firstCriteria) === serializeCriteria(secondCriteria);
}
