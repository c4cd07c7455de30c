import { runInTransaction } from '../models/database.js';
import * as gazetteerImportModel from '../models/gazetteerImportModel.js';

/** Increment after a change to the source packages or to `normalizeName`, so that the next run reimports. */
export const GAZETTEER_VERSION = 1;

/** Replaces the gazetteer in one transaction, unless it is current. Returns whether it imported. */
export async function importGazetteer(pool) {
  const hasImported = await runInTransaction(pool, async (transaction) => {
    if ((await gazetteerImportModel.lockGazetteerVersion(transaction)) === GAZETTEER_VERSION) {
      return false;
    }
    // Loaded on demand, because the postal code packages are 12 MB of JavaScript.
    const { readGazetteerRows } = await import('./readGazetteerRows.js');
    const rows = await readGazetteerRows();
    await gazetteerImportModel.replaceGazetteer(transaction, { ...rows, version: GAZETTEER_VERSION });
    return true;
  });
  if (hasImported) {
    await gazetteerImportModel.vacuumGazetteer(pool);
  }
  return hasImported;
}
