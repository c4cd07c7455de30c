import { runInTransaction } from '../models/database.js';
import { listProfileMediaItems } from '../models/mediaAccessModel.js';
import { findReadableProfile, upsertProfile } from '../models/profileModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { reverseGeocode } from './geocodeService.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { lockUserWithRole } from './roleService.js';
import { assertPublicText } from './textScreeningService.js';

export async function saveProfile(dependencies, userId, values) {
  const { displayName, bio, primaryProfession, professions, licenses, lat, lng } = values;
  const hasCustomProfession = [primaryProfession, ...professions].includes('other');
  const customProfessionLabel = (hasCustomProfession && values.customProfessionLabel) || null;
  const licenseText = licenses.flatMap(({ type, issuingRegion }) => [type, issuingRegion]).join('\n');
  assertPublicText({ displayName, bio, customProfessionLabel, licenses: licenseText });
  const cityLabel = (await reverseGeocode(dependencies, { lat, lng }))?.label ?? '';
  const placeLabel = values.placeLabel || cityLabel;

  return runInTransaction(dependencies.pool, async (transaction) => {
    await lockUserWithRole(transaction, { userId, role: 'pro' });
    await assertMediaOwnership(transaction, {
      ownerId: userId,
      kind: 'avatar',
      mediaIds: [values.avatarMediaId],
      fieldName: 'avatarMediaId',
    });
    return upsertProfile(transaction, { ...values, userId, cityLabel, placeLabel, customProfessionLabel });
  });
}

/** Returns the profile of `userId` as `viewerId` may read it, with its readable `media`. */
export async function getReadableProfile({ pool }, { userId, viewerId }) {
  const profile = await findReadableProfile(pool, { userId, viewerId });
  if (!profile) {
    throw new NotFoundError('profile', userId);
  }
  return { ...profile, media: await listProfileMediaItems(pool, { userId, viewerId }) };
}
