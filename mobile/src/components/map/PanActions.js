import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, shadows } from '../../theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';

export function PanActions({ onSearchArea, onRecenter }) {
  const { t } = useTranslation('map');
  return (
    <Row>
      <Button icon="search" label={t('searchArea')} onPress={onSearchArea} style={styles.searchButton} />
      <IconButton icon="locate-outline" fill="surface" label={t('recenter')} onPress={onRecenter} />
    </Row>
  );
}

const styles = StyleSheet.create({
  searchButton: { flexShrink: 1, borderRadius: radius.full, boxShadow: shadows.lg },
});
