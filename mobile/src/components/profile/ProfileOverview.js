import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { DocumentRow } from '../media/DocumentRow';
import { PhotoGrid } from '../media/PhotoGrid';
import { MenuCard } from '../ui/MenuCard';
import { QueryFallback } from '../ui/QueryFallback';
import { RefetchErrorBanner } from '../ui/RefetchErrorBanner';
import { Text } from '../ui/Text';
import { IdentityCard } from './IdentityCard';
import { LicenseRow } from './LicenseRow';
import { OwnPortfolio } from './OwnPortfolio';
import { ProfileSection } from './ProfileSection';

function listDocuments(media, resumeMediaId) {
  const resumes = media.filter(({ id, kind }) =>
    resumeMediaId === undefined ? kind === 'resume' : id === resumeMediaId,
  );
  return [...resumes, ...media.filter(({ kind }) => kind === 'certification')];
}

/**
 * Shows what this account may read of a professional's profile. `resumeMediaId`, an id or null, limits the
 * resumes to that of one application. `actions` and `onEditPortfolio` are for the account's own profile.
 */
export function ProfileOverview({ userId, resumeMediaId, actions, onEditPortfolio }) {
  const { t } = useTranslation('profile');
  const query = useProfile(userId);
  const profile = query.data;
  if (!profile || query.error?.status === 404) {
    return <QueryFallback query={query} />;
  }
  const photos = profile.media.filter(({ kind }) => kind === 'portfolio');
  const documents = listDocuments(profile.media, resumeMediaId);
  return (
    <>
      <RefetchErrorBanner query={query} />
      <IdentityCard profile={profile}>{actions}</IdentityCard>
      {onEditPortfolio && <OwnPortfolio photos={photos} onEdit={onEditPortfolio} />}
      {!onEditPortfolio && photos.length > 0 && (
        <ProfileSection title={t('portfolio.title')}>
          <PhotoGrid photos={photos} />
        </ProfileSection>
      )}
      {documents.length > 0 && (
        <ProfileSection title={t('documents.title')}>
          <MenuCard>
            {documents.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </MenuCard>
        </ProfileSection>
      )}
      {profile.licenses.length > 0 && (
        <ProfileSection title={t('licenses.title')}>
          <MenuCard>
            {profile.licenses.map((license, index) => (
              <LicenseRow key={index} license={license} />
            ))}
          </MenuCard>
          <Text variant="caption" color="onSurfaceVariant">
            {t('licenses.selfReported')}
          </Text>
        </ProfileSection>
      )}
    </>
  );
}
