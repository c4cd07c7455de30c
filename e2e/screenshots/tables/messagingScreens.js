import {
  createBlock,
  markConversationRead,
  sendMessage,
} from '@chairwell/backend/test/factories/chatFactory.js';
import { uploadMedia } from '@chairwell/backend/test/factories/mediaFactory.js';
import { renderPortfolioPhoto } from '@chairwell/dev/seed/artwork/renderArtwork.js';

const CONVERSATION_PATH = '/conversations/:conversationId';

/** Adds a read photo, a sent message and a failed message. Each `clientId` is fixed, so a repeat adds nothing. */
async function prepareMessageStatuses({ accounts: { professional, owner }, ids: { conversationId } }) {
  const conversation = { id: conversationId };
  const photo = await uploadMedia(professional, {
    kind: 'chat',
    contents: await renderPortfolioPhoto('hairstylist', 1),
  });
  const { sequenceNumber } = await sendMessage(professional, conversation, '', {
    clientId: 'read',
    mediaId: photo.id,
  });
  await markConversationRead(owner, conversation, sequenceNumber);
  await sendMessage(professional, conversation, 'This one is from last week.', { clientId: 'sent' });
  const failedMessage = {
    clientId: 'failed',
    conversationId,
    body: 'Tuesday works for me.',
    queuedAt: new Date().toISOString(),
    error: { code: 'unreachable' },
  };
  const messageQueue = { version: 1, state: { messages: [failedMessage] } };
  return { storedItems: { 'chairwell.messageQueue': JSON.stringify(messageQueue) } };
}

async function prepareBlock({ accounts }) {
  await createBlock(accounts.newProfessional, accounts.newOwner);
}

export const MESSAGING_SCREENS = [
  { name: 'empty-messages', accountName: 'newProfessional', path: '/home', steps: ['common:tabs.messages'] },
  { name: 'messages', accountName: 'professional', path: '/home', steps: ['common:tabs.messages'] },
  { name: 'conversation', accountName: 'professional', path: CONVERSATION_PATH },
  {
    name: 'message-statuses',
    accountName: 'professional',
    path: CONVERSATION_PATH,
    prepare: prepareMessageStatuses,
  },
  {
    name: 'failed-message',
    accountName: 'professional',
    path: CONVERSATION_PATH,
    prepare: prepareMessageStatuses,
    steps: [/Tuesday works for me/],
  },
  {
    name: 'block-user',
    accountName: 'owner',
    path: CONVERSATION_PATH,
    steps: ['moderation:menu.title', 'moderation:menu.block'],
  },
  { name: 'empty-notifications', accountName: 'newProfessional', path: '/notifications' },
  { name: 'notifications', accountName: 'professional', path: '/notifications' },
  { name: 'empty-blocked-users', accountName: 'professional', path: '/blocked-users' },
  { name: 'blocked-users', accountName: 'newProfessional', path: '/blocked-users', prepare: prepareBlock },
];
