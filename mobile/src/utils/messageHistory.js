// Every array of messages here is ordered newest first.

/** Returns the union by sequence number. A message in `updatedMessages` replaces its cached copy. */
export function mergeMessages(cachedMessages, updatedMessages) {
  const entries = [...cachedMessages, ...updatedMessages].map((message) => [message.sequenceNumber, message]);
  return [...new Map(entries).values()].sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Extends `messages` with the part of `olderMessages` that directly precedes it, so that no gap is hidden. */
export function appendOlderMessages(messages, olderMessages) {
  const oldestSequenceNumber = messages.at(-1)?.sequenceNumber;
  const startIndex = olderMessages.findIndex(
    (message) => message.sequenceNumber + 1 === oldestSequenceNumber,
  );
  return startIndex === -1 ? messages : [...messages, ...olderMessages.slice(startIndex)];
}
