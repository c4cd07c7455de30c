import { RoleTabs } from '../../../components/navigation/RoleTabs';

const TABS = [
  { name: 'home', icon: 'home' },
  { name: 'saved', icon: 'heart' },
  { name: 'applications', icon: 'document-text' },
  { name: 'messages', icon: 'chatbubbles' },
  { name: 'profile', icon: 'person' },
];

export default function ProfessionalTabs() {
  return <RoleTabs tabs={TABS} />;
}
