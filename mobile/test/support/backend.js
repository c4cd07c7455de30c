/** The running test backend: `{ url, inbox, pool, runJob }`. */
export const backend = {};

/** Every export of backend/test/factories. */
export const factories = {};

/** Runs the real backend, with its own database, for the calling test file. Geocoding needs `hasGazetteer`. */
export function setUpBackend(options) {
  beforeAll(async () => {
    const started = await globalThis.startBackend(options);
    Object.assign(backend, started.backend);
    Object.assign(factories, started.factories);
  });
  afterAll(() => backend.stop());
}
