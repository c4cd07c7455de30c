import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';
import { DiscardDialog } from './DiscardDialog';

/**
 * A Sheet that submits `form`, a `useValidatedForm` result. It asks before discarding an edit to
 * `guardedFieldName`, or by default to any field.
 */
export function FormSheet({
  title,
  form,
  submitLabel,
  SubmitButton = OnlineButton,
  guardedFieldName,
  onClose,
  children,
}) {
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const hasEdits = guardedFieldName ? dirtyFields[guardedFieldName] : isDirty;
  return (
    <Sheet
      title={title}
      onClose={hasEdits ? () => setIsDiscardDialogOpen(true) : onClose}
      actions={
        <SubmitButton isLarge label={submitLabel} isPending={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      {children}
      {isDiscardDialogOpen && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </Sheet>
  );
}
