import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import { colors, paperTheme, spacing } from '../../styles/theme';
import { tabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarHideOnKeyboard: Platform.OS === 'android',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabRoutes.map(({ name, component, tabIcon, options }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? tabIcon : `${tabIcon}-outline`} size={24} color={color} />
            ),
            ...options,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingTop: spacing.xs, borderTopWidth: 0 },
  label: {
    fontFamily: paperTheme.fonts.default.fontFamily,
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -spacing.xs,
    maxWidth: 80,
  },
});
