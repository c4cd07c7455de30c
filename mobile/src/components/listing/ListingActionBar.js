import { hasStatedPay } from '@chairwell/common/payFormatters.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePayText } from '../../hooks/usePayText';
import { ApplyButton } from '../application/ApplyButton';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { RequestInfoButton } from './RequestInfoButton';

export function ListingActionBar({ listing, permissions }) {
  const { t } = useTranslation('listing');
  const { formatPay } = usePayText();
  const payTextProps = hasStatedPay(listing)
    ? { variant: 'title', color: 'accent' }
    : { variant: 'bodyStrong', color: 'onSurfaceVariant' };
  return (
    <ActionBar>
      <Row canWrap gap="md">
        <Text {...payTextProps} style={styles.pay}>
          {formatPay(listing)}
        </Text>
        <View style={styles.action}>
          {permissions.canApply && <ApplyButton listing={listing} />}
          {permissions.canRequestInfo && <RequestInfoButton listing={listing} />}
          {permissions.canManage && (
            <Button label={t('manage')} onPress={() => router.navigate(`/listings/${listing.id}/manage`)} />
          )}
        </View>
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  pay: { flexGrow: 1, flexShrink: 1 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
