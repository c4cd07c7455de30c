import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useOwnBusinesses } from '../../hooks/useBusinesses';
import { usePostingSave } from '../../hooks/usePostings';
import { useToast } from '../../hooks/useToast';
import { QueryView } from '../ui/QueryView';
import { PostingForm } from './PostingForm';

/** Edits `listing`. One without an `id` is an unsaved draft, whose fields are the initial values. */
export function PostingEditor({ listing, onSaved }) {
  const { t } = useTranslation('posting');
  const { notificationService } = useServices();
  const { showSuccess } = useToast();
  const businessesQuery = useOwnBusinesses();
  const postingSave = usePostingSave(listing.id);

  async function handleSubmit(values) {
    const { status } = await postingSave.mutateAsync(values);
    if (status === 'draft') {
      showSuccess(t('editor.draftSaved'));
    } else if (listing.status === 'draft') {
      showSuccess(t('publish.success'));
      notificationService.requestPermission();
    } else {
      showSuccess(t('editor.saved'));
    }
    onSaved();
  }

  // The list is empty only until the router returns to Business setup.
  return (
    <QueryView query={businessesQuery}>
      {(businesses) =>
        businesses.length > 0 && (
          <PostingForm listing={listing} businesses={businesses} onSubmit={handleSubmit} />
        )
      }
    </QueryView>
  );
}
