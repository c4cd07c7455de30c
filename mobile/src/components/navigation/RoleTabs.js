import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useUnreadMessageCount } from '../../hooks/useConversations';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TAB_BAR_HEIGHT = 58;

function TabIcon({ icon, isFocused, unreadCount }) {
  const { colors } = useTheme();
  const name = isFocused ? icon : `${icon}-outline`;
  return (
    <View style={styles.icon}>
      <Icon name={name} size={22} color={isFocused ? 'accent' : 'onSurfaceVariant'} />
      <CountBadge count={unreadCount} style={[styles.badge, { borderColor: colors.surface }]} />
    </View>
  );
}

function TabLabel({ title, isFocused }) {
  return (
    <Text
      variant="tab"
      color={isFocused ? 'accent' : 'onSurfaceVariant'}
      align="center"
      allowFontScaling={false}
      style={styles.label}
    >
      {title}
    </Text>
  );
}

function buildTabOptions(t, { name, icon, unreadCount }) {
  const title = t(`tabs.${name}`);
  return {
    title,
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${title}, ${t('chat:unreadCount', { count: unreadCount })}` : title,
    tabBarLabel: ({ focused }) => <TabLabel title={title} isFocused={focused} />,
    tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} unreadCount={unreadCount} />,
  };
}

/** Each of `tabs` is `{ name, icon }`, where `name` is both the route and its key under `tabs`. */
export function RoleTabs({ tabs }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCounts = { messages: useUnreadMessageCount() };
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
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
  // Wider than one of five tabs on a small phone, so that the longest label is not truncated.
  label: { width: 80, pointerEvents: 'none' },
  badge: { position: 'absolute', top: -6, left: 36, borderWidth: 1.5 },
});
