import { QueryClient } from '@tanstack/react-query';
import { chatQueryKeys, createChatCache } from '../../src/services/chatCache';
import { appendOlderMessages } from '../../src/utils/messageHistory';
import { getRetryDelayMs } from '../../src/utils/messageRetry';
import { buildMessageRows } from '../../src/utils/messageRows';

function buildMessage(sequenceNumber, values) {
  return {
    id: `id-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    conversationId: 'conversation',
    senderId: 'user',
    sentAt: '2027-01-08T10:00:00',
    sequenceNumber,
    ...values,
  };
}

function buildMessages(sequenceNumbers) {
  return sequenceNumbers.map((sequenceNumber) => buildMessage(sequenceNumber));
}

test.each([
  { newer: [4, 3], older: [2, 1], expected: [4, 3, 2, 1] },
  { newer: [4, 3], older: [3, 2], expected: [4, 3, 2] },
  { newer: [5, 4], older: [2, 1], expected: [5, 4] },
])('appendOlderMessages($newer, $older) returns $expected', ({ newer, older, expected }) => {
  expect(appendOlderMessages(buildMessages(newer), buildMessages(older))).toEqual(buildMessages(expected));
});

describe('buildMessageRows', () => {
  function buildRows(messages, queuedMessages = []) {
    return buildMessageRows({ messages, queuedMessages, userId: 'user', counterpartReadSequenceNumber: 1 });
  }

  test('gives each message its status', () => {
    const rows = buildRows(
      [buildMessage(3, { senderId: 'counterpart' }), buildMessage(2), buildMessage(1)],
      [{ clientId: 'client-4', error: { code: 'blocked' } }, { clientId: 'client-5' }],
    );

    expect(rows.map((row) => row.status)).toEqual(['pending', 'failed', 'received', 'sent', 'read']);
  });

  test('starts no day at a queued message that is older than the row above it', () => {
    const rows = buildRows(
      [buildMessage(1, { sentAt: '2027-01-08T10:00' })],
      [{ clientId: 'client-2', queuedAt: '2027-01-07T10:00' }],
    );

    expect(rows[0].isDayStart).toBe(false);
  });

  test('omits a queued message that is already stored', () => {
    expect(buildRows([buildMessage(2)], [{ clientId: 'client-2' }])).toMatchObject([{ status: 'sent' }]);
  });

  test.each([
    { earlier: '2027-01-08T10:00', later: '2027-01-08T10:04', isGroupEnd: false, isDayStart: false },
    { earlier: '2027-01-08T10:00', later: '2027-01-08T10:05', isGroupEnd: true, isDayStart: false },
    { earlier: '2027-01-07T23:59', later: '2027-01-08T00:01', isGroupEnd: true, isDayStart: true },
  ])(
    '$earlier then $later: isGroupEnd is $isGroupEnd, isDayStart is $isDayStart',
    ({ earlier, later, isGroupEnd, isDayStart }) => {
      const rows = buildRows([buildMessage(3, { sentAt: later }), buildMessage(2, { sentAt: earlier })]);

      expect(rows).toMatchObject([{ isDayStart }, { isGroupEnd }]);
    },
  );
});

test.each([
  { error: { code: 'unreachable' }, attemptCount: 1, expected: 1000 },
  { error: { code: 'unreachable' }, attemptCount: 3, expected: 4000 },
  { error: { code: 'unreachable' }, attemptCount: 20, expected: 30_000 },
  { error: { code: 'unreachable' }, attemptCount: 5, message: { photoFile: {} }, expected: null },
  { error: { code: 'service_unavailable', status: 503 }, attemptCount: 1, expected: 1000 },
  { error: { code: 'rate_limited', retryAfterSeconds: 40 }, attemptCount: 1, expected: 40_000 },
  { error: { code: 'rate_limited', retryAfterSeconds: 3600 }, attemptCount: 1, expected: null },
  { error: { code: 'blocked', status: 403 }, attemptCount: 1, expected: null },
])(
  'getRetryDelayMs returns $expected for $error.code at attempt $attemptCount',
  ({ expected, ...attempt }) => {
    expect(getRetryDelayMs({ message: {}, ...attempt })).toBe(expected);
  },
);

test('the cache keeps the newest 30 messages of a conversation', () => {
  const queryClient = new QueryClient();
  const messages = buildMessages(Array.from({ length: 40 }, (_, index) => index + 1));

  messages.forEach(createChatCache(queryClient).storeMessage);

  expect(queryClient.getQueryData(chatQueryKeys.getMessagesKey('conversation'))).toEqual(
    messages.slice(10).reverse(),
  );
});
