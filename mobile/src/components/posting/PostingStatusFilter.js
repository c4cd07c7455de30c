import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';

const FILTERS = ['all', 'active', 'paused', 'draft', 'expired', 'closed'];

export function PostingStatusFilter({ value, onChange }) {
  const { t } = useTranslation('posting');
  const options = FILTERS.map((filter) => ({ value: filter, label: t(`filter.${filter}`) }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <ChipGroup label={t('filter.label')} options={options} value={value} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
