import { useTranslation } from 'react-i18next';
import { useProfessionLabel } from '../../hooks/useProfessionLabel';
import { Avatar } from '../media/Avatar';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function Qualifications({ applicant: { primaryProfession, customProfessionLabel, yearsExperience } }) {
  const { t } = useTranslation('applications');
  const getProfessionLabel = useProfessionLabel();
  const profession = getProfessionLabel(primaryProfession, customProfessionLabel);
  return (
    <Text variant="footnote" color="onSurfaceVariant">
      {yearsExperience === null
        ? profession
        : `${profession} · ${t('experience', { count: yearsExperience })}`}
    </Text>
  );
}

/** `applicant` is null for a deleted or suspended account. */
export function ApplicantSummary({ applicant }) {
  const { t } = useTranslation('applications');
  return (
    <Row gap="md">
      <Avatar mediaId={applicant?.avatarMediaId} name={applicant?.displayName} />
      <Column isFlexible>
        <Text variant="bodyStrong" numberOfLines={2}>
          {applicant?.displayName ?? t('received.unavailableAccount')}
        </Text>
        {applicant && <Qualifications applicant={applicant} />}
      </Column>
    </Row>
  );
}
