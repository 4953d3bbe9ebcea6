import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { SIZE, TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';

import { HomeScreen } from './space/home-screen';
import type { TabParams } from './routes';
import { SettingsScreen } from './settings/settings-screen';
import { StatsScreen } from './space/stats-screen';
import { TimelineScreen } from './space/timeline-screen';

const Tab = createBottomTabNavigator<TabParams>();

const ICONS = { Home: 'heart', Timeline: 'calendar', Stats: 'stats-chart', Settings: 'settings' } as const;

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenListeners={({ route }) => ({
        tabPress: (event) => {
          if (!isPressMeantFor(route.key)) event.preventDefault();
        },
      })}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarIcon: ({ focused, color }) => (
          <Icon name={focused ? ICONS[name] : `${ICONS[name]}-outline`} size={23} color={color} />
        ),
        tabBarActiveTintColor: colors.blue,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TYPE.caption,
        tabBarStyle: { height: SIZE.bar + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Timeline" component={TimelineScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
