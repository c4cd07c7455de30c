import { BYTES_PER_MEGABYTE } from '@chairwell/common/limits.js';
import { LRUCache } from 'lru-cache';
import { Piscina } from 'piscina';
import { ApiError } from '../utils/apiError.js';

const MAX_CACHE_BYTES = 64 * BYTES_PER_MEGABYTE;
const MAX_QUEUED_TILES = 1000;
const WORKER_IDLE_TIMEOUT_MS = 60 * 60_000;
const LOWEST_PRIORITY = 19;

// The worker loads several hundred megabytes of geometry, so it starts with the first tile and stops when idle.
// An idle worker does not keep the process alive.
const workerPool = new Piscina({
  filename: new URL('../tiles/tileWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  // Only Linux sets the priority of a single thread; elsewhere it would apply to the whole process.
  niceIncrement: process.platform === 'linux' ? LOWEST_PRIORITY : 0,
});

async function renderTile(tile) {
  if (workerPool.queueSize >= MAX_QUEUED_TILES) {
    throw new ApiError(503, 'unavailable', `the tile queue is at its limit of ${MAX_QUEUED_TILES}`, {
      retryAfterSeconds: 10,
    });
  }
  return Buffer.from(await workerPool.run(tile));
}

const tileCache = new LRUCache({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: (png) => png.length,
  fetchMethod: (key, staleValue, { context: tile }) => renderTile(tile),
  // Otherwise, evicting an entry that is still being rendered rejects its requests.
  ignoreFetchAbort: true,
});

/** Returns the tile as a PNG. Concurrent requests for one tile share a rendering. */
export function getTileImage({ theme, z, x, y }) {
  return tileCache.fetch(`${theme}/${z}/${x}/${y}`, { context: { theme, z, x, y } });
}
