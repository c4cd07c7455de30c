import { Switch } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MenuRow } from './MenuRow';

export function SwitchRow({ label, switchLabel = label, value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <MenuRow
      label={label}
      trailing={
        <Switch
          aria-label={switchLabel}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.onNavy}
          ios_backgroundColor={colors.outline}
          trackColor={{ false: colors.outline, true: colors.primary }}
        />
      }
      {...rowProps}
    />
  );
}
