import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFilterLabels } from '../../hooks/useFilterLabels';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSavedSearchDeletion } from '../../hooks/useSavedSearches';
import { useSearchState } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

export function SavedSearchCard({ savedSearch }) {
  const { t } = useTranslation('saved');
  const { formatDistance } = useFormatters();
  const { updateSearch } = useSearchState();
  const isOnline = useIsOnline();
  const { deleteSearch, isPending } = useSavedSearchDeletion();
  const { id, criteria, locationLabel } = savedSearch;
  const { kind, lat, lng, query = '', ...filters } = criteria;
  const filterLabels = useFilterLabels(criteria);
  const kindLabel = t(`search:kinds.${kind}`);
  const title = query ? `${kindLabel}: “${query}”` : kindLabel;

  function handleOpen() {
    updateSearch({ kind, query, filters, origin: { label: locationLabel, lat, lng } });
    router.navigate('/home');
  }

  return (
    <View>
      <Card onPress={handleOpen}>
        <Row gap="md" style={styles.heading}>
          <IconTile icon="bookmark-outline" tone="accent" />
          <Column isFlexible>
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="footnote" color="onSurfaceVariant">
              {t(locationLabel ? 'searches.area' : 'searches.unnamedArea', {
                distance: formatDistance(filters.radiusKm),
                location: locationLabel,
              })}
            </Text>
          </Column>
        </Row>
        {filterLabels.length > 0 && (
          <Row canWrap gap="xs">
            {filterLabels.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </Row>
        )}
      </Card>
      <IconButton
        icon="trash-outline"
        label={t('searches.delete', { title })}
        color="onSurfaceVariant"
        fill="transparent"
        disabled={isPending || !isOnline}
        onPress={() => deleteSearch(id)}
        style={styles.deleteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingRight: spacing.xxxl },
  deleteButton: { position: 'absolute', top: spacing.md, right: spacing.xs },
});
