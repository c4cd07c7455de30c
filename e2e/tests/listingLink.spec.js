import { createJobListing, createOwner } from '@chairwell/backend/test/factories/listingFactory.js';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { signUpProfessional } from '../support/onboarding.js';

test('a listing link opened while signed out opens the listing after sign-up', async ({
  backend,
  openApp,
}) => {
  const listing = await createJobListing(await createOwner(backend), { title: 'Shared colorist job' });
  const page = await openApp({ path: `/listings/${listing.id}` });

  await signUpProfessional(page, backend, { displayName: 'Maya Torres', location: 'Boston, MA' });

  await expect(page.getByRole('heading', { name: 'Shared colorist job' })).toBeVisible();
});
