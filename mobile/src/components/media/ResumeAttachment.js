import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnMedia } from '../../hooks/useMedia';
import { isUpload } from '../../hooks/useUpload';
import { Column } from '../ui/Layout';
import { SwitchRow } from '../ui/SwitchRow';
import { DocumentRow } from './DocumentRow';
import { InlineQueryFallback } from './InlineQueryFallback';
import { ResumeUpload } from './ResumeUpload';

/** `value` is the current resume's id, null if none is attached, or an unfinished upload (see `mediaIdSchema`). */
export function ResumeAttachment({ value, onChange, isRequired, isAttached, onAttachedChange }) {
  const { t } = useTranslation('media');
  const query = useOwnMedia('resume');
  const resume = query.data?.[0];
  const upload = isUpload(value) ? value : null;
  const attachedId = resume && isAttached ? resume.id : null;

  useEffect(() => {
    if (!upload && value !== attachedId) {
      onChange(attachedId);
    }
  }, [upload, value, attachedId, onChange]);

  function handleUploaded(mediaId) {
    onAttachedChange(true);
    onChange(mediaId);
  }

  return (
    <Column gap="xs">
      <InlineQueryFallback query={query} />
      {resume && <DocumentRow document={resume} />}
      {resume && !isRequired && (
        <SwitchRow label={t('resume.attach')} value={isAttached} onChange={onAttachedChange} />
      )}
      <ResumeUpload
        upload={upload}
        hasResume={Boolean(resume)}
        onPick={onChange}
        onUploaded={handleUploaded}
        onRemove={() => onChange(attachedId)}
      />
    </Column>
  );
}
