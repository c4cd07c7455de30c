// Android cannot read back an AsyncStorage value over 2 MB, and a character takes up to 3 bytes.
export const MAX_QUERIES_LENGTH = 650_000;

/** Serializes a persisted query client with the most recently updated queries that fit in storage. */
export function serializeCache({ clientState, ...metadata }) {
  const newestFirstQueries = [...clientState.queries].sort(
    (left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
  const queries = [];
  let totalLength = 0;
  for (const query of newestFirstQueries) {
    const { length } = JSON.stringify(query);
    if (totalLength + length <= MAX_QUERIES_LENGTH) {
      queries.push(query);
      totalLength += length;
    }
  }
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}
