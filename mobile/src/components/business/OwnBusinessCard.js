import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconCaption } from '../listing/IconCaption';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { BusinessSummary } from './BusinessSummary';
import { DeleteBusinessButton } from './DeleteBusinessButton';

export function OwnBusinessCard({ business }) {
  const { t } = useTranslation('business');
  const path = `/businesses/${business.id}`;
  return (
    <Card>
      <BusinessSummary business={business} trailing={<DeleteBusinessButton business={business} />} />
      <IconCaption icon="location-outline" text={business.addressLabel} />
      <Row canWrap>
        <Button
          variant="outline"
          icon="eye-outline"
          label={t('viewPage')}
          onPress={() => router.push(path)}
          style={styles.button}
        />
        <Button
          variant="outline"
          icon="create-outline"
          label={t('common:actions.edit')}
          onPress={() => router.push(`${path}/edit`)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
