import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setOwnerListingsHidden } from '../../src/models/listingModel.js';
import {
  createJobListing,
  createListingWithStatus,
  createOwner,
  createRentalListing,
  setHoursUntilExpiry,
} from '../factories/listingFactory.js';
import { uploadMedia } from '../factories/mediaFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();
const owner = await createOwner(backend);

function getPage(listing) {
  return backend.api.get(`/share/listings/${listing.id}`);
}

function getPhoto(listing) {
  return backend.api.get(`/share/listings/${listing.id}/photo`);
}

async function getJobPosting(listing) {
  const json = (await getPage(listing)).text.match(/application\/ld\+json">(.*)<\/script>/)?.[1];
  return json && JSON.parse(json);
}

describe('access', () => {
  for (const [status, expectedStatus] of [
    ['active', 200],
    ['draft', 404],
    ['paused', 410],
    ['closed', 410],
    ['expired', 410],
  ]) {
    test(`the page returns ${expectedStatus} when the listing is ${status}`, async () => {
      const listing = await createListingWithStatus(owner, status);

      assert.equal((await getPage(listing)).status, expectedStatus);
    });

    test(`the photo returns ${expectedStatus} when the listing is ${status}`, async () => {
      const listing = await createListingWithStatus(owner, status);

      assert.equal((await getPhoto(listing)).status, expectedStatus);
    });
  }

  test('an active listing past expiresAt returns 410 before the expiry job runs', async () => {
    const listing = await createJobListing(owner);
    await setHoursUntilExpiry(backend, listing, -1);

    assert.equal((await getPage(listing)).status, 410);
  });

  test('a malformed id returns the 404 page', async () => {
    const response = await getPage({ id: 'not-an-id' });

    assert.deepEqual([response.status, response.type], [404, 'text/html']);
  });

  test("the page of a suspended owner's listing has none of its text", async () => {
    const suspendedOwner = await createOwner(backend, { name: 'Cedar Spa' });
    const listing = await createJobListing(suspendedOwner, { title: 'Weekend barber' });
    await setOwnerListingsHidden(backend.pool, { ownerId: suspendedOwner.id, isHidden: true });

    assert.doesNotMatch((await getPage(listing)).text, /Cedar Spa|Weekend barber/);
  });
});

describe('content', () => {
  test('shareUrl is the page under PUBLIC_URL', async () => {
    const listing = await createJobListing(owner);

    assert.equal(listing.shareUrl, `https://chairwell.test/share/listings/${listing.id}`);
  });

  test("the photo is the listing's cover", async () => {
    const photo = await uploadMedia(owner, { kind: 'business' });
    const listing = await createJobListing(owner, { photoMediaIds: [photo.id] });

    assert.deepEqual(await getBody(getPhoto(listing)), await getBody(owner.api.get(`/media/${photo.id}`)));
  });

  test('the page states the weekly minimum and the product charge', async () => {
    const listing = await createJobListing(owner, { guaranteedWeeklyPay: 600, productChargePercent: 7.5 });

    assert.match((await getPage(listing)).text, /\$600 a week guaranteed · 7\.5% product charge/);
  });

  for (const [language, expectedText] of [
    ['en-GB', 'Until Mar 1, 2099'],
    ['es-MX', 'Hasta el 1 mar 2099'],
    ['vi', 'Mở trong Chairwell'],
    ['de', '$250/wk'],
  ]) {
    test(`Accept-Language ${language} shows "${expectedText}"`, async () => {
      const listing = await createRentalListing(owner, { rentAmount: 250, availableUntil: '2099-03-01' });

      const response = await getPage(listing).set('Accept-Language', language);

      assert.ok(response.text.includes(expectedText));
    });
  }
});

describe('JobPosting', () => {
  test('it has the properties that Google requires, even without a description', async () => {
    const listing = await createJobListing(owner, { title: 'Weekend barber', description: '' });

    const { title, description, datePosted, hiringOrganization, jobLocation } = await getJobPosting(listing);

    assert.equal(title, 'Weekend barber');
    assert.match(description, /^<p>Hairstylist · Full-time/);
    assert.equal(datePosted, listing.publishedAt);
    assert.equal(hiringOrganization.name, owner.business.name);
    assert.equal(jobLocation.address.addressCountry, 'US');
  });

  for (const [pay, expectedValue] of [
    [
      { payType: 'hourly', payMin: 20, payMax: 30 },
      { minValue: 20, maxValue: 30, unitText: 'HOUR' },
    ],
    [
      { payType: 'hourly', payMax: 30 },
      { maxValue: 30, unitText: 'HOUR' },
    ],
    [
      { payType: 'salary', payMin: 50_000, payMax: 50_000 },
      { value: 50_000, unitText: 'YEAR' },
    ],
  ]) {
    test(`${JSON.stringify(pay)} is the baseSalary`, async () => {
      const { baseSalary } = await getJobPosting(await createJobListing(owner, pay));

      assert.deepEqual(baseSalary.value, { '@type': 'QuantitativeValue', ...expectedValue });
    });
  }

  for (const pay of [
    { payType: 'hourly' },
    { payType: 'commission', payMin: 45 },
    { payType: 'rent', payMin: 250, rentPeriod: 'week' },
  ]) {
    test(`${JSON.stringify(pay)} has no baseSalary`, async () => {
      assert.equal((await getJobPosting(await createJobListing(owner, pay))).baseSalary, undefined);
    });
  }

  test('a rental has none', async () => {
    assert.equal(await getJobPosting(await createRentalListing(owner)), undefined);
  });
});

describe('sitemap', () => {
  async function listSitemapUrls(path) {
    return (await backend.api.get(path)).text.match(/(?<=<loc>)[^<]+/g) ?? [];
  }

  for (const [status, isListed] of [
    ['active', true],
    ['draft', false],
    ['closed', false],
  ]) {
    test(`it ${isListed ? 'lists' : 'omits'} a job that is ${status}`, async () => {
      const listing = await createListingWithStatus(owner, status);

      assert.equal((await listSitemapUrls('/sitemap.xml')).includes(listing.shareUrl), isListed);
    });
  }

  test('a partition lists the jobs whose id has its prefix', async () => {
    const listing = await createJobListing(owner, { id: 'ffffffff-ffff-4fff-bfff-ffffffffffff' });

    assert.ok((await listSitemapUrls('/sitemap-ff.xml')).includes(listing.shareUrl));
  });

  test('above 5,000 jobs it is an index of 256 partitions', async () => {
    const columns =
      'business_id, owner_id, lat, lng, kind, status, title, currency, published_at, expires_at';
    await backend.pool.query(
      `INSERT INTO listings (${columns}) SELECT ${columns} FROM listings, generate_series(1, 5000) WHERE id = $1`,
      [(await createJobListing(owner)).id],
    );

    assert.equal((await listSitemapUrls('/sitemap.xml')).length, 256);
  });

  test('robots.txt names it', async () => {
    assert.match(
      (await backend.api.get('/robots.txt')).text,
      /^Sitemap: https:\/\/chairwell.test\/sitemap.xml$/m,
    );
  });
});
