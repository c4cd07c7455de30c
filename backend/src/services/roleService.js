import { countActiveApplications } from '../models/applicationStatsModel.js';
import { runInTransaction } from '../models/database.js';
import { countOpenListings } from '../models/listingModel.js';
import { findUser, lockUser, updateRole } from '../models/userModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';

/** Locks the user's row against a concurrent role change, suspension or deletion, and checks its `role`. */
export async function lockUserWithRole(transaction, { userId, role }) {
  const user = await lockUser(transaction, userId);
  if (user?.role !== role) {
    throw new ApiError(403, 'wrong_role', `user "${userId}" does not have role "${role}"`);
  }
}

async function assertRoleSwitchAllowed(transaction, userId) {
  const openListingCount = await countOpenListings(transaction, userId);
  const activeApplicationCount = await countActiveApplications(transaction, { userId });
  if (openListingCount > 0 || activeApplicationCount > 0) {
    throw new ApiError(
      409,
      'role_switch_blocked',
      `role cannot change with ${openListingCount} open listings and ${activeApplicationCount} active applications`,
      { details: { openListingCount, activeApplicationCount } },
    );
  }
}

export function changeRole({ pool }, { userId, role }) {
  return runInTransaction(pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) {
      throw new NotFoundError('user', userId);
    }
    if (user.role !== role) {
      await assertRoleSwitchAllowed(transaction, userId);
      await updateRole(transaction, { userId, role });
    }
    return findUser(transaction, userId);
  });
}
