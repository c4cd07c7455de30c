import { useTranslation } from 'react-i18next';
import { useQueuedMessages } from '../../hooks/useMessageQueue';
import { buildMessageRows } from '../../utils/messageRows';
import { Header } from '../ui/Header';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { MessageRow } from './MessageRow';

/** Stands in for a conversation that is loading or hidden. Unsent messages stay visible, so none is lost silently. */
export function ConversationFallback({ conversationId, query }) {
  const { t } = useTranslation();
  const rows = buildMessageRows({ messages: [], queuedMessages: useQueuedMessages(conversationId) });
  return (
    <Screen header={<Header title={t('tabs.messages')} />}>
      <ScrollContent>
        <QueryFallback query={query} />
        {rows.map((row) => <MessageRow key={row.key} row={row} />).reverse()}
      </ScrollContent>
    </Screen>
  );
}
