import { useTranslation } from 'react-i18next';
import { UploadButton } from './UploadButton';
import { UploadRow } from './UploadRow';

/** Shows `upload` while it is sent, and otherwise a button that picks a PDF. */
export function ResumeUpload({ upload, hasResume, onPick, onUploaded, onRemove }) {
  const { t } = useTranslation('media');
  if (upload) {
    return <UploadRow key={upload.id} upload={upload} onUploaded={onUploaded} onRemove={onRemove} />;
  }
  return (
    <UploadButton
      kind="resume"
      icon="cloud-upload-outline"
      label={t(hasResume ? 'resume.replace' : 'resume.upload')}
      onPick={([newUpload]) => onPick(newUpload)}
    />
  );
}
