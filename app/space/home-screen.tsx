import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NotificationNotice } from '@/components/alerts/notification-notice';
import { BannerSlot } from '@/components/arrivals/banner-slot';
import { OfflineNotice } from '@/components/home/offline-notice';
import { PartnerCard } from '@/components/home/partner-card';
import { StreakCard } from '@/components/home/streak-card';
import { TapDock } from '@/components/home/tap-dock';
import { Welcome } from '@/components/home/welcome';
import { MESSAGES_ON_HOME, WhatCame } from '@/components/home/what-came';
import { AdSlot } from '@/components/premium/ad-slot';
import { Screen } from '@/components/ui/screen';
import { SIZE, SPACE } from '@/constants/theme';
import { useCelebration } from '@/hooks/home/use-celebration';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useColors } from '@/hooks/ui/use-theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOffline } from '@/store/space/connection';
import { markRead, selectUnread } from '@/store/space/space';

/** Only the partner's card and the notices scroll, so the streak is whole and the button under the thumb on any screen. */
export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { page } = useColors();
  const short = useIsShort();
  const offline = useAppSelector(selectOffline);
  const { count, messageCount, memoryCount } = useAppSelector(selectUnread);
  const { moment, milestones, welcoming, dismissWelcome } = useCelebration();
  const scroller = useRef<ScrollView>(null);
  const extent = useRef({ card: 0, window: 0, scrolled: 0 });

  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [count, offline]);

  /** A tap answers what came, unless that would clear words which have not been on the screen. */
  function answer(): void {
    const { card, window, scrolled } = extent.current;
    const allInView = messageCount <= MESSAGES_ON_HOME && card <= window + scrolled;
    if (count > 0 && (allInView || messageCount + memoryCount === 0)) dispatch(markRead());
  }

  return (
    <Screen scroll={false} contentStyle={styles.page}>
      <View style={styles.cards}>
        <ScrollView
          ref={scroller}
          tabIndex={0}
          alwaysBounceVertical={false}
          persistentScrollbar
          scrollEventThrottle={100}
          onLayout={({ nativeEvent }) => (extent.current.window = nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) => (extent.current.scrolled = nativeEvent.contentOffset.y)}
          contentContainerStyle={[styles.stack, styles.inset]}
        >
          <View style={styles.stack} onLayout={({ nativeEvent }) => (extent.current.card = nativeEvent.layout.height)}>
            {offline && <OfflineNotice />}
            <PartnerCard short={short}>
              <WhatCame milestones={milestones} />
            </PartnerCard>
          </View>
          {welcoming && <Welcome onDismiss={dismissWelcome} />}
          {!offline && <NotificationNotice />}
        </ScrollView>
        <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
      </View>
      <View testID="pinned-streak" style={styles.streak}>
        <StreakCard short={short} />
      </View>
      <TapDock short={short} celebrating={moment} onTapped={answer} />
      <View style={styles.inset}>
        <AdSlot />
      </View>
      <View style={[styles.banner, { height: short ? SIZE.bar : SIZE.disc + 2 }]}>
        <BannerSlot />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Rings and confetti fly past the edges.
  page: { overflow: 'hidden' },
  cards: { flexShrink: 1 },
  stack: { gap: SPACE.sm },
  inset: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACE.sm, pointerEvents: 'none' },
  streak: { paddingHorizontal: SPACE.lg },
  // Over the partner's name, which is this screen's title.
  banner: { position: 'absolute', top: 6, left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
});
