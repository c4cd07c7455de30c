import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { FilterBar } from '../ui/FilterBar';
import { Column } from '../ui/Layout';
import { DashboardTiles } from './DashboardTiles';

const FILTERS = ['all', 'active', 'draft', 'paused', 'expired', 'closed'];

export function DashboardHeader({ filter, onFilterChange, onNewPosting }) {
  const { t } = useTranslation('posting');
  return (
    <Column gap="md">
      <DashboardTiles onShowActive={() => onFilterChange('active')} />
      <Button icon="add" label={t('dashboard.newPosting')} onPress={onNewPosting} />
      <FilterBar
        label={t('filter.label')}
        options={FILTERS.map((value) => ({ value, label: t(`filter.${value}`) }))}
        value={filter}
        onChange={onFilterChange}
        style={styles.filterBar}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filterBar: { marginHorizontal: -spacing.lg },
});
