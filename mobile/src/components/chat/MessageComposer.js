import { validateInput } from '@chairwell/common/fieldErrors.js';
import { messageBodySchema } from '@chairwell/common/schemas/chatSchemas.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useMessageDraft } from '../../hooks/useMessageQueue';
import { translateFieldError } from '../../i18n/errorMessages';
import { MIN_TOUCH_SIZE, spacing, typography } from '../../theme';
import { Field } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { PhotoMessageButton } from './PhotoMessageButton';

const MAX_INPUT_HEIGHT = 132;

export function MessageComposer({ conversationId }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { chatService, notificationService } = useServices();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useMessageDraft(conversationId);
  const { values: body, fields } = validateInput(messageBodySchema, text);
  // Limits an empty input to one line, so that it shrinks after a long message is sent.
  const maxHeight = text ? MAX_INPUT_HEIGHT : MIN_TOUCH_SIZE * Math.max(1, fontScale);

  function handleSend() {
    chatService.enqueueMessage({ conversationId, body });
    setText('');
    notificationService.requestPermissionOnce();
  }

  return (
    <Field errorMessage={fields && translateFieldError(t, fields.body)}>
      <Row style={styles.row}>
        <PhotoMessageButton conversationId={conversationId} />
        <TextInput
          aria-label={t('composer.label')}
          multiline
          value={text}
          onChangeText={setText}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.placeholder}
          style={[
            styles.input,
            { maxHeight, color: colors.onSurface, borderColor: fields ? colors.error : colors.outline },
          ]}
        />
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          color="onPrimary"
          fill="primary"
          disabled={!body}
          onPress={handleSend}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1.5,
    fontSize: typography.body.fontSize,
  },
});
