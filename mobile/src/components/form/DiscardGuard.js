import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { DiscardDialog } from './DiscardDialog';

/** Asks before leaving a screen whose form has unsaved edits. Navigation from `onSubmit` is not intercepted. */
export function DiscardGuard({ control }) {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    setBlockedAction(data.action),
  );

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return blockedAction && <DiscardDialog onConfirm={handleConfirm} onCancel={() => setBlockedAction(null)} />;
}
