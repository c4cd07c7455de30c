import { APPLICATION_STATUSES } from '@chairwell/common/applicationStatus.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ChipGroup } from '../ui/ChipGroup';

export function ApplicantFilterBar({ value, onChange }) {
  const { t } = useTranslation('applications');
  const options = [
    { value: 'all', label: t('filter.all') },
    { value: 'waiting', label: t('filter.waiting') },
    ...APPLICATION_STATUSES.map((status) => ({
      value: status,
      label: t(`status.${status}`, { context: 'owner' }),
    })),
  ];
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.content}>
        <ChipGroup label={t('filter.label')} options={options} value={value} onChange={onChange} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
