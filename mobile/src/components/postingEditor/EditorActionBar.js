import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ActionBar } from '../ui/ActionBar';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** Each button calls `onSubmit` with the status that it saves. */
export function EditorActionBar({ control, isDraft, isSubmitting, onSubmit }) {
  const { t } = useTranslation('posting');
  const isOnline = useIsOnline();
  const formStatus = useWatch({ control, name: 'status' });
  const buttons = isDraft
    ? [
        { status: 'draft', label: t('editor.saveDraft'), variant: 'outline' },
        { status: 'active', label: t('publish.label') },
      ]
    : [{ status: formStatus, label: t('common:actions.save') }];

  return (
    <ActionBar>
      <Row canWrap>
        {buttons.map(({ status, ...buttonProps }) => (
          <Button
            key={status}
            disabled={!isOnline || isSubmitting}
            isPending={isSubmitting && status === formStatus}
            onPress={() => onSubmit(status)}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </Row>
      {!isOnline && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('editor.offline')}
        </Text>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
