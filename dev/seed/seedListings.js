import { createAccount } from '@chairwell/backend/test/factories/accountFactory.js';
import { createBusiness } from '@chairwell/backend/test/factories/listingFactory.js';
import { uploadMedia } from '@chairwell/backend/test/factories/mediaFactory.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { renderInterior, renderPortfolioPhoto } from './artwork/renderArtwork.js';
import { readSeedData } from './readSeedData.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const TEST_OWNER_BUSINESS_COUNT = 2;
const TEMPLATES_BY_BUSINESS_TYPE = readSeedData('listings');

function getFutureDate(dayCount) {
  return lightFormat(addDays(new Date(), dayCount), 'yyyy-MM-dd');
}

async function uploadPhoto(owner, contents) {
  return (await uploadMedia(owner, { kind: 'business', contents })).id;
}

/** Returns two jobs and a rental. `typeIndex` counts earlier businesses of the type, so that neighbours differ. */
function selectListingValues(businessType, typeIndex) {
  const { jobs, rentals } = TEMPLATES_BY_BUSINESS_TYPE[businessType];
  const rental = rentals[typeIndex % rentals.length];
  return [
    jobs[(typeIndex * 2) % jobs.length],
    jobs[(typeIndex * 2 + 1) % jobs.length],
    {
      ...rental,
      availableFrom: getFutureDate(typeIndex * 3),
      availableUntil: rental.rentPeriod === 'day' ? getFutureDate(45) : null,
    },
  ];
}

async function seedBusiness(owner, businessValues, { index, typeIndex }) {
  const interiorId = await uploadPhoto(owner, await renderInterior(businessValues.type, index));
  const business = await createBusiness(owner, { ...businessValues, photoMediaIds: [interiorId] });
  const listingValues = selectListingValues(business.type, typeIndex);
  if (index < TEST_OWNER_BUSINESS_COUNT) {
    listingValues.push(...selectListingValues(business.type, typeIndex + 1));
  }

  const listings = [];
  for (const [listingIndex, values] of listingValues.entries()) {
    const workPhoto =
      values.kind === 'job' && (await renderPortfolioPhoto(values.profession, index + listingIndex));
    const photoMediaIds = workPhoto ? [interiorId, await uploadPhoto(owner, workPhoto)] : [];
    const request = owner.api.post('/listings').send({
      ...values,
      businessId: business.id,
      status: 'active',
      expiresOn: getFutureDate(20 + ((index * 7 + listingIndex * 11) % 60)),
      photoMediaIds: listingIndex % 2 ? photoMediaIds.toReversed() : photoMediaIds,
    });
    listings.push({ ...(await getBody(request)), owner });
  }
  return listings;
}

/** Returns every seeded listing, with its `owner` account. The test owner's listings are first. */
export async function seedListings(backend) {
  function createOwnerAccount(email) {
    return createAccount(backend, { email, role: 'owner', password: TEST_PASSWORD });
  }

  const testOwner = await createOwnerAccount(TEST_LOGINS.owner);
  const businesses = readSeedData('businesses');
  const listings = [];
  for (const [index, values] of businesses.entries()) {
    const owner =
      index < TEST_OWNER_BUSINESS_COUNT
        ? testOwner
        : await createOwnerAccount(`owner${index}@chairwell.test`);
    const typeIndex = businesses.slice(0, index).filter(({ type }) => type === values.type).length;
    listings.push(...(await seedBusiness(owner, values, { index, typeIndex })));
  }
  return listings;
}
