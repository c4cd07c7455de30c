import { MAX_QUERY_LENGTH } from '@chairwell/common/searchCriteria.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSearchState } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

export function KeywordField() {
  const { t } = useTranslation('search');
  const { query, updateSearch } = useSearchState();
  return (
    <TextField
      icon="search"
      aria-label={t('keywords.label')}
      placeholder={t('keywords.placeholder')}
      value={query}
      onChangeText={(text) => updateSearch({ query: text })}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label={t('keywords.clear')}
            color="onSurfaceVariant"
            fill="transparent"
            onPress={() => updateSearch({ query: '' })}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.sm },
});
