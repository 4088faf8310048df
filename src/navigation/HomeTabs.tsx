import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useApprovals } from '../api/approvals';
import { Icon } from '../components/Icon';
import { formatListCount } from '../components/lists/list-entries';
import { fonts, useTheme } from '../theme';
import { TABS } from './tabs';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<Record<(typeof TABS)[number]['name'], undefined>>();

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const approvalCount = formatListCount(useApprovals());
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
    tabBarAllowFontScaling: false,
    tabBarBadgeStyle: { color: colors.onAccent, fontFamily: fonts.semibold, fontSize: 11 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };

  function buildTabOptions({
    name,
    titleKey,
    icon,
  }: (typeof TABS)[number]): BottomTabNavigationOptions {
    const title = t(titleKey);
    const badge = name === 'More' ? approvalCount : undefined;
    return {
      title,
      tabBarBadge: badge,
      tabBarAccessibilityLabel: badge
        ? `${title}, ${t('approvals.waiting', { total: badge })}`
        : title,
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={focused ? 'accent' : 'textMuted'}
        />
      ),
    };
  }

  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      {TABS.map((tab) => (
        <Tabs.Screen
          key={tab.name}
          name={tab.name}
          component={tab.component}
          options={buildTabOptions(tab)}
        />
      ))}
    </Tabs.Navigator>
  );
}
