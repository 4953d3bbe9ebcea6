import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { SIZE, TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';
import { useAppSelector } from '@/store/hooks';
import { selectUnread } from '@/store/space/space';

import { later } from './later';
import type { TabParams } from './routes';
import { HomeScreen } from './space/home-screen';

const Tab = createBottomTabNavigator<TabParams>();
const TimelineScreen = later('TimelineScreen');
const StatsScreen = later('StatsScreen');
const SettingsScreen = later('SettingsScreen');

const ICONS = { Home: 'heart', Timeline: 'calendar', Stats: 'stats-chart', Settings: 'settings' } as const;
const MAX_BADGE = 99;
/** React Navigation's theme otherwise brings a font of its own. */
const APP_FONT = { fontFamily: 'System' };

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const unread = useAppSelector((state) => selectUnread(state).messageCount + selectUnread(state).memoryCount);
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
        tabBarLabelStyle: [TYPE.caption, APP_FONT],
        tabBarStyle: { height: SIZE.bar + bottom },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Timeline"
        component={TimelineScreen}
        options={
          unread > 0
            ? {
                tabBarBadge: unread > MAX_BADGE ? `${MAX_BADGE}+` : unread,
                tabBarBadgeStyle: {
                  backgroundColor: colors.rose,
                  color: colors.onFill,
                  ...APP_FONT,
                  fontSize: 12,
                  fontWeight: '700',
                },
                tabBarAccessibilityLabel: t('home.unread.tab', { tab: t('common.tabs.Timeline'), count: unread }),
              }
            : {}
        }
      />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
