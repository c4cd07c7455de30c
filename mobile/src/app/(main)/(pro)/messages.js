import { MessagesTab } from '../../../components/chat/MessagesTab';

export default function ProfessionalMessagesScreen() {
  return <MessagesTab userRole="pro" />;
}
