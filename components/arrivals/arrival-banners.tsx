import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TAP_KIND_LOOK, type IconName } from '@/constants/icons';
import { RADIUS, SIZE, SPACE, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { Arrival } from '@/services/alerts/arrival';
import { arrivalDismissed, selectArrivals } from '@/store/alerts/arrivals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { IconDisc } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const SHOWN_MS = { tap: 5000, message: 9000, milestone: 7000 };

type Wording = { icon: IconName; tone: Tone; title: string; detail: string };

function describe(arrival: Arrival, name: string, t: TFunction): Wording {
  if (arrival.type === 'milestone') {
    const { kind, value } = arrival.milestone;
    const title = t(`common.milestones.${kind}`, { count: value });
    return { icon: 'trophy', tone: 'amber', title, detail: t('home.arrival.milestone') };
  }
  const { count } = arrival;
  if (arrival.type === 'message') {
    const title = count > 1 ? t('home.arrival.messages', { count, name }) : t('home.arrival.message', { name });
    return { icon: 'chatbubble', tone: 'blue', title, detail: arrival.text };
  }
  const title = count > 1 ? t('home.arrival.taps', { count }) : t(`common.tapKinds.${arrival.kind}`);
  return { ...TAP_KIND_LOOK[arrival.kind], title, detail: t('home.arrival.from', { name }) };
}

function Banner({ arrival }: { arrival: Arrival }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { icon, tone, title, detail } = describe(arrival, usePartnerName(), t);
  const lift = useSharedValue<number>(SPACE.xl);
  const dropIn = useAnimatedStyle(() => ({ transform: [{ translateY: -lift.get() }] }));

  useAnnouncement(t('home.arrival.spoken', { title, detail }), arrival.id);
  useEffect(() => {
    lift.set(withTiming(0, { duration: 200 }));
    const timer = setTimeout(() => dispatch(arrivalDismissed(arrival.id)), SHOWN_MS[arrival.type]);
    return () => clearTimeout(timer);
  }, [arrival.id, arrival.type, dispatch, lift]);

  return (
    <Animated.View role="alert" style={[styles.slot, dropIn]}>
      <Touchable
        accessibilityHint={t('home.arrival.dismiss')}
        onPress={() => dispatch(arrivalDismissed(arrival.id))}
        style={styles.banner}
      >
        <IconDisc name={icon} tone={tone} size={SIZE.tile} />
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text variant="hint" tone="quiet" numberOfLines={4}>
            {detail}
          </Text>
        </View>
      </Touchable>
    </Animated.View>
  );
}

export function ArrivalBanners(): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const arrivals = useAppSelector(selectArrivals);
  return (
    <View style={[styles.stack, { top: top + SPACE.xs }]}>
      {arrivals.map((arrival) => (
        <Banner key={arrival.id} arrival={arrival} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    alignItems: 'center',
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  slot: { width: '100%', maxWidth: SIZE.page },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.pastelRose,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  words: { flex: 1 },
}));
