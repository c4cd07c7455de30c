import { createProfessional } from '@chairwell/backend/test/factories/profileFactory.js';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

test('a screen that fails to render offers a way back to Home', async ({ backend, openApp }) => {
  const page = await openApp({ account: await createProfessional(backend) });
  await page.route(`${backend.url}/notifications`, (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await pressButton(page, 'Notifications');

  await pressButton(page, 'Back to start');

  await expect(page.getByRole('heading', { name: 'Find your next job' })).toBeVisible();
});
