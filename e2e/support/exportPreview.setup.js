import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { PREVIEW_DIRECTORY } from './previewDirectory.js';

test('the browser preview exports', () => {
  test.slow();

  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--no-minify',
      `--max-workers=${availableParallelism()}`,
      '--output-dir',
      PREVIEW_DIRECTORY,
    ],
    {
      cwd: path.join(import.meta.dirname, '../../dev'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );

  expect(existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))).toBe(true);
});
