import { runInTransaction } from '../models/database.js';
import { upsertProfile } from '../models/profileModel.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { lockUserWithRole } from './roleService.js';

export async function saveProfile(dependencies, userId, values) {
  const cityLabel = '';
  const hasCustomProfession = [values.primaryProfession, ...values.professions].includes('other');

  return runInTransaction(dependencies.pool, async (transaction) => {
    await lockUserWithRole(transaction, { userId, role: 'pro' });
    await assertMediaOwnership(transaction, {
      ownerId: userId,
      kind: 'avatar',
      mediaIds: [values.avatarMediaId],
      fieldName: 'avatarMediaId',
    });
    return upsertProfile(transaction, {
      ...values,
      userId,
      cityLabel,
      placeLabel: values.placeLabel || cityLabel,
      customProfessionLabel: (hasCustomProfession && values.customProfessionLabel) || null,
    });
  });
}
