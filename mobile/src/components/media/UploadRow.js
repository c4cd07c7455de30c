import { PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUpload } from '../../hooks/useUpload';
import { translateError } from '../../i18n/errorMessages';
import { MIN_TOUCH_SIZE, radius } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { UploadProgress } from './UploadProgress';

// The server refused the file itself, so a retry would fail again.
const PERMANENT_ERROR_STATUSES = [413, 415];

/** Sends `upload`, and shows its progress or its error. Its `key` must be `upload.id`. */
export function UploadRow({ upload, onUploaded, onRemove }) {
  const { t } = useTranslation('media');
  const { progress, isQueued, error, retryUpload } = useUpload(upload, onUploaded);
  const { uri, name, mimeType } = upload.file;
  return (
    <Column gap="xs">
      <Row>
        {mimeType === PDF_MIME_TYPE ? (
          <IconTile icon="document-text-outline" size={MIN_TOUCH_SIZE} />
        ) : (
          <Image source={uri} accessibilityLabel="" style={styles.thumbnail} />
        )}
        <Column isFlexible gap="xs">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          {!error && <UploadProgress fileName={name} progress={progress} isQueued={isQueued} />}
        </Column>
        {error && !PERMANENT_ERROR_STATUSES.includes(error.status) && (
          <IconButton
            icon="refresh"
            color="accent"
            fill="accentContainer"
            label={t('upload.retry', { name })}
            onPress={retryUpload}
          />
        )}
        <IconButton icon="close" label={t('upload.remove', { name })} onPress={() => onRemove()} />
      </Row>
      {error && (
        <Text variant="caption" color="error" role="alert">
          {translateError(t, error)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: radius.md },
});
