import { computeDistanceKm } from '@chairwell/common/distance.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListing } from '../../hooks/useListing';
import { usePayText } from '../../hooks/usePayText';
import { translateError } from '../../i18n/errorMessages';
import { ListingCard } from '../listing/ListingCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** Loads the listing of `pin`. Until then, it shows the pay, which the pin already has. */
export function PinListingCard({ pin, origin }) {
  const { t } = useTranslation();
  const { formatPay } = usePayText();
  const { data: listing, error, isPaused, refetch } = useListing(pin.id);
  const isNotFound = error?.status === 404;

  if (listing && !isNotFound) {
    return <ListingCard listing={{ ...listing, distanceKm: computeDistanceKm(origin, pin) }} />;
  }
  const pendingText = t(isPaused ? 'offline.message' : 'loading');
  return (
    <Card style={styles.placeholder}>
      <Text variant="bodyStrong" color="accent">
        {formatPay(pin)}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {error ? translateError(t, error) : pendingText}
      </Text>
      {error && !isNotFound && <Button variant="ghost" label={t('actions.retry')} onPress={refetch} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: 150, gap: 0, alignItems: 'center', justifyContent: 'center' },
});
