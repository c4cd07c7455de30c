import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { translateError } from '../../i18n/errorMessages';
import { getMessageText } from '../../utils/messageRows';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function FailedMessageActions({ message, onClose }) {
  const { t } = useTranslation();
  const { chatService } = useServices();

  function handleRetry() {
    onClose();
    chatService.retryMessage(message);
  }

  return (
    <>
      <Notice icon="alert-circle-outline" tone="error" message={translateError(t, message.error)} />
      <Button label={t('actions.retry')} onPress={handleRetry} />
      <Button
        variant="danger"
        label={t('actions.delete')}
        onPress={() => chatService.dequeueMessage(message)}
      />
    </>
  );
}

function ReceivedMessageActions({ onReport }) {
  const { t } = useTranslation('chat');
  return <Button variant="outline" icon="flag-outline" label={t('message.report')} onPress={onReport} />;
}

const ACTIONS_BY_STATUS = { failed: FailedMessageActions, received: ReceivedMessageActions };

/** Shows a message's text, which can be selected and copied here, and the actions for its `status`. */
export function MessageSheet({ message, status, onReport, onClose }) {
  const { t } = useTranslation('chat');
  const Actions = message.removedAt ? undefined : ACTIONS_BY_STATUS[status];
  return (
    <Sheet
      title={t('message.options')}
      onClose={onClose}
      actions={Actions && <Actions message={message} onReport={onReport} onClose={onClose} />}
    >
      <Text selectable>{getMessageText(t, message)}</Text>
    </Sheet>
  );
}
