// A connection keeps every prepared statement in memory, and search filters combine into thousands of texts.
const MAX_PREPARED_STATEMENTS = 500;

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `chairwell_${statementNames.size}`);
  }
  return statementNames.get(text);
}

function convertToCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

function sendStatement(database, { text, values }) {
  return database.query({ name: getStatementName(text), text, values, rowMode: 'array' });
}

/** Runs an `sql` tagged `statement` on a pool or a transaction, and returns its rows with camelCase keys. */
export async function queryRows(database, statement) {
  const { fields, rows } = await sendStatement(database, statement);
  const keys = fields.map((field) => convertToCamelCase(field.name));
  return rows.map((values) => {
    const row = {};
    keys.forEach((key, index) => {
      row[key] = values[index];
    });
    return row;
  });
}

/** Returns the first row of `statement`, or null. */
export async function queryRow(database, statement) {
  const rows = await queryRows(database, statement);
  return rows[0] ?? null;
}

/** Returns the number of rows that `statement` affected. */
export async function executeStatement(database, statement) {
  const { rowCount } = await sendStatement(database, statement);
  return rowCount;
}

/**
 * Calls `operation(transaction)` between BEGIN and COMMIT, and returns its result. A callback passed to
 * `transaction.afterCommit` runs only if the commit succeeds. `operation` must not query `pool`: concurrent
 * transactions that each wait for a second connection exhaust it.
 */
export async function runInTransaction(pool, operation) {
  const client = await pool.connect();
  const commitCallbacks = [];
  let result;
  try {
    await client.query('BEGIN');
    result = await operation({
      query: client.query.bind(client),
      afterCommit: (callback) => commitCallbacks.push(callback),
    });
    await client.query('COMMIT');
  } catch (error) {
    // ROLLBACK fails only on a lost connection, which the pool discards; `error` is the cause to report.
    await client.query('ROLLBACK').catch(() => {});
    throw error;
  } finally {
    client.release();
  }
  commitCallbacks.forEach((callback) => callback());
  return result;
}
