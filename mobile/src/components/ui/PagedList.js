import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { QueryFallback } from './QueryFallback';
import { RefetchErrorBanner } from './RefetchErrorBanner';

/** A virtualized list of a `usePagedQuery` result, with paging, pull to refresh, and every loading state. */
export function PagedList({ query, renderItem, header, emptyState, ...listProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // `query.isRefetching` is also true for a background refetch, which must not show the spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function handleEndReached() {
    // Removing the footer's spinner fires this event again, which would repeat a failed request without end.
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      <RefetchErrorBanner query={query} />
      <FlatList
        data={query.data}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={header}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
          ) : null
        }
        refreshing={isRefreshing && !query.isPaused}
        onRefresh={handleRefresh}
        onEndReached={handleEndReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
