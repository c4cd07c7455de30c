import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs a command of an installed Expo package, such as `['expo', 'export']`, and returns its standard output. */
export async function runExpoCommand(commandArguments, { directory = PROJECT_DIRECTORY, environment } = {}) {
  const { stdout } = await promisify(execFile)('npx', commandArguments, {
    cwd: directory,
    maxBuffer: 16 * 1024 * 1024,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://api.chairwell.test',
      ...environment,
    },
  });
  return stdout;
}
