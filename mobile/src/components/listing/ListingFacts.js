import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { useListingText } from '../../hooks/useListingText';
import { useProfessionLabel } from '../../hooks/useProfessionLabel';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { TwoColumnGrid } from './TwoColumnGrid';

const FACT_ICONS = {
  profession: 'person-outline',
  employmentType: 'briefcase-outline',
  experienceLevel: 'ribbon-outline',
  workerClassification: 'id-card-outline',
  guaranteedWeeklyPay: 'shield-checkmark-outline',
  productChargePercent: 'flask-outline',
  resume: 'document-text-outline',
  spaceType: 'storefront-outline',
  availability: 'calendar-outline',
};

/** Returns the text of each fact by name. A fact that `listing` does not state is falsy. */
function useListingFacts(listing) {
  const { t } = useTranslation('listing');
  const { formatMoney, formatNumber } = useFormatters();
  const { formatAvailability } = useListingText();
  const getProfessionLabel = useProfessionLabel();
  const { guaranteedWeeklyPay, productChargePercent, currency } = listing;

  function translateEnumField(fieldName) {
    return listing[fieldName] && t(`trade:${fieldName}.${listing[fieldName]}`);
  }

  return {
    spaceType: translateEnumField('spaceType'),
    availability: listing.kind === 'rental' && formatAvailability(listing),
    profession: listing.profession
      ? getProfessionLabel(listing.profession, listing.customProfessionLabel)
      : t('anyProfession'),
    employmentType: translateEnumField('employmentType'),
    experienceLevel: translateEnumField('experienceLevel'),
    workerClassification: translateEnumField('workerClassification'),
    guaranteedWeeklyPay:
      guaranteedWeeklyPay &&
      t('trade:pay.units.week', { amount: formatMoney(guaranteedWeeklyPay, currency) }),
    productChargePercent: productChargePercent !== null && `${formatNumber(productChargePercent)}%`,
    resume: listing.kind === 'job' && t(listing.resumeRequired ? 'resumeRequired' : 'resumeOptional'),
  };
}

export function ListingFacts({ listing }) {
  const { t } = useTranslation('listing');
  const statedFacts = Object.entries(useListingFacts(listing)).filter(([, text]) => text);
  return (
    <Card>
      <TwoColumnGrid>
        {statedFacts.map(([name, text]) => (
          <Row key={name} accessible style={styles.fact}>
            <IconTile icon={FACT_ICONS[name]} tone="accent" />
            <Column isFlexible>
              <Text variant="caption" color="onSurfaceVariant">
                {t(`facts.${name}`)}
              </Text>
              <Text variant="label">{text}</Text>
            </Column>
          </Row>
        ))}
      </TwoColumnGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { alignItems: 'flex-start' },
});
