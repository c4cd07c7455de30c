import { randomUUID } from 'node:crypto';
import { NotFoundError } from '@chairwell/backend/src/utils/apiError.js';

function createTable(entityName) {
  const rowsById = new Map();

  /** Returns the rows that have every defined value of `filter`, newest first. */
  function listRows(filter = {}) {
    const conditions = Object.entries(filter).filter(([, value]) => value !== undefined);
    return [...rowsById.values()]
      .filter((row) => conditions.every(([name, value]) => row[name] === value))
      .reverse();
  }

  return {
    listRows,
    findRow: (filter) => listRows(filter)[0],
    deleteRows: (filter) => listRows(filter).forEach((row) => rowsById.delete(row.id)),

    /** Throws a 404 if the row is absent or not accessible. */
    getRow(id, isAccessible = () => true) {
      const row = rowsById.get(id);
      if (!row || !isAccessible(row)) {
        throw new NotFoundError(entityName, id);
      }
      return row;
    },

    /** Inserts a row, or updates the row that has `id`. */
    saveRow({ id = randomUUID(), ...values }) {
      rowsById.set(id, { id, createdAt: new Date(), ...rowsById.get(id), ...values });
      return rowsById.get(id);
    },
  };
}

export function createMemoryStore() {
  const blocks = createTable('block');
  return {
    signInCodesByEmail: new Map(),
    sessions: createTable('session'),
    users: createTable('user'),
    profiles: createTable('profile'),
    businesses: createTable('business'),
    listings: createTable('listing'),
    applications: createTable('application'),
    reports: createTable('report'),
    blocks,
    isPairBlocked: (...userIds) =>
      blocks
        .listRows()
        .some(({ blockerId, blockedId }) => userIds.includes(blockerId) && userIds.includes(blockedId)),
  };
}
