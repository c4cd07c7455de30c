import { PDF_MIME_TYPE } from '@chairwell/common/mediaRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { MenuRow } from '../ui/MenuRow';
import { PdfModal } from './PdfModal';
import { PhotoGallery } from './PhotoGallery';

const DOCUMENT_ICONS = { resume: 'document-text-outline', certification: 'ribbon-outline' };

export function getDocumentTitle(document) {
  return document.caption ?? document.fileName;
}

/** `document` is a MediaItem of kind resume or certification. Pressing the row opens its viewer. */
export function DocumentRow({ document, trailing }) {
  const { t } = useTranslation('media');
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const title = getDocumentTitle(document);
  const isPdf = document.mime === PDF_MIME_TYPE;
  return (
    <>
      <MenuRow
        icon={DOCUMENT_ICONS[document.kind]}
        tone="accent"
        label={title}
        description={t(`document.${document.kind}`, { date: formatDate(document.createdAt) })}
        trailing={trailing}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && isPdf && <PdfModal mediaId={document.id} title={title} onClose={() => setIsOpen(false)} />}
      {isOpen && !isPdf && (
        <PhotoGallery photos={[{ id: document.id }]} title={title} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
