import { MAX_ADDRESS_LENGTH } from '@chairwell/common/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_LOCATION_QUERY_LENGTH, useLocationSuggestions, useReverseGeocode } from '../../hooks/useGeocode';
import { useToast } from '../../hooks/useToast';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import { DeviceLocationButton } from './DeviceLocationButton';
import { LocationSuggestions } from './LocationSuggestions';

/**
 * Selects a location, `{ label, lat, lng, countryCode, timeZone }`, by search or from the device, and then
 * closes. `children` are shown until the user types. With `isAddress`, `label` includes the typed street.
 */
export function LocationSheet({
  title,
  initialText = '',
  isAddress,
  biasCoordinates,
  onSelect,
  onClose,
  children,
}) {
  const { t } = useTranslation('location');
  const { showError } = useToast();
  const [text, setText] = useState(initialText);
  const suggestionsQuery = useLocationSuggestions(text, biasCoordinates);
  const reverseGeocode = useReverseGeocode();
  const isSearching = text.trim().length >= MIN_LOCATION_QUERY_LENGTH;
  const searchType = isAddress ? 'addressSearch' : 'citySearch';

  function handleSelect({ label, lat, lng, countryCode, timeZone }) {
    onClose();
    onSelect({ label, lat, lng, countryCode, timeZone });
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <TextField
        label={t(`${searchType}.label`)}
        placeholder={t(`${searchType}.placeholder`)}
        icon="search-outline"
        value={text}
        onChangeText={setText}
        maxLength={MAX_ADDRESS_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isAddress ? 'street-address' : 'off'}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {isSearching ? (
        <LocationSuggestions query={suggestionsQuery} isAddress={isAddress} onSelect={handleSelect} />
      ) : (
        <>
          <DeviceLocationButton
            fallbackHint={t('searchInstead')}
            isPending={reverseGeocode.isPending}
            onLocate={(coordinates) =>
              reverseGeocode.mutate(coordinates, { onSuccess: handleSelect, onError: showError })
            }
          />
          {children}
        </>
      )}
    </Sheet>
  );
}
