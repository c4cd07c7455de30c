import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useUnreadMessageCount } from '../../hooks/useConversations';
import { typography } from '../../theme';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';

const TAB_BAR_HEIGHT = 58;

function TabIcon({ icon, isFocused, unreadCount }) {
  const name = isFocused ? icon : `${icon}-outline`;
  return (
    <View style={styles.icon}>
      <Icon name={name} size={22} color={isFocused ? 'accent' : 'onSurfaceVariant'} />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

function buildTabOptions(t, { name, icon, unreadCount }) {
  const title = t(`tabs.${name}`);
  return {
    title,
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${title}, ${t('chat:unreadCount', { count: unreadCount })}` : title,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} unreadCount={unreadCount} />,
  };
}

/** Each of `tabs` is `{ name, icon }`, where `name` is both the route and its key under `tabs`. */
export function RoleTabs({ tabs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCounts = { messages: useUnreadMessageCount() };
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
          options={buildTabOptions(t, { name, icon, unreadCount: unreadCounts[name] })}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  icon: { width: 64, alignItems: 'center' },
  badge: { position: 'absolute', top: -5, left: 35 },
});
