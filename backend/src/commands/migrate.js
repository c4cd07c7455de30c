import { applyMigrations } from '../config/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async (pool) => {
  const migrationNames = await applyMigrations(pool);
  console.log(`Applied ${migrationNames.length} migrations.`);
});
