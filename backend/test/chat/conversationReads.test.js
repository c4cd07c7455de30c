import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createConversation,
  createInquiry,
  sendMessage,
  sendNumberedMessages,
} from '../factories/chatFactory.js';
import { createJobListing } from '../factories/listingFactory.js';
import { createProfessional } from '../factories/profileFactory.js';
import { getBody } from '../support/getBody.js';
import { setUpBackend } from '../support/setUpBackend.js';

const backend = await setUpBackend();

/** Follows nextCursor, and returns `fieldName` of each item, grouped by page. */
async function listPages(account, path, fieldName) {
  const pages = [];
  let cursor;
  do {
    const { items, nextCursor } = await getBody(account.api.get(path).query({ cursor }));
    pages.push(items.map((item) => item[fieldName]));
    cursor = nextCursor;
  } while (cursor);
  return pages;
}

describe('GET /conversations', () => {
  test('lists a conversation without messages only for its creator', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);

    assert.deepEqual(await listPages(professional, '/conversations', 'id'), [[conversation.id]]);
    assert.deepEqual(await listPages(owner, '/conversations', 'id'), [[]]);
  });

  test('returns the counterpart, listing, preview and unread count', async () => {
    const { professional, owner, conversation } = await createInquiry(backend);
    await sendMessage(professional, conversation, 'Is parking included?');

    const [item] = (await owner.api.get('/conversations')).body.items;

    assert.deepEqual(
      [item.counterpart.name, item.listing.title, item.lastMessage.body, item.unreadCount],
      ['Maya Torres', 'Window chair for rent', 'Is parking included?', 1],
    );
  });

  test('pages by the latest message', async () => {
    const { professional, owner, conversation: olderConversation } = await createInquiry(backend);
    const newerConversation = await createConversation(professional, await createJobListing(owner));
    await sendMessage(professional, newerConversation);
    await sendMessage(professional, olderConversation);

    const pages = await listPages(owner, '/conversations?limit=1', 'id');

    assert.deepEqual(pages, [[olderConversation.id], [newerConversation.id]]);
  });

  test('keeps a conversation after a role switch', async () => {
    const { professional, conversation } = await createInquiry(backend);

    await getBody(professional.api.put('/me/role').send({ role: 'owner' }));

    assert.deepEqual(await listPages(professional, '/conversations', 'id'), [[conversation.id]]);
  });
});

describe('GET /conversations/:id/messages', async () => {
  const { professional, owner, conversation } = await createInquiry(backend);
  await sendNumberedMessages(professional, conversation, 5);
  const path = `/conversations/${conversation.id}/messages`;

  const EXPECTED_PAGES = {
    'limit=2': [[5, 4], [3, 2], [1]],
    'limit=2&afterSequenceNumber=0': [[1, 2], [3, 4], [5]],
    'afterSequenceNumber=3': [[4, 5]],
    'limit=2&beforeSequenceNumber=4': [[3, 2], [1]],
  };
  for (const [query, expectedPages] of Object.entries(EXPECTED_PAGES)) {
    test(`${query} returns the sequence numbers ${JSON.stringify(expectedPages)}`, async () => {
      assert.deepEqual(await listPages(owner, `${path}?${query}`, 'sequenceNumber'), expectedPages);
    });
  }

  for (const query of ['cursor=invalid', 'afterSequenceNumber=-1', 'beforeSequenceNumber=9999999999']) {
    test(`${query} returns 400`, async () => {
      assert.equal((await owner.api.get(`${path}?${query}`)).status, 400);
    });
  }
});

for (const [method, suffix] of [
  ['get', ''],
  ['get', '/messages'],
  ['post', '/read'],
]) {
  test(`${method.toUpperCase()} /conversations/:id${suffix} returns 404 to a non-participant`, async () => {
    const { conversation } = await createInquiry(backend);
    const { api } = await createProfessional(backend);

    const response = await api[method](`/conversations/${conversation.id}${suffix}`).send({
      sequenceNumber: 1,
    });

    assert.equal(response.status, 404);
  });
}
