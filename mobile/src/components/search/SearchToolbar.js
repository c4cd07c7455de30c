import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSavedSearchToggle } from '../../hooks/useSavedSearches';
import { useSearchState } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import { countFilters } from '../../utils/searchFilters';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { FiltersSheet } from './FiltersSheet';
import { RadiusChip } from './RadiusChip';

export function SearchToolbar({ criteria }) {
  const { t } = useTranslation('search');
  const { isMapVisible, updateSearch } = useSearchState();
  const { isSaved, isPending, toggleSaved } = useSavedSearchToggle(criteria);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filterCount = countFilters(criteria);
  return (
    <Row gap="xxs" style={styles.toolbar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <RadiusChip radiusKm={criteria.radiusKm} />
        <Chip
          icon="options-outline"
          label={filterCount > 0 ? t('toolbar.filterCount', { filterCount }) : t('filters.title')}
          isSelected={filterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          icon={isSaved ? 'notifications' : 'notifications-outline'}
          label={t(isSaved ? 'toolbar.alertsOn' : 'toolbar.saveSearch')}
          isSelected={isSaved}
          disabled={isPending}
          onPress={toggleSaved}
        />
      </ScrollView>
      <IconButton
        icon={isMapVisible ? 'list' : 'map-outline'}
        label={t(isMapVisible ? 'toolbar.showList' : 'toolbar.showMap')}
        fill="onSurface"
        color="surface"
        onPress={() => updateSearch({ isMapVisible: !isMapVisible })}
      />
      {isSheetOpen && <FiltersSheet criteria={criteria} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingRight: spacing.lg - spacing.xxs, paddingTop: spacing.xs },
  chips: { gap: spacing.xs + spacing.xxs, paddingLeft: spacing.lg },
});
