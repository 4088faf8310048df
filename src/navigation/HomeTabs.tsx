import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { MoreScreen } from '../modules/more/MoreScreen';
import { TasksScreen } from '../modules/tasks/TasksScreen';
import { fonts, useTheme } from '../theme';

const TAB_BAR_HEIGHT = 56;

const Tabs = createBottomTabNavigator<Record<'Tasks' | 'More', undefined>>();

function buildTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={24}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}

export function HomeTabs(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const screenOptions: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };
  return (
    <Tabs.Navigator screenOptions={screenOptions}>
      <Tabs.Screen
        name="Tasks"
        component={TasksScreen}
        options={buildTabOptions(
          t('common.tabs.tasks'),
          'checkmark-circle-outline',
          'checkmark-circle',
        )}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={buildTabOptions(t('common.tabs.more'), 'grid-outline', 'grid')}
      />
    </Tabs.Navigator>
  );
}
