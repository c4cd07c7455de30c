import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferenceChange } from '../../hooks/useAccount';
import { useSettings } from '../../hooks/useSettings';
import { MenuRow } from '../ui/MenuRow';
import { OptionSheet } from '../ui/OptionSheet';

/** Shows the preference `name` ("theme", "locale" or "unit"), and changes it to one of `values`. */
export function PreferenceRow({ name, icon, values, getValueLabel }) {
  const { t } = useTranslation('settings');
  const currentValue = useSettings()[name];
  const changePreferences = usePreferenceChange();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t(`preferences.${name}`);
  return (
    <>
      <MenuRow
        icon={icon}
        tone="accent"
        label={label}
        value={getValueLabel(currentValue)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={values.map((value) => ({ value, label: getValueLabel(value) }))}
          value={currentValue}
          onChange={(value) => changePreferences({ [name]: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
