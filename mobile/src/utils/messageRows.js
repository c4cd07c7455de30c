import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

const GROUP_INTERVAL_MINUTES = 5;

export function getQueueStatus(queuedMessage) {
  return queuedMessage.error ? 'failed' : 'pending';
}

/** Returns the body of a stored or queued message, or what stands in for it. `t` is for the chat namespace. */
export function getMessageText(t, { body, mediaId, photoFile, removedAt }) {
  if (removedAt) {
    return t('message.removed');
  }
  return body || t(mediaId || photoFile ? 'message.photo' : 'message.photoRemoved');
}

function buildStoredRow(message, { userId, counterpartReadSequenceNumber }) {
  const row = { message, timestamp: message.sentAt };
  if (message.senderId !== userId) {
    return { ...row, key: message.id, status: 'received' };
  }
  // clientId keeps the row's key when a pending message is acknowledged.
  const status = message.sequenceNumber <= counterpartReadSequenceNumber ? 'read' : 'sent';
  return { ...row, key: message.clientId, status };
}

function buildQueuedRow(message) {
  return { message, timestamp: message.queuedAt, key: message.clientId, status: getQueueStatus(message) };
}

// A queued message stays below messages that arrived later, so its day can be earlier than the previous row's.
function isDayStart(row, previousRow) {
  return !previousRow || differenceInCalendarDays(row.timestamp, previousRow.timestamp) > 0;
}

function isGroupEnd(row, newerRow) {
  return (
    row.status === 'failed' ||
    row.status !== newerRow?.status ||
    !isSameDay(newerRow.timestamp, row.timestamp) ||
    differenceInMinutes(newerRow.timestamp, row.timestamp) >= GROUP_INTERVAL_MINUTES
  );
}

/** Returns the rows of a conversation, newest first. `status` is received, pending, failed, sent or read. */
export function buildMessageRows({ messages, queuedMessages, ...readState }) {
  const storedRows = messages.map((message) => buildStoredRow(message, readState));
  const storedKeys = new Set(storedRows.map((row) => row.key));
  // After a lost acknowledgement, a message is both stored and still queued.
  const queuedRows = queuedMessages.map(buildQueuedRow).filter((row) => !storedKeys.has(row.key));
  const rows = [...queuedRows.reverse(), ...storedRows];
  return rows.map((row, index) => ({
    ...row,
    isDayStart: isDayStart(row, rows[index + 1]),
    isGroupEnd: isGroupEnd(row, rows[index - 1]),
  }));
}
