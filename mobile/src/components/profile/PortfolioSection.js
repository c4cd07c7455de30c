import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PhotoGrid } from '../media/PhotoGrid';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { ProfileSection } from './ProfileSection';

/** Without `onEdit`, the portfolio is someone else's, and an empty one is omitted. */
export function PortfolioSection({ photos, onEdit }) {
  const { t } = useTranslation('profile');
  if (photos.length === 0) {
    return (
      onEdit && (
        <Card style={styles.emptyCard}>
          <EmptyState
            icon="images-outline"
            title={t('portfolio.emptyTitle')}
            message={t('portfolio.emptyMessage')}
            actionLabel={t('media:addPhotos')}
            onAction={onEdit}
          />
        </Card>
      )
    );
  }
  const editButton = onEdit && (
    <Chip
      icon="create-outline"
      label={t('common:actions.edit')}
      aria-label={t('portfolio.edit')}
      onPress={onEdit}
    />
  );
  return (
    <ProfileSection title={t('portfolio.title')} action={editButton}>
      <PhotoGrid photos={photos} />
    </ProfileSection>
  );
}

const styles = StyleSheet.create({
  emptyCard: { padding: 0 },
});
