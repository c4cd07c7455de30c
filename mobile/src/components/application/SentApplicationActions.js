import { isApplicationActive } from '@chairwell/common/applicationStatus.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import { MessageButton } from '../chat/MessageButton';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Layout';
import { CloseApplicationDialog } from './CloseApplicationDialog';

/** The footer of a Card that shows a professional's own application. */
export function SentApplicationActions({ application }) {
  const { t } = useTranslation('applications');
  const isOnline = useIsOnline();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const { listing } = application;
  const canWithdraw = isApplicationActive(application.status);
  const buttonProps = { variant: 'ghost', style: styles.button };

  if (!listing.isReadable && !canWithdraw) {
    return null;
  }
  return (
    <View style={styles.footer}>
      <Divider />
      <Row canWrap gap="xxs">
        {listing.isReadable && (
          <>
            <Button
              label={t('viewJob')}
              onPress={() => router.push(`/listings/${listing.id}`)}
              {...buttonProps}
            />
            <MessageButton listingId={listing.id} label={t('message')} {...buttonProps} />
          </>
        )}
        {canWithdraw && (
          <Button
            label={t('withdraw')}
            disabled={!isOnline}
            onPress={() => setIsWithdrawing(true)}
            {...buttonProps}
          />
        )}
      </Row>
      {isWithdrawing && (
        <CloseApplicationDialog
          application={application}
          status="withdrawn"
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
