import Piscina from 'piscina';

/** Bounds memory, and leaves half of libuv's four threads for file reads and password hashing. */
export const DECODE_CONCURRENCY = 2;

const DECODE_TIMEOUT_MS = 60_000;
const WORKER_IDLE_TIMEOUT_MS = 30_000;

// The HEIC and PDF decoders are synchronous, so they run in worker threads, which start on first use.
const pool = new Piscina({
  minThreads: 0,
  maxThreads: DECODE_CONCURRENCY,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
});

/** Calls the default export of `workerFileName`, a module in this directory, with `input`. */
export function runDecoder(workerFileName, input) {
  return pool.run(input, {
    filename: new URL(workerFileName, import.meta.url).href,
    signal: AbortSignal.timeout(DECODE_TIMEOUT_MS),
  });
}
