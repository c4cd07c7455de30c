import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentRow, getDocumentTitle } from '../media/DocumentRow';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { MediaItemSheet } from './MediaItemSheet';

export function EditableDocumentRow({ document }) {
  const { t } = useTranslation('profile');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Row>
      <Column isFlexible>
        <DocumentRow document={document} trailing={false} />
      </Column>
      <IconButton
        icon="create-outline"
        label={t('documents.edit', { title: getDocumentTitle(document) })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MediaItemSheet
          title={t(`documents.${document.kind}`)}
          item={document}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
