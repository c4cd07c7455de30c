import { RoleTabs } from '../../../components/navigation/RoleTabs';

const TABS = [
  { name: 'postings', icon: 'megaphone' },
  { name: 'applicants', icon: 'people' },
  { name: 'messages', icon: 'chatbubbles' },
  { name: 'business', icon: 'storefront' },
];

export default function OwnerTabs() {
  return <RoleTabs tabs={TABS} />;
}
