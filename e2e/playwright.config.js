import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

function findChromium() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((fileName) => path.join(directory, fileName)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export default defineConfig({
  outputDir: 'output/results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 10_000 },
  workers: 2,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'preview', testDir: 'support', testMatch: 'exportPreview.setup.js' },
    { name: 'journeys', testDir: 'tests', dependencies: ['preview'] },
    { name: 'screenshots', testDir: 'screenshots', dependencies: ['preview'], fullyParallel: true },
  ],
});
