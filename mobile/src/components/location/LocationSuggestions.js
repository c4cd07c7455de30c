import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCountryName } from '../../hooks/useCountryName';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';

/** Lists the results of `query`, from useLocationSuggestions. With `isAddress`, labels include the typed street. */
export function LocationSuggestions({ query, isAddress, onSelect }) {
  const { t } = useTranslation('location');
  const getCountryName = useCountryName();

  if (!query.data || query.isPaused) {
    return <QueryFallback query={query} />;
  }
  if (query.data.items.length === 0) {
    return <Notice icon="search-outline" message={t('noMatches')} />;
  }
  const locations = query.data.items.map((item) =>
    isAddress ? { ...item, label: item.addressLabel } : item,
  );
  return (
    <View role="group" aria-label={t('results')}>
      {locations.map((location) => (
        <MenuRow
          key={`${location.label},${location.lat},${location.lng}`}
          icon="location-outline"
          label={location.label}
          description={getCountryName(location.countryCode)}
          onPress={() => onSelect(location)}
        />
      ))}
    </View>
  );
}
