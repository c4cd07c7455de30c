import { router } from 'expo-router';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { BusinessSummary } from './BusinessSummary';

export function BusinessCard({ business }) {
  return (
    <Card onPress={() => router.push(`/businesses/${business.id}`)}>
      <BusinessSummary business={business} trailing={<Icon name="chevron-forward" size={18} />} />
    </Card>
  );
}
