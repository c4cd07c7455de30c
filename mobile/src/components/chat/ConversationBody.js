import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { getRecipientErrorCode } from '../../utils/conversationAccess';
import { Notice } from '../ui/Notice';
import { LinkedListingBar } from './LinkedListingBar';
import { MessageComposer } from './MessageComposer';
import { MessageHistory } from './MessageHistory';

export function ConversationBody({ conversation }) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const recipientErrorCode = getRecipientErrorCode(conversation.counterpart);
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    paddingBottom: insets.bottom + spacing.sm,
  };

  // The open keyboard covers the bottom safe area, so the negative offset removes the footer's padding for it.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.body}>
      <LinkedListingBar conversation={conversation} />
      <MessageHistory conversation={conversation} />
      <View style={[styles.footer, footerStyle]}>
        {recipientErrorCode ? (
          <Notice message={t(`errors.${recipientErrorCode}`)} />
        ) : (
          <MessageComposer conversationId={conversation.id} />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
