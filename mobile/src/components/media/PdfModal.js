import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useMediaSource } from '../../hooks/useMediaSource';
import { EmptyState } from '../ui/EmptyState';
import { FullScreenModal } from './FullScreenModal';

export function PdfModal({ mediaId, title, onClose }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  const { PdfViewer } = useServices().adapters;
  const source = useMediaSource(mediaId);
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <FullScreenModal title={title} onClose={onClose}>
      {hasFailed ? (
        <EmptyState
          icon="document-text-outline"
          title={t('common:loadFailed')}
          message={t('document.loadFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => setHasFailed(false)}
        />
      ) : (
        <PdfViewer
          source={source}
          loadingIndicator={<ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />}
          onError={() => setHasFailed(true)}
          style={[styles.viewer, { backgroundColor: colors.navy }]}
        />
      )}
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
