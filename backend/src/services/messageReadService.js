import { lockConversation } from '../models/conversationModel.js';
import { runInTransaction } from '../models/database.js';
import { listMessages } from '../models/messageModel.js';
import { advanceReadPosition, countUnreadMessages, findParticipant } from '../models/participantModel.js';
import { NotFoundError } from '../utils/apiError.js';

async function getUnblockedParticipant(database, { conversationId, userId }) {
  const participant = await findParticipant(database, { conversationId, userId });
  if (!participant || participant.isBlocked) {
    throw new NotFoundError('conversation', conversationId);
  }
  return participant;
}

export async function listReadableMessages({ pool }, { conversationId, userId, ...range }) {
  await getUnblockedParticipant(pool, { conversationId, userId });
  return listMessages(pool, { conversationId, ...range });
}

/** Sends the unread counts of `userId` to that user's devices after the commit. */
export async function publishUnreadCounts({ eventPublisher }, transaction, { conversationId, userId }) {
  const counts = await countUnreadMessages(transaction, { conversationId, userId });
  transaction.afterCommit(() =>
    eventPublisher.publishToUser(userId, 'unread.update', { conversationId, ...counts }),
  );
}

export function markConversationRead(dependencies, { conversationId, userId, sequenceNumber }) {
  return runInTransaction(dependencies.pool, async (transaction) => {
    const { role, counterpartId } = await getUnblockedParticipant(transaction, { conversationId, userId });
    await lockConversation(transaction, conversationId);
    const readReceipt = await advanceReadPosition(transaction, {
      conversationId,
      userId,
      role,
      sequenceNumber,
    });
    await publishUnreadCounts(dependencies, transaction, { conversationId, userId });
    transaction.afterCommit(() =>
      dependencies.eventPublisher.publishToUser(counterpartId, 'conversation.read', readReceipt),
    );
  });
}
