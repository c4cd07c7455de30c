import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { fillRouteParameters } from '@chairwell/backend/test/support/routeTable.js';
import { expect } from '@playwright/test';
import { test } from './seedFixture.js';
import { SCREENS } from './tables/index.js';

const require = createRequire(import.meta.url);

const TRANSITION_DURATION_MS = 500;
const VARIANTS = [
  { locale: 'en', viewport: { width: 390, height: 844 }, colorSchemes: ['light', 'dark'] },
  { locale: 'es', viewport: { width: 320, height: 640 }, colorSchemes: ['light'] },
  { locale: 'vi', viewport: { width: 320, height: 640 }, colorSchemes: ['dark'] },
];

const EARNINGS_INPUTS = {
  weeklySales: 1500,
  weeklyTips: 0,
  weeklyHours: 36,
  weeklyDays: 4,
  supplyCostPercent: 10,
};
const STORED_ITEMS = {
  'chairwell.earnings': JSON.stringify({ version: 1, state: { inputsByCurrency: { USD: EARNINGS_INPUTS } } }),
};

function getTranslation(locale, qualifiedKey) {
  const [namespace, key] = qualifiedKey.split(':');
  const texts = require(`@chairwell/mobile/src/i18n/${locale}/${namespace}.json`);
  return key.split('.').reduce((value, name) => value[name], texts);
}

function pressControl(page, name) {
  const [button, radio, tab] = ['button', 'radio', 'tab'].map((role) => page.getByRole(role, { name }));
  return button.or(radio).or(tab).first().click();
}

async function waitForStableScreen(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(TRANSITION_DURATION_MS);
}

async function expandViewport(page, { width, height }) {
  const overflowHeight = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (view) => getComputedStyle(view).overflowY === 'auto',
    );
    const { scrollHeight, clientHeight } = scrollViews.at(-1);
    return scrollHeight - clientHeight;
  });
  await page.setViewportSize({ width, height: height + overflowHeight });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const { locale, viewport, colorSchemes } of VARIANTS) {
  for (const { accountName, name, path, prepare, steps = [], isFullLength } of SCREENS) {
    test(`${name} (${locale}) has no serious accessibility violation`, async ({ seed, openApp }) => {
      const account = seed.accounts[accountName];
      await account?.api.patch('/me').send({ locale });
      const overrides = await prepare?.(seed);
      const page = await openApp({
        account,
        path: fillRouteParameters(overrides?.path ?? path, (idName) => seed.ids[idName]),
        locale: `${locale}-US`,
        viewport,
        storedItems: { ...STORED_ITEMS, ...overrides?.storedItems },
      });
      for (const step of steps) {
        await pressControl(page, typeof step === 'string' ? getTranslation(locale, step) : step);
      }
      if (isFullLength) {
        await waitForStableScreen(page);
        await expandViewport(page, viewport);
      }

      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page);
        await page.screenshot({ path: `output/screenshots/${name}-${locale}-${colorScheme}.png` });
        expect.soft(await listSeriousViolations(page)).toEqual([]);
      }
    });
  }
}
