import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { MenuRow } from '../ui/MenuRow';

/** `dataExport` is a `useDataExport` result. */
export function DataExportRow({ dataExport }) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const { isPending, mutateAsync } = dataExport;
  const description = t(isPending ? 'dataExport.pending' : 'dataExport.description');
  return (
    <MenuRow
      icon="download-outline"
      label={t('dataExport.title')}
      description={isOnline ? description : t('common:offline.actionUnavailable')}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
      disabled={!isOnline || isPending}
      onPress={() => mutateAsync().catch(showError)}
    />
  );
}
