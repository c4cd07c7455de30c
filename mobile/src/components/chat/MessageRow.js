import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { PhotoGallery } from '../media/PhotoGallery';
import { ReportSheet } from '../moderation/ReportSheet';
import { DaySeparator } from './DaySeparator';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { MessageStatus } from './MessageStatus';

export function MessageRow({ row, counterpartName }) {
  const { t } = useTranslation('chat');
  const [overlayName, setOverlayName] = useState(null);
  const { message, status, timestamp } = row;
  const isOwn = status !== 'received';
  const hasStoredPhoto = message.id && message.mediaId;

  function closeOverlay() {
    setOverlayName(null);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {row.isDayStart && <DaySeparator timestamp={timestamp} />}
      <MessageBubble
        row={row}
        senderName={isOwn ? t('message.ownSender') : (counterpartName ?? t('common:deletedAccount'))}
        onPress={() => setOverlayName(hasStoredPhoto ? 'gallery' : 'options')}
        onLongPress={() => setOverlayName('options')}
      />
      {row.isGroupEnd && <MessageStatus status={status} timestamp={timestamp} />}
      {overlayName === 'options' && (
        <MessageSheet
          message={message}
          status={status}
          onReport={() => setOverlayName('report')}
          onClose={closeOverlay}
        />
      )}
      {overlayName === 'report' && (
        <ReportSheet targetType="message" targetId={message.id} onClose={closeOverlay} />
      )}
      {overlayName === 'gallery' && hasStoredPhoto && (
        <PhotoGallery photos={[{ id: message.mediaId }]} initialIndex={0} onClose={closeOverlay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: spacing.xxs },
  ownRow: { alignItems: 'flex-end' },
});
