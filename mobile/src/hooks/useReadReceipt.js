import { useEffect } from 'react';
import { useApiMutation } from './useApi';
import { useSession } from './useSession';
import { useIsScreenVisible } from './useVisibility';

/** Marks the newest received message as read while the screen is visible. A failure is retried after the next catch-up. */
export function useReadReceipt({ id, readSequenceNumber }, { messages, recentQuery }) {
  const { user } = useSession();
  const isScreenVisible = useIsScreenVisible();
  const { mutate: markRead } = useApiMutation((api, sequenceNumber) =>
    api.post(`/conversations/${id}/read`, { sequenceNumber }),
  );

  const sequenceNumber = messages.find((message) => message.senderId !== user?.id)?.sequenceNumber;
  // Until a catch-up completes, earlier messages may be missing from the screen.
  const isHistoryCurrent = recentQuery.isSuccess && recentQuery.fetchStatus === 'idle';
  const needsReceipt = isScreenVisible && isHistoryCurrent && sequenceNumber > readSequenceNumber;

  useEffect(() => {
    if (needsReceipt) {
      markRead(sequenceNumber);
    }
  }, [markRead, needsReceipt, sequenceNumber]);
}
