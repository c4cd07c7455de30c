import { markApplicationResponded } from '../models/applicationModel.js';
import { runInTransaction } from '../models/database.js';
import { findMessageByClientId, insertMessage } from '../models/messageModel.js';
import { findParticipant } from '../models/participantModel.js';
import { lockUser } from '../models/userModel.js';
import { ApiError, NotFoundError } from '../utils/apiError.js';
import { assertMediaOwnership } from './mediaOwnershipService.js';
import { publishUnreadCounts } from './messageReadService.js';

async function authorizeSender(transaction, { conversationId, senderId }) {
  const sender = await findParticipant(transaction, { conversationId, userId: senderId });
  if (!sender) {
    throw new NotFoundError('conversation', conversationId);
  }
  if (sender.isBlocked) {
    throw new ApiError(403, 'blocked', `conversation "${conversationId}" is between a blocked pair`);
  }
  if (sender.isCounterpartDeleted) {
    throw new ApiError(409, 'recipient_deleted', `recipient "${sender.counterpartId}" is deleted`);
  }
  if (sender.isCounterpartSuspended) {
    throw new ApiError(409, 'recipient_suspended', `recipient "${sender.counterpartId}" is suspended`);
  }
  return sender;
}

async function createMessage(dependencies, transaction, { senderSocketId, ...values }) {
  const { conversationId, senderId, mediaId } = values;
  const { role, counterpartId: recipientId } = await authorizeSender(transaction, values);
  if (mediaId) {
    await assertMediaOwnership(transaction, {
      ownerId: senderId,
      kind: 'chat',
      mediaIds: [mediaId],
      fieldName: 'mediaId',
    });
  }
  if (role === 'owner') {
    await markApplicationResponded(transaction, conversationId);
  }
  const message = await insertMessage(transaction, values);
  transaction.afterCommit(() =>
    dependencies.eventPublisher.publishToPair(
      [senderId, recipientId],
      'message.new',
      message,
      senderSocketId,
    ),
  );
  await publishUnreadCounts(dependencies, transaction, { conversationId, userId: recipientId });
  return message;
}

/** Stores and publishes a message. A repeated `clientId` returns the original, even after a block. */
export function deliverMessage(dependencies, values) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    // The row lock serializes this send with a concurrent duplicate, suspension or account deletion.
    if (!(await lockUser(transaction, values.senderId))) {
      throw new ApiError(401, 'invalid_session', `user "${values.senderId}" is suspended or deleted`);
    }
    const originalMessage = await findMessageByClientId(transaction, values);
    return originalMessage ?? createMessage(dependencies, transaction, values);
  });
}
