import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../ui/Icon';
import { MenuCard } from '../ui/MenuCard';
import { MenuRow } from '../ui/MenuRow';
import { OptionSheet } from '../ui/OptionSheet';

/** Shows addresses, because the locations of a chain share one name. */
export function BusinessPicker({ businesses, selectedBusiness, onChange }) {
  const { t } = useTranslation('posting');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuCard>
        <MenuRow
          icon="storefront-outline"
          tone="accent"
          label={selectedBusiness.name}
          description={selectedBusiness.addressLabel}
          aria-label={`${t('editor.business')}: ${selectedBusiness.name}`}
          trailing={<Icon name="chevron-down" size={18} />}
          onPress={() => setIsSheetOpen(true)}
        />
      </MenuCard>
      {isSheetOpen && (
        <OptionSheet
          title={t('editor.business')}
          options={businesses.map(({ id, name, addressLabel }) => ({
            value: id,
            label: name,
            description: addressLabel,
          }))}
          value={selectedBusiness.id}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
