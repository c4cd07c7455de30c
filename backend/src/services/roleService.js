import { runInTransaction } from '../models/database.js';
import { findUser, lockUser, updateRole } from '../models/userModel.js';
import { ApiError } from '../utils/apiError.js';

/** Locks the user's row against a concurrent role change, suspension or deletion, and checks its `role`. */
export async function lockUserWithRole(transaction, { userId, role }) {
  const user = await lockUser(transaction, userId);
  if (user?.role !== role) {
    throw new ApiError(403, 'wrong_role', `user "${userId}" does not have role "${role}"`);
  }
}

export function changeRole({ pool }, { userId, role }) {
  return runInTransaction(pool, async (transaction) => {
    await lockUser(transaction, userId);
    await updateRole(transaction, { userId, role });
    return findUser(transaction, userId);
  });
}
