import path from 'node:path';
import { TILE_VERSION } from '@chairwell/common/mapTiles.js';
import concurrently from 'concurrently';
import { SEEDED_CITIES, TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins.js';
import { startDevBackend } from './devBackend.js';
import { getLanAddress, PORTS } from './settings.js';

function buildMetroCommand({ name, workspace, options, apiHost }) {
  return {
    name,
    command: `expo start ${options}`,
    cwd: path.join(import.meta.dirname, '../..', workspace),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: `http://${apiHost}:${PORTS.api}`,
    },
  };
}

/** The first tile takes several seconds, which would otherwise delay the first view of the map. */
async function preloadMapData() {
  console.log('Loading the map data...');
  await fetch(`http://127.0.0.1:${PORTS.api}/tiles/${TILE_VERSION}/light/0/0/0.png`, { method: 'HEAD' });
}

function printSummary(lanAddress) {
  console.log(`
Chairwell is running. Ctrl-C stops everything.

  Browser preview   http://localhost:${PORTS.preview}/phone.html
  Metro for phones  http://${lanAddress}:${PORTS.metro}
  API               http://${lanAddress}:${PORTS.api}
  Mail inbox        http://localhost:${PORTS.inbox}

  Professional      ${TEST_LOGINS.professional}
  Owner             ${TEST_LOGINS.owner}
  Moderator         ${TEST_LOGINS.moderator}
  Password          ${TEST_PASSWORD}

  Seeded cities     ${SEEDED_CITIES.join('; ')}
`);
}

/** Resolves when Ctrl-C has stopped both bundlers, and rejects if either exits by itself. */
async function runBundlers(lanAddress) {
  const commands = [
    buildMetroCommand({
      name: 'phone',
      workspace: 'mobile',
      options: `--dev-client --port ${PORTS.metro}`,
      apiHost: lanAddress,
    }),
    buildMetroCommand({
      name: 'preview',
      workspace: 'dev',
      options: `--web --port ${PORTS.preview}`,
      apiHost: 'localhost',
    }),
  ];
  await concurrently(commands, { killOthersOn: ['failure', 'success'] }).result.catch(() => {
    throw new Error('A bundler exited; its output is above.');
  });
}

try {
  const backend = await startDevBackend();
  await preloadMapData();
  const lanAddress = getLanAddress();
  printSummary(lanAddress);
  await runBundlers(lanAddress).finally(backend.stop);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
