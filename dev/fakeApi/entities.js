import { buildPage, decodeCursor } from '@chairwell/backend/src/utils/pagination.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { idSchema, pageQuerySchema } from '@chairwell/common/schemas/baseSchemas.js';

/** Returns the page of `items` that the request's `query` selects. */
export function selectPage(items, query) {
  const { limit, cursor } = parseInput(pageQuerySchema, query);
  const previousId = decodeCursor(cursor, idSchema);
  const startIndex = items.findIndex(({ id }) => id === previousId) + 1;
  return buildPage(items.slice(startIndex), limit, ({ id }) => id);
}

export function buildUser(store, { password, ...user }) {
  const setupRows = {
    pro: store.profiles.findRow({ id: user.id }),
    owner: store.businesses.findRow({ ownerId: user.id }),
  };
  return { ...user, hasPassword: Boolean(password), isSetupComplete: Boolean(setupRows[user.role]) };
}

export function buildListing(store, listing, viewerId) {
  const applications = store.applications.listRows({ listingId: listing.id });
  const ownApplication = applications.find(({ proId }) => proId === viewerId);
  const ownerCounts = {
    applicantCount: applications.length,
    newApplicantCount: applications.filter(({ status }) => status === 'submitted').length,
    inquiryCount: 0,
  };
  return {
    ...listing,
    ...(listing.ownerId === viewerId && ownerCounts),
    business: store.businesses.getRow(listing.businessId),
    application: ownApplication ? { id: ownApplication.id, status: ownApplication.status } : null,
    isVisible: listing.status === 'active',
    isSaved: false,
    coverMediaId: null,
  };
}

export function buildApplication(store, application) {
  const { id, title, status, businessId } = store.listings.getRow(application.listingId);
  const business = store.businesses.getRow(businessId);
  const { displayName, primaryProfession, yearsExperience } = store.profiles.getRow(application.proId);
  return {
    ...application,
    listing: {
      id,
      title,
      status,
      business,
      timeZone: business.timeZone,
      isReadable: true,
      coverMediaId: null,
    },
    applicant: {
      displayName,
      primaryProfession,
      yearsExperience,
      avatarMediaId: null,
      portfolioMediaIds: [],
    },
    interview: null,
  };
}
