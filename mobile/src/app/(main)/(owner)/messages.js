import { MessagesTab } from '../../../components/chat/MessagesTab';

export default function OwnerMessagesScreen() {
  return <MessagesTab userRole="owner" />;
}
