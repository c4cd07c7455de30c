import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { MessageRow } from './MessageRow';

// A received message scrolls into view only if the reader is within this distance of the newest one.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** An inverted list: index 0 is at the bottom, and the footer is above the oldest message. */
export function MessageList({ rows, history, counterpartName }) {
  const { t } = useTranslation('chat');
  const { showError } = useToast();
  const listRef = useRef(null);
  const newestPendingKey = rows[0].status === 'pending' ? rows[0].key : null;

  useEffect(() => {
    if (newestPendingKey) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [newestPendingKey]);

  return (
    <FlatList
      ref={listRef}
      inverted
      data={rows}
      renderItem={({ item }) => <MessageRow row={item} counterpartName={counterpartName} />}
      ListFooterComponent={
        history.hasOlderMessages ? (
          <Button
            variant="ghost"
            label={t('conversation.loadOlder')}
            isPending={history.isLoadingOlder}
            onPress={() => history.loadOlderMessages({ onError: showError })}
          />
        ) : null
      }
      onEndReached={() => history.loadOlderMessages()}
      initialNumToRender={20}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
