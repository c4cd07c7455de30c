import AxeBuilder from '@axe-core/playwright';
import { createAccount } from '@chairwell/backend/test/factories/accountFactory.js';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { fillField, pressButton } from '../support/interactions.js';

test('the deletion page deletes an account by emailed code', async ({ backend, page }) => {
  const account = await createAccount(backend);
  await page.goto(`${backend.url}/delete-account`);

  await fillField(page, 'Email', account.email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await fillField(page, '6-digit code', backend.inbox.getLatestCode(account.email));
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('status')).toContainText('Done.');
  expect((await account.api.get('/me')).status).toBe(401);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the deletion page has no accessibility violation in the ${colorScheme} theme`, async ({
    backend,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto(`${backend.url}/delete-account/code`);

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
