import { once } from 'node:events';
import { GAZETTEER_TEMPLATE } from '@chairwell/backend/test/support/gazetteerTemplate.js';
import { startTestBackend } from '@chairwell/backend/test/support/testBackend.js';
import { test as baseTest } from '@playwright/test';
import express from 'express';
import { PREVIEW_DIRECTORY } from './previewDirectory.js';

async function startPreviewServer() {
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

/** Runs in the page before the app starts. */
function initializePreview({ apiUrl, storedItems }) {
  globalThis.CHAIRWELL_API_URL = apiUrl;
  Object.entries(storedItems).forEach(([key, value]) => localStorage.setItem(key, value));
}

async function getSessionItems(account) {
  return { 'chairwell.token': account.token, 'chairwell.user': (await account.api.get('/me')).text };
}

export const test = baseTest.extend({
  /** The real backend, which the factories accept, with the preview served at `previewUrl`. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
    async ({}, provideFixture) => {
      const previewServer = await startPreviewServer();
      const previewUrl = `http://127.0.0.1:${previewServer.address().port}`;
      const backend = await startTestBackend({
        template: GAZETTEER_TEMPLATE,
        environment: { CORS_ORIGINS: previewUrl },
      });
      await provideFixture({ ...backend, previewUrl });
      previewServer.close();
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a new browser context, as on a separate phone, signed in as `account` if given. */
  openApp: async ({ backend, browser }, provideFixture) => {
    const contexts = [];
    await provideFixture(
      async ({ account, path = '/', storedItems, safeAreaInsets, ...contextOptions } = {}) => {
        const context = await browser.newContext(contextOptions);
        contexts.push(context);
        const sessionItems = account && (await getSessionItems(account));
        await context.addInitScript(initializePreview, {
          apiUrl: backend.url,
          storedItems: { ...storedItems, ...sessionItems },
        });
        const page = await context.newPage();
        if (safeAreaInsets) {
          const cdpSession = await context.newCDPSession(page);
          await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
        }
        await page.goto(backend.previewUrl + path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
  },
});
