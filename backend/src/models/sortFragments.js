import sql from 'sql-template-tag';

/**
 * Returns an SQL number that is highest for the first of `orderedValues`. A cursor's row comparison requires
 * every sort key to descend.
 */
export function buildDescendingRank(value, orderedValues) {
  return sql`-array_position(${orderedValues}::text[], ${value})`;
}
