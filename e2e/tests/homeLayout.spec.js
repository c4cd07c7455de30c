import { createJobListing, createOwner } from '@chairwell/backend/test/factories/listingFactory.js';
import { createProfessional } from '@chairwell/backend/test/factories/profileFactory.js';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';
import { REGULAR_PHONE } from '../support/phones.js';

const TULSA_COORDINATES = { lat: 36.15, lng: -95.99 };

test('three job cards fit on Home between the safe areas of a 390 x 844 phone', async ({
  backend,
  openApp,
}) => {
  const owner = await createOwner(backend, TULSA_COORDINATES);
  for (const title of ['Third job', 'Second job', 'First job']) {
    await createJobListing(owner, { title, payType: 'hourly', payMin: 20, workerClassification: 'employee' });
  }

  const page = await openApp({
    ...REGULAR_PHONE,
    account: await createProfessional(backend, TULSA_COORDINATES),
  });

  await expect(page.getByRole('button', { name: /^Third job/ })).toBeInViewport({ ratio: 1 });
});
