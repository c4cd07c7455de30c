import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSearchState } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import { countFilters } from '../../utils/searchFilters';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { FiltersSheet } from './FiltersSheet';
import { RadiusChip } from './RadiusChip';
import { SaveSearchButton } from './SaveSearchButton';

export function SearchToolbar({ criteria }) {
  const { t } = useTranslation('search');
  const { isMapVisible, updateSearch } = useSearchState();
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
        <SaveSearchButton criteria={criteria} />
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
  toolbar: { paddingRight: spacing.lg - spacing.xxs, paddingVertical: spacing.xs },
  chips: { gap: spacing.xs + spacing.xxs, paddingLeft: spacing.lg },
});
