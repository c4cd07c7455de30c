import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRadiusOptions } from '../../hooks/useRadiusOptions';
import { useSavedSearchToggle } from '../../hooks/useSavedSearches';
import { useSearchState } from '../../hooks/useSearch';
import { countFilters } from '../../utils/searchFilters';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/Layout';

export function NoResults({ criteria }) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatters();
  const { setRadius, updateSearch } = useSearchState();
  const isOnline = useIsOnline();
  const { isSaved, isPending, toggleSaved } = useSavedSearchToggle(criteria);
  const { kind, radiusKm, query } = criteria;
  const widerRadius = useRadiusOptions(radiusKm).find(({ value }) => value > radiusKm);
  const isFiltered = countFilters(criteria) > 0 || query !== undefined;
  return (
    <EmptyState
      icon="search-outline"
      title={t(`empty.${isFiltered ? 'filtered' : 'unfiltered'}.${kind}`, {
        distance: formatDistance(radiusKm),
      })}
      message={t(widerRadius ? 'empty.widenMessage' : 'empty.moveMessage')}
    >
      <Column gap="sm">
        {widerRadius && (
          <Button
            label={t('empty.widen', { distance: widerRadius.label })}
            onPress={() => setRadius(widerRadius.value)}
          />
        )}
        {isFiltered && (
          <Button
            variant="outline"
            label={t('empty.clearFilters')}
            onPress={() => updateSearch({ query: '', filters: { radiusKm } })}
          />
        )}
        {!isSaved && (
          <Button
            variant="ghost"
            icon="bookmark-outline"
            label={t('empty.saveSearch')}
            isPending={isPending}
            disabled={!isOnline}
            onPress={toggleSaved}
          />
        )}
      </Column>
    </EmptyState>
  );
}
