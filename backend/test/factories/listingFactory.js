import { EARTH_RADIUS_KM } from '@chairwell/common/distance.js';
import { getBody } from '../support/getBody.js';
import { AUSTIN_COORDINATES, createAccount } from './accountFactory.js';

const KM_PER_LATITUDE_DEGREE = (Math.PI * EARTH_RADIUS_KM) / 180;

/** Returns the request body for a business `distanceKm` north of AUSTIN_COORDINATES. */
export function buildBusinessInput({ distanceKm = 0, ...values } = {}) {
  return {
    name: 'Juniper Salon',
    type: 'salon',
    addressLabel: '600 Congress Ave, Austin, TX 78701',
    lat: AUSTIN_COORDINATES.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    lng: AUSTIN_COORDINATES.lng,
    countryCode: 'US',
    timeZone: 'America/Chicago',
    ...values,
  };
}

export function buildJobInput(owner, values) {
  return {
    businessId: owner.business.id,
    status: 'active',
    kind: 'job',
    title: 'Senior hairstylist',
    profession: 'hairstylist',
    employmentType: 'full_time',
    experienceLevel: 'years_1_3',
    ...values,
  };
}

export function buildRentalInput(owner, values) {
  return {
    businessId: owner.business.id,
    status: 'active',
    kind: 'rental',
    title: 'Window chair for rent',
    spaceType: 'chair',
    rentAmount: 250,
    rentPeriod: 'week',
    ...values,
  };
}

export function createBusiness(owner, values) {
  return getBody(owner.api.post('/businesses').send(buildBusinessInput(values)));
}

/** Returns a signed-in owner with one `business`. */
export async function createOwner(backend, businessValues) {
  const account = await createAccount(backend, { role: 'owner' });
  return { ...account, business: await createBusiness(account, businessValues) };
}

export function createJobListing(owner, values) {
  return getBody(owner.api.post('/listings').send(buildJobInput(owner, values)));
}

export function createRentalListing(owner, values) {
  return getBody(owner.api.post('/listings').send(buildRentalInput(owner, values)));
}

/** Moves the listing's expiry to `hourCount` hours from now, without running the expiry job. */
export function setHoursUntilExpiry(backend, listing, hourCount) {
  return backend.pool.query(
    'UPDATE listings SET expires_at = now() + make_interval(hours => $2) WHERE id = $1',
    [listing.id, hourCount],
  );
}

/** Gives an active `listing` the status "paused", "closed" or "expired". */
export async function deactivateListing(owner, listing, status) {
  if (status === 'expired') {
    await setHoursUntilExpiry(owner.backend, listing, -1);
    await owner.backend.runJob('expire_listings');
  } else {
    await getBody(owner.api.put(`/listings/${listing.id}/status`).send({ status }));
  }
}

export async function createListingWithStatus(owner, status) {
  const listing = await createJobListing(owner, { status: status === 'draft' ? 'draft' : 'active' });
  if (listing.status !== status) {
    await deactivateListing(owner, listing, status);
  }
  return { ...listing, status };
}
