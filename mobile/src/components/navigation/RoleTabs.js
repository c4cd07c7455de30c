import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { typography } from '../../theme';
import { Icon } from '../ui/Icon';

const TAB_BAR_HEIGHT = 58;

function TabIcon({ icon, isFocused }) {
  const name = isFocused ? icon : `${icon}-outline`;
  return <Icon name={name} size={22} color={isFocused ? 'accent' : 'onSurfaceVariant'} />;
}

/** Each of `tabs` is `{ name, icon }`, where `name` is both the route and its key under `tabs`. */
export function RoleTabs({ tabs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typography.tab,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
