import { readdirSync } from 'node:fs';
import { TestEnvironment } from 'jest-environment-node';

const BACKEND_TEST_URL = new URL('../../../backend/test/', import.meta.url);

async function importFactories() {
  const directoryUrl = new URL('factories/', BACKEND_TEST_URL);
  const modules = await Promise.all(
    readdirSync(directoryUrl).map((fileName) => import(new URL(fileName, directoryUrl))),
  );
  return Object.assign({}, ...modules);
}

async function startBackend({ hasGazetteer, environment } = {}) {
  const { startTestBackend } = await import('@chairwell/backend/test/support/testBackend.js');
  const { GAZETTEER_TEMPLATE } = await import('@chairwell/backend/test/support/gazetteerTemplate.js');
  const backend = await startTestBackend({
    environment,
    template: hasGazetteer ? GAZETTEER_TEMPLATE : undefined,
  });
  return { backend, factories: await importFactories() };
}

async function startFakeApi() {
  const fakeApiModule = await import('../../../dev/fakeApi/index.js');
  return { fakeApi: await fakeApiModule.startFakeApi(), factories: await importFactories() };
}

/** Lets a test start the real backend or the fake API, as plain Node modules outside Jest's module sandbox. */
export default class BackendEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  #timers = [];

  async setup() {
    await super.setup();
    this.global.startBackend = startBackend;
    this.global.startFakeApi = startFakeApi;
    this.global.setTimeout = (...timerArguments) => {
      const timer = setTimeout(...timerArguments);
      this.#timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    // A pending timer, such as the query cache's, would keep the worker alive and the file's modules in memory.
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
}
