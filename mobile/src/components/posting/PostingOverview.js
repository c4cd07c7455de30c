import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { PostingActions } from './PostingActions';
import { PostingCard } from './PostingCard';

export function PostingOverview({ listing, initialActionName }) {
  const { t } = useTranslation('posting');
  const { id, status } = listing;

  if (listing.removedAt) {
    return (
      <ScrollContent>
        <PostingCard listing={listing} />
        <Notice tone="error" message={t('errors.listing_removed')} />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <PostingCard listing={listing} />
      {status !== 'active' && (
        <Notice tone={status === 'expired' ? 'warning' : 'neutral'} message={t(`manage.notice.${status}`)} />
      )}
      <PostingActions listing={listing} initialActionName={initialActionName} />
      <MenuCard>
        <MenuRow
          icon="create-outline"
          label={t('manage.edit')}
          onPress={() => router.push(`/listings/${id}/edit`)}
        />
        <MenuRow
          icon="eye-outline"
          label={t('manage.preview')}
          onPress={() => router.push(`/listings/${id}`)}
        />
        <MenuRow
          icon="copy-outline"
          label={t('manage.duplicate')}
          onPress={() => router.push(`/listings/new?duplicateId=${id}`)}
        />
      </MenuCard>
    </ScrollContent>
  );
}
