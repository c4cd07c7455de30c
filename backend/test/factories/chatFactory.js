import { randomUUID } from 'node:crypto';
import { emitMessage } from '../support/chatSocket.js';
import { getBody } from '../support/getBody.js';
import { connectSocket } from '../support/testSocket.js';
import { createOwner, createRentalListing } from './listingFactory.js';
import { createProfessional } from './profileFactory.js';

export function createConversation(account, listing, proId) {
  return getBody(account.api.post('/conversations').send({ listingId: listing.id, proId }));
}

/** Returns `{ professional, owner, listing, conversation }` for a rental. The conversation has no messages. */
export async function createInquiry(backend) {
  const [professional, owner] = await Promise.all([createProfessional(backend), createOwner(backend)]);
  const listing = await createRentalListing(owner);
  return { professional, owner, listing, conversation: await createConversation(professional, listing) };
}

/** Sends over a new socket and returns the acknowledgement. Rejects with the `code` of an `error` event. */
export async function sendMessage(account, conversation, body = 'Is it still available?', values = {}) {
  const socket = await connectSocket(account);
  try {
    return await emitMessage(socket, {
      clientId: randomUUID(),
      conversationId: conversation.id,
      body,
      ...values,
    });
  } finally {
    socket.disconnect();
  }
}

/** Sends "Message 1" to "Message `messageCount`" in order. */
export async function sendNumberedMessages(account, conversation, messageCount) {
  for (let number = 1; number <= messageCount; number += 1) {
    await sendMessage(account, conversation, `Message ${number}`);
  }
}

/** Returns the first 100 messages, oldest first. */
export async function listMessages(account, conversation) {
  const path = `/conversations/${conversation.id}/messages?afterSequenceNumber=0&limit=100`;
  return (await getBody(account.api.get(path))).items;
}

export function markConversationRead(account, conversation, sequenceNumber) {
  return getBody(account.api.post(`/conversations/${conversation.id}/read`).send({ sequenceNumber }));
}

export async function getTotalUnreadCount(account) {
  return (await getBody(account.api.get('/conversations/unread-count'))).totalUnreadCount;
}

export function createBlock(blocker, blocked) {
  return getBody(blocker.api.post('/blocks').send({ blockedId: blocked.id }));
}
