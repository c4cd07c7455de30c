import { clearMessageContent, clearMessageSender } from '../models/messageModel.js';

/** The messages of `userId` keep their text, and lose their sender and photos. */
export function anonymizeUserMessages(dependencies, transaction, userId) {
  return clearMessageSender(transaction, userId);
}

/** Empties a message for both participants. The row remains, so sequence numbers stay consecutive. */
export async function removeMessage({ eventPublisher }, transaction, messageId) {
  const clearedMessage = await clearMessageContent(transaction, messageId);
  if (clearedMessage) {
    const { participantIds, ...message } = clearedMessage;
    transaction.afterCommit(() => eventPublisher.publishToPair(participantIds, 'message.removed', message));
  }
}
