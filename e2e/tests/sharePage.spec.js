import AxeBuilder from '@axe-core/playwright';
import { createJobListing, createOwner } from '@chairwell/backend/test/factories/listingFactory.js';
import { uploadMedia } from '@chairwell/backend/test/factories/mediaFactory.js';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures.js';

const MARKUP = `"'></title></script><script>alert(1)</script><b>&amp;{{date}}<!--`;

let listing;

test.beforeEach(async ({ backend, page }) => {
  const owner = await createOwner(backend, {
    name: `Name ${MARKUP}`,
    addressLabel: `Address ${MARKUP}`,
    description: `About ${MARKUP}`,
  });
  const photo = await uploadMedia(owner, { kind: 'business', caption: `Caption ${MARKUP}` });
  listing = await createJobListing(owner, {
    title: `Title ${MARKUP}`,
    description: `Description ${MARKUP}`,
    profession: 'other',
    customProfessionLabel: `Profession ${MARKUP}`,
    photoMediaIds: [photo.id],
  });
  await page.goto(`${backend.url}/share/listings/${listing.id}`);
});

test('markup in each field is shown as text', async ({ page }) => {
  for (const fieldLabel of ['Title', 'Name', 'Address', 'Profession', 'Description']) {
    await expect(page.getByText(`${fieldLabel} ${MARKUP}`, { exact: true })).toBeVisible();
  }
});

test('the page has no script and no element from the markup', async ({ page }) => {
  await expect(page.locator('script:not([type="application/ld+json"]), b')).toHaveCount(0);
});

test('the Open Graph title is the exact text', async ({ page }) => {
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    `Title ${MARKUP} · Name ${MARKUP}`,
  );
});

async function readJobPosting(page) {
  return JSON.parse(await page.locator('script[type="application/ld+json"]').textContent());
}

test('the JobPosting title is the exact text', async ({ page }) => {
  expect((await readJobPosting(page)).title).toBe(`Title ${MARKUP}`);
});

test('the JobPosting description is escaped', async ({ page }) => {
  expect((await readJobPosting(page)).description).not.toContain('<b>');
});

test('the cover photo loads without a session', async ({ page }) => {
  await expect(page.locator('main img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the button links to the listing in the app', async ({ page }) => {
  await expect(page.getByRole('link', { name: 'Open in Chairwell' })).toHaveAttribute(
    'href',
    `chairwell://listings/${listing.id}`,
  );
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no violation in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });

    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
