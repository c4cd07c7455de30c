import { MEDIA_KIND_RULES } from '@chairwell/common/mediaRules.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFileSelection } from '../../hooks/useFileSelection';
import { pickPdf } from '../../services/filePickers';
import { OnlineButton } from '../ui/OnlineButton';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Offers the sources that `kind` allows, and calls `onPick` with one upload per selected file. */
export function UploadButton({ kind, label, variant = 'outline', maxCount = 1, onPick, ...buttonProps }) {
  const { formats } = MEDIA_KIND_RULES[kind];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handlePick(files) {
    onPick(files.map((file) => ({ id: randomUUID(), kind, file })));
  }

  const { selectFiles, isPending } = useFileSelection(handlePick);

  return (
    <>
      <OnlineButton
        variant={variant}
        icon="add"
        label={label}
        isPending={isPending}
        onPress={() => (formats.includes('image') ? setIsSheetOpen(true) : selectFiles(pickPdf))}
        {...buttonProps}
      />
      {isSheetOpen && (
        <PhotoSourceSheet
          title={label}
          maxCount={maxCount}
          allowsPdf={formats.includes('pdf')}
          onPick={handlePick}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
