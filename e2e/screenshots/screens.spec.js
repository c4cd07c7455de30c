import { createRequire } from 'node:module';
import AxeBuilder from '@axe-core/playwright';
import { fillRouteParameters } from '@chairwell/backend/test/support/routeTable.js';
import { expect } from '@playwright/test';
import { REGULAR_PHONE, SMALL_PHONE } from '../support/phones.js';
import { waitForStableScreen } from './pageSteps.js';
import { test } from './seedFixture.js';
import { SCREENS } from './tables/index.js';

const require = createRequire(import.meta.url);

const VARIANTS = [
  { ...REGULAR_PHONE, locale: 'en', colorSchemes: ['light', 'dark'] },
  { ...SMALL_PHONE, locale: 'es', colorSchemes: ['light'] },
  { ...SMALL_PHONE, locale: 'vi', colorSchemes: ['dark'] },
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

function runStep(page, locale, step) {
  if (typeof step === 'function') {
    return step(page);
  }
  return pressControl(page, typeof step === 'string' ? getTranslation(locale, step) : step);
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

for (const { locale, viewport, safeAreaInsets, colorSchemes } of VARIANTS) {
  for (const { accountName, name, path, prepare, steps = [], isFullLength, hasProgressBar } of SCREENS) {
    test(`${name} (${locale}) has no serious accessibility violation`, async ({ seed, openApp }) => {
      const overrides = await prepare?.(seed);
      const account = overrides?.account ?? seed.accounts[accountName];
      await account?.api.patch('/me').send({ locale });
      const page = await openApp({
        account,
        path: fillRouteParameters(overrides?.path ?? path, (idName) => seed.ids[idName]),
        locale: `${locale}-US`,
        viewport,
        safeAreaInsets,
        storedItems: { ...STORED_ITEMS, ...overrides?.storedItems },
      });
      for (const step of steps) {
        await runStep(page, locale, step);
      }
      if (isFullLength) {
        await waitForStableScreen(page);
        await expandViewport(page, viewport);
      }

      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page, { hasProgressBar });
        await page.screenshot({ path: `output/screenshots/${name}-${locale}-${colorScheme}.png` });
        expect.soft(await listSeriousViolations(page)).toEqual([]);
      }
    });
  }
}
