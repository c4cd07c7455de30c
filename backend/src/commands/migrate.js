import { applyMigrations } from '../config/migrations.js';
import { importGazetteer } from '../gazetteer/importGazetteer.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  const migrationNames = await applyMigrations(pool);
  console.log(`Applied ${migrationNames.length} migrations.`);
  const hasImported = await importGazetteer(pool);
  console.log(hasImported ? 'Imported the gazetteer.' : 'The gazetteer is up to date.');
});
