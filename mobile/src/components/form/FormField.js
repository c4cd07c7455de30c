import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollContext } from '../../context/ScrollContext';
import { translateFieldError } from '../../i18n/errorMessages';
import { Field } from '../ui/Field';

/** Binds an input other than a text field to a form. `children({ value, onChange })` renders the input. */
export function FormField({ control, name, label, hint, children }) {
  const { t } = useTranslation();
  const scrollController = use(ScrollContext);
  const viewRef = useRef(null);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  // react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({ focus: () => scrollController?.scrollToView(viewRef.current) }));

  return (
    <Field
      ref={viewRef}
      collapsable={false}
      label={label}
      hint={hint}
      errorMessage={error && translateFieldError(t, error)}
    >
      {children({ value, onChange })}
    </Field>
  );
}
