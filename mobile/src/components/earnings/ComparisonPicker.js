import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_COMPARED_LISTINGS } from '../../hooks/useEarnings';
import { usePayText } from '../../hooks/usePayText';
import { useToast } from '../../hooks/useToast';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { MenuRow } from '../ui/MenuRow';
import { OnlineButton } from '../ui/OnlineButton';
import { Sheet } from '../ui/Sheet';

/** Selects among `listings`, and offers the next page of `query`, from which they come. */
export function ComparisonPicker({ listings, query, onConfirm, onClose }) {
  const { t } = useTranslation('earnings');
  const { formatPay } = usePayText();
  const { showError } = useToast();
  const [selectedIds, setSelectedIds] = useState([]);
  const title = t('picker.title', { limit: MAX_COMPARED_LISTINGS });

  function renderOption(listing) {
    const isSelected = selectedIds.includes(listing.id);
    const otherIds = selectedIds.filter((id) => id !== listing.id);
    return (
      <MenuRow
        key={listing.id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={otherIds.length === MAX_COMPARED_LISTINGS}
        label={listing.title}
        description={[listing.business.name, formatPay(listing)].filter(Boolean).join(' · ')}
        trailing={
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            size={24}
            color={isSelected ? 'accent' : 'outline'}
          />
        }
        onPress={() => setSelectedIds(isSelected ? otherIds : [...otherIds, listing.id])}
      />
    );
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          label={t('picker.confirm')}
          disabled={selectedIds.length < 2}
          onPress={() => onConfirm(selectedIds)}
        />
      }
    >
      <View role="group" aria-label={title}>
        {listings.map(renderOption)}
      </View>
      {query.hasNextPage && (
        <OnlineButton
          variant="ghost"
          label={t('picker.showMore')}
          isPending={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showError)}
        />
      )}
    </Sheet>
  );
}
