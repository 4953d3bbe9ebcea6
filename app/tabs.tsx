import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { startTransition, useEffect, useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { SIZE, TYPE } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';
import { isPressMeantFor } from '@/services/device/double-tap';
import { useAppSelector } from '@/store/hooks';
import { selectOffline } from '@/store/space/connection';
import { selectCaughtUp, selectUnread } from '@/store/space/space';
import { after } from '@/store/watch';

import { later } from './later';
import type { TabParams } from './routes';
import { HomeScreen } from './space/home-screen';

const Tab = createBottomTabNavigator<TabParams>();
const TimelineScreen = later('TimelineScreen');
const StatsScreen = later('StatsScreen');
const SettingsScreen = later('SettingsScreen');

const ICONS = { Home: 'heart', Timeline: 'calendar', Stats: 'stats-chart', Settings: 'settings' } as const;
const MAX_BADGE = 99;
/** Time for Home to show what came. */
const SETTLING_MS = 300;
/** React Navigation's theme otherwise brings a font of its own. */
const APP_FONT = { fontFamily: 'System' };

/** The count is the tab's description, so that its name stays the same for voice control. */
function useUnreadBadge(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const { rose, onFill } = useColors();
  const id = useId();
  const count = useAppSelector((state) => selectUnread(state).messageCount + selectUnread(state).memoryCount);
  const words = count > 0 ? t('home.unread.tab', { count }) : undefined;
  return {
    tabBarBadge: count > MAX_BADGE ? `${MAX_BADGE}+` : count || undefined,
    tabBarBadgeStyle: { backgroundColor: rose, color: onFill, ...APP_FONT, fontSize: 12, fontWeight: '700' },
    tabBarAccessibilityLabel: words && t('common.tabs.Timeline'),
    tabBarButton: ({ children, ...button }) => (
      <PlatformPressable {...button} accessibilityHint={words} aria-describedby={id}>
        {children}
        <Text id={id} style={styles.description}>
          {words}
        </Text>
      </PlatformPressable>
    ),
  };
}

/** Turns true once the launch has left nothing to do, in a render that gives way to any press. */
function useHasSettled(): boolean {
  const [settled, setSettled] = useState(false);
  const due = useAppSelector((state) => !settled && (selectCaughtUp(state) || selectOffline(state)));
  useEffect(() => (due ? after(SETTLING_MS, () => startTransition(() => setSettled(true))) : undefined), [due]);
  return settled;
}

export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const unreadBadge = useUnreadBadge();
  const settled = useHasSettled();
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
      {/* Mounted even when the app opens on another tab, so that it notes a milestone before that is marked as read. */}
      <Tab.Screen name="Home" component={HomeScreen} options={{ lazy: false }} />
      <Tab.Screen name="Timeline" component={TimelineScreen} options={{ ...unreadBadge, lazy: !settled }} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ description: { display: 'none' } });
