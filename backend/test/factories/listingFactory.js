import { EARTH_RADIUS_KM } from '@chairwell/common/distance.js';
import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES, createAccount } from './accountFactory.js';

const KM_PER_LATITUDE_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/** Creates a business `distanceKm` north of AUSTIN_COORDINATES. */
export function createBusiness(owner, { distanceKm = 0, ...values } = {}) {
  return getBody(
    owner.api.post('/businesses').send({
      name: 'Juniper Salon',
      type: 'salon',
      addressLabel: '600 Congress Ave, Austin, TX 78701',
      lat: AUSTIN_COORDINATES.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
      lng: AUSTIN_COORDINATES.lng,
      countryCode: 'US',
      timeZone: 'America/Chicago',
      ...values,
    }),
  );
}

/** Returns a signed-in owner with one `business`. */
export async function createOwner(backend, businessValues) {
  const account = await createAccount(backend, { role: 'owner' });
  return { ...account, business: await createBusiness(account, businessValues) };
}

function createListing(owner, values) {
  return getBody(
    owner.api.post('/listings').send({ businessId: owner.business.id, status: 'active', ...values }),
  );
}

export function createJobListing(owner, values) {
  return createListing(owner, {
    kind: 'job',
    title: 'Senior hairstylist',
    profession: 'hairstylist',
    employmentType: 'full_time',
    experienceLevel: 'years_1_3',
    ...values,
  });
}

export function createRentalListing(owner, values) {
  return createListing(owner, {
    kind: 'rental',
    title: 'Window chair for rent',
    spaceType: 'chair',
    rentAmount: 250,
    rentPeriod: 'week',
    ...values,
  });
}
