import { useEnumOptions } from '../../hooks/useEnumOptions';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TwoColumnGrid } from './TwoColumnGrid';

/** A checklist of benefit or amenity `codes`. Renders nothing when there are none. */
export function FeatureList({ title, enumName, codes }) {
  const features = useEnumOptions(enumName, codes);
  if (features.length === 0) {
    return null;
  }
  return (
    <Card title={title}>
      <TwoColumnGrid>
        {features.map(({ value, label }) => (
          <Row key={value}>
            <Icon name="checkmark-circle" color="success" />
            <Column isFlexible>
              <Text>{label}</Text>
            </Column>
          </Row>
        ))}
      </TwoColumnGrid>
    </Card>
  );
}
