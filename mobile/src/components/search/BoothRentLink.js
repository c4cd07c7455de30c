import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchState } from '../../hooks/useSearch';
import { MIN_TOUCH_SIZE } from '../../theme';
import { Notice } from '../ui/Notice';
import { Touchable } from '../ui/Touchable';

/** Some owners post a chair as a job with the booth_rent employment type, which Rentals does not list. */
export function BoothRentLink({ radiusKm }) {
  const { t } = useTranslation('search');
  const { updateSearch } = useSearchState();
  return (
    <Touchable
      onPress={() => updateSearch({ kind: 'job', filters: { radiusKm, employmentType: ['booth_rent'] } })}
    >
      <Notice
        icon="arrow-forward-circle-outline"
        tone="accent"
        message={t('boothRentLink')}
        style={styles.notice}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { minHeight: MIN_TOUCH_SIZE },
});
