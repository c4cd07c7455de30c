import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { useProfessionLabel } from '../../hooks/useProfessionLabel';
import { useToast } from '../../hooks/useToast';
import { radius } from '../../theme';
import { Avatar } from '../media/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function ProfileFact({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <Text variant="footnote" color="onSurfaceVariant" style={styles.factText}>
        {text}
      </Text>
    </Row>
  );
}

export function IdentityCard({ profile, children }) {
  const { t } = useTranslation('profile');
  const { showError } = useToast();
  const getProfessionLabel = useProfessionLabel();
  const { displayName, primaryProfession, customProfessionLabel, yearsExperience, instagramHandle } = profile;
  const otherProfessions = profile.professions.filter((profession) => profession !== primaryProfession);
  const languages = profile.spokenLanguages.map((code) => t(`languages.${code}`)).join(', ');
  const instagramUrl = `https://www.instagram.com/${instagramHandle}/`;
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Avatar mediaId={profile.avatarMediaId} name={displayName} size={72} />
        <Column isFlexible>
          <Text variant="title" role="heading">
            {displayName}
          </Text>
          <Text variant="bodyStrong" color="accent">
            {getProfessionLabel(primaryProfession, customProfessionLabel)}
          </Text>
          {Boolean(profile.placeLabel) && (
            <Text variant="footnote" color="onSurfaceVariant">
              {profile.placeLabel}
            </Text>
          )}
        </Column>
      </Row>
      {otherProfessions.length > 0 && (
        <Row canWrap>
          {otherProfessions.map((profession) => (
            <Badge key={profession} label={getProfessionLabel(profession, customProfessionLabel)} />
          ))}
        </Row>
      )}
      {Boolean(profile.bio) && <Text>{profile.bio}</Text>}
      {yearsExperience !== null && (
        <ProfileFact
          icon="time-outline"
          text={
            yearsExperience === 0
              ? t('overview.firstYear')
              : t('overview.experience', { count: yearsExperience })
          }
        />
      )}
      {Boolean(languages) && <ProfileFact icon="language-outline" text={languages} />}
      {instagramHandle && (
        <Row>
          <Chip
            role="link"
            icon="logo-instagram"
            label={`@${instagramHandle}`}
            aria-label={t('overview.instagram', { handle: instagramHandle })}
            onPress={() => Linking.openURL(instagramUrl).catch(showError)}
          />
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl },
  factText: { flex: 1 },
});
