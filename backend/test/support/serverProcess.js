import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { waitUntil } from './waitUntil.js';

const BACKEND_SCRIPT_PATH = path.join(import.meta.dirname, '../../src/index.js');
const STARTUP_TIMEOUT_MS = 60_000;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs `scriptPath` in a child process with PORT set, and resolves once it answers an HTTP request. */
export async function startServerProcess({ scriptPath = BACKEND_SCRIPT_PATH, environment }) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const childProcess = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(childProcess, 'exit');

  function killProcess() {
    childProcess.kill('SIGKILL');
  }

  process.once('exit', killProcess);
  exit.then(() => process.off('exit', killProcess));
  await waitUntil(() => fetch(`${url}/health`).catch(() => null), STARTUP_TIMEOUT_MS);

  return {
    url,
    isRunning: () => childProcess.exitCode === null && childProcess.signalCode === null,
    getMemoryMegabytes: () => Number(execFileSync('ps', ['-o', 'rss=', '-p', childProcess.pid])) / 1024,
    /** Resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      childProcess.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
