import { updateModeratorAccess } from '@chairwell/backend/src/models/userModel.js';
import { AUSTIN_COORDINATES, createAccount } from '@chairwell/backend/test/factories/accountFactory.js';
import { createSavedListing, createSavedSearch } from '@chairwell/backend/test/factories/searchFactory.js';
import { getBody } from '@chairwell/backend/test/support/getBody.js';
import { backdateActivity } from './backdateActivity.js';
import { seedApplications } from './seedApplications.js';
import { seedConversations } from './seedConversations.js';
import { seedListings } from './seedListings.js';
import { seedProfessionals } from './seedProfessionals.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

async function seedModerator(backend) {
  const moderator = await createAccount(backend, {
    email: TEST_LOGINS.moderator,
    role: 'pro',
    password: TEST_PASSWORD,
  });
  await getBody(
    moderator.api.put('/me/profile').send({
      displayName: 'Alex Morgan',
      primaryProfession: 'barber',
      placeLabel: 'Austin, TX',
      ...AUSTIN_COORDINATES,
    }),
  );
  await updateModeratorAccess(backend.pool, { email: moderator.email, isModerator: true });
}

async function seedSavedItems(professional, listings) {
  for (const listing of listings.slice(0, 4)) {
    await createSavedListing(professional, listing);
  }
  await createSavedSearch(professional, {
    profession: ['colorist'],
    radiusKm: professional.profile.radiusKm,
    locationLabel: 'Austin, TX',
  });
}

/** Pauses the test owner's last listing, and adds a draft. */
async function seedUnpublishedListings(listings) {
  const { owner, id, ...values } = listings.findLast((listing) => listing.owner === listings[0].owner);
  await getBody(owner.api.put(`/listings/${id}/status`).send({ status: 'paused' }));
  await getBody(
    owner.api.post('/listings').send({ ...values, title: 'Second booth, opening soon', status: 'draft' }),
  );
}

function seedReport(reporter, listing) {
  return getBody(
    reporter.api.post('/reports').send({
      targetType: 'listing',
      targetId: listing.id,
      reason: 'scam',
      details: 'They asked for a deposit before I could see the space.',
    }),
  );
}

/** Fills an empty database through the API of `backend`, which is `{ url, pool }`. */
export async function seedMarketplace(backend) {
  await seedModerator(backend);
  const [professionals, listings] = await Promise.all([seedProfessionals(backend), seedListings(backend)]);
  await seedApplications({ professionals, listings });
  await seedConversations({ professionals, listings });
  await seedSavedItems(professionals[0], listings);
  await seedUnpublishedListings(listings);
  await seedReport(professionals[3], listings.at(-1));
  await backdateActivity(backend.pool);
}
