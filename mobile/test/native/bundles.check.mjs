import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { BYTES_PER_MEGABYTE } from '@chairwell/common/limits.js';
import { runExpoCommand } from './runExpo.mjs';

const MAX_BUNDLE_MEGABYTES = 7;
// The Hermes compiler has no build for Linux on Arm, so there the bundles stay JavaScript.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'chairwell-export-'));
after(() => rmSync(outputDirectory, { recursive: true }));
await runExpoCommand([
  'expo',
  'export',
  '--source-maps',
  '--output-dir',
  outputDirectory,
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
}

for (const { platform, otherMapLibrary } of [
  { platform: 'ios', otherMapLibrary: '@maplibre' },
  { platform: 'android', otherMapLibrary: 'react-native-maps' },
]) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson(`${bundlePath}.map`);

  test(`the ${platform} bundle is under ${MAX_BUNDLE_MEGABYTES} MB`, (context) => {
    const megabytes = statSync(path.join(outputDirectory, bundlePath)).size / BYTES_PER_MEGABYTE;

    context.diagnostic(`${path.extname(bundlePath)} size: ${megabytes.toFixed(2)} MB`);
    assert.ok(megabytes < MAX_BUNDLE_MEGABYTES);
  });

  test(`the ${platform} bundle contains only the mobile and common workspaces`, () => {
    const workspaceNames = sources.map((source) => source.match(/^\/(backend|common|dev|e2e|mobile)\//)?.[1]);

    assert.deepEqual(new Set(workspaceNames.filter(Boolean)), new Set(['common', 'mobile']));
  });

  for (const packageName of ['react-native-web', otherMapLibrary]) {
    test(`the ${platform} bundle excludes ${packageName}`, () => {
      assert.deepEqual(
        sources.filter((source) => source.includes(`/node_modules/${packageName}/`)),
        [],
      );
    });
  }
}

for (const apiUrl of ['', 'http://api.chairwell.test']) {
  test(`the release bundling command of Xcode and Gradle refuses EXPO_PUBLIC_API_URL="${apiUrl}"`, async () => {
    const bundlePath = path.join(outputDirectory, 'refused.js');

    const bundling = runExpoCommand(
      ['expo', 'export:embed', '--platform', 'ios', '--dev', 'false', '--bundle-output', bundlePath],
      { environment: { EXPO_PUBLIC_API_URL: apiUrl } },
    );

    await assert.rejects(bundling, /EXPO_PUBLIC_API_URL must be an https:\/\/ URL/);
  });
}
