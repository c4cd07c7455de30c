import { renderPortfolioPhoto } from '@chairwell/dev/seed/artwork/renderArtwork.js';
import { expect } from '@playwright/test';

const IDLE_DURATION_MS = 500;
const TRANSITION_DURATION_MS = 500;

function countFinishedRequests(page) {
  return page.evaluate(() => performance.getEntriesByType('resource').length);
}

/** Playwright's "networkidle" state covers only the first load, and the PDF viewer's frames delay it. */
async function waitForIdleNetwork(page) {
  let previousCount;
  do {
    previousCount = await countFinishedRequests(page);
    await page.waitForTimeout(IDLE_DURATION_MS);
  } while ((await countFinishedRequests(page)) > previousCount);
}

export async function waitForStableScreen(page, { hasProgressBar } = {}) {
  await page.getByRole('heading').first().waitFor();
  if (hasProgressBar) {
    await page.getByRole('progressbar').waitFor();
  } else {
    await expect(page.getByRole('progressbar')).toHaveCount(0);
  }
  await waitForIdleNetwork(page);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

export async function disconnectNetwork(page) {
  await waitForStableScreen(page);
  await page.context().setOffline(true);
}

export function grantCameraPermission(page) {
  return page.context().grantPermissions(['camera']);
}

/** Answers the next file picker with a portfolio photo. */
export async function mockPhotoSelection(page) {
  const buffer = await renderPortfolioPhoto('hairstylist', 1);
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'IMG_2041.jpg', mimeType: 'image/jpeg', buffer }),
  );
}

/** Returns a step that types `text` into the last text field, which is in the open sheet if there is one. */
export function createFillStep(text) {
  return (page) => page.getByRole('textbox').last().fill(text);
}

/** Returns a step after which every request that matches `urlPattern` gets `response`. */
export function createResponseStep(urlPattern, response) {
  return async (page) => {
    await waitForStableScreen(page);
    await page.route(urlPattern, (route) => route.fulfill(response));
  };
}

/** Returns a step after which every request that matches `urlPattern` stays pending. */
export function createPendingRequestStep(urlPattern) {
  return (page) => page.route(urlPattern, () => {});
}
