import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary, Icon } from '../components/common';
import { useFeatures } from '../hooks/useFeatures';
import { fonts, useTheme } from '../theme';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 62;

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const tabs = useFeatures().flatMap((feature) => feature.tab ?? []);
  return (
    <Tabs.Navigator
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabs.map(({ name, icon, activeIcon, Screen }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={Screen}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? activeIcon : icon}
                size={24}
                color={focused ? 'accent' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 3 },
  // The negative margin lets the longest label use the item's padding on a 320-point screen.
  label: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 15,
    marginHorizontal: -7,
    maxWidth: 80,
  },
});
