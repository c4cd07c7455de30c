import { router } from 'expo-router';
import { useServices } from '../../context/ServicesContext';
import { useConversationStart } from '../../hooks/useConversations';
import { useSession } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Opens the conversation about a listing. An owner passes `proId`. `draft` fills the composer if it is empty. */
export function MessageButton({ listingId, proId, label, draft, variant, isIconOnly, style }) {
  const { chatService } = useServices();
  const { user } = useSession();
  const { showError } = useToast();
  const { mutate: startConversation, isPending } = useConversationStart();

  function openConversation({ id }) {
    const { drafts, setDraft } = chatService.draftStore.getState();
    setDraft(id, drafts[id] ?? draft);
    router.push(`/conversations/${id}`);
  }

  function handlePress() {
    startConversation(
      { listingId, proId: proId ?? user?.id },
      { onSuccess: openConversation, onError: showError },
    );
  }

  return isIconOnly ? (
    <IconButton
      icon="chatbubble-outline"
      label={label}
      disabled={isPending}
      onPress={handlePress}
      style={style}
    />
  ) : (
    <Button label={label} variant={variant} isPending={isPending} onPress={handlePress} style={style} />
  );
}
