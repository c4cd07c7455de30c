import { readConfig } from './config/environment.js';
import { startBackend } from './startBackend.js';

try {
  const backend = await startBackend(readConfig(process.env));
  process.once('SIGINT', backend.stop);
  process.once('SIGTERM', backend.stop);
} catch (error) {
  console.error(error.message || error.code);
  process.exit(1);
}
