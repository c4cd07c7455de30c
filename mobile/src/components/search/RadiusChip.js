import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useRadiusOptions } from '../../hooks/useRadiusOptions';
import { useSearchState } from '../../hooks/useSearch';
import { Chip } from '../ui/Chip';
import { OptionSheet } from '../ui/OptionSheet';

export function RadiusChip({ radiusKm }) {
  const { t } = useTranslation('search');
  const { formatDistance } = useFormatters();
  const { setRadius } = useSearchState();
  const options = useRadiusOptions(radiusKm);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const distance = formatDistance(radiusKm);
  return (
    <>
      <Chip
        icon="navigate-outline"
        label={distance}
        aria-label={t('toolbar.radius', { distance })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('filters.radiusKm')}
          options={options}
          value={radiusKm}
          onChange={setRadius}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
