import { Button } from '@chairwell/mobile/src/components/ui/Button';
import { Sheet } from '@chairwell/mobile/src/components/ui/Sheet';
import { formatPickerValue, parsePickerValue } from '@chairwell/mobile/src/utils/pickerValues';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_STYLE = { padding: 12, border: '1.5px solid gray', borderRadius: 12, font: '17px system-ui' };

export function DatePicker({ title, mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [text, setText] = useState(formatPickerValue(value, mode));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      actions={
        <Button
          label={t('actions.done')}
          disabled={!text}
          onPress={() => onConfirm(parsePickerValue(text, mode))}
        />
      }
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        min={minimumDate && formatPickerValue(minimumDate, mode)}
        max={maximumDate && formatPickerValue(maximumDate, mode)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
