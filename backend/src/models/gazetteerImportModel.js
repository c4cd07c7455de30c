import sql, { join, raw } from 'sql-template-tag';
import { executeStatement, queryRow } from './database.js';

const BATCH_SIZE = 25_000;

// Each maps a row's keys to their SQL types, in the table's column order.
const CITY_TYPES = {
  id: 'int',
  name: 'text',
  regionCode: 'text',
  countryCode: 'text',
  timeZone: 'text',
  population: 'int',
  isDistrict: 'boolean',
  lat: 'float8',
  lng: 'float8',
};
const NAME_TYPES = { name: 'text', cityId: 'int', population: 'int', isPrimary: 'boolean' };
const POSTAL_CODE_TYPES = { code: 'text', label: 'text', areaCode: 'text', lat: 'float8', lng: 'float8' };

async function replaceRows(transaction, { tableName, types, rows }) {
  // Unlike TRUNCATE, DELETE lets a running server read the old rows until the commit.
  await executeStatement(transaction, sql`DELETE FROM ${raw(tableName)}`);
  for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
    const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
    const arrays = Object.entries(types).map(
      ([key, type]) => sql`${batch.map((row) => row[key])}::${raw(type)}[]`,
    );
    await executeStatement(
      transaction,
      sql`INSERT INTO ${raw(tableName)} SELECT * FROM unnest(${join(arrays)})`,
    );
  }
}

/** Returns the imported version. The row lock serializes concurrent imports. */
export async function lockGazetteerVersion(transaction) {
  const { version } = await queryRow(transaction, sql`SELECT version FROM gazetteer_version FOR UPDATE`);
  return version;
}

export async function replaceGazetteer(transaction, { cities, names, postalCodes, version }) {
  await replaceRows(transaction, { tableName: 'cities', types: CITY_TYPES, rows: cities });
  await replaceRows(transaction, { tableName: 'city_names', types: NAME_TYPES, rows: names });
  await replaceRows(transaction, { tableName: 'postal_codes', types: POSTAL_CODE_TYPES, rows: postalCodes });
  await executeStatement(transaction, sql`UPDATE gazetteer_version SET version = ${version}`);
}

/** Updates the planner's statistics and the visibility map, which index-only scans need. */
export async function vacuumGazetteer(pool) {
  await pool.query('VACUUM ANALYZE cities, city_names, postal_codes');
}
