import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SignInNotice } from '@/components/account/sign-in-notice';
import { NotificationNotice } from '@/components/alerts/notification-notice';
import { BannerSlot } from '@/components/arrivals/banner-slot';
import { CardScroller, type CardScrollerHandle } from '@/components/home/card-scroller';
import { OfflineNotice } from '@/components/home/offline-notice';
import { PartnerCard } from '@/components/home/partner-card';
import { TapDock } from '@/components/home/tap-dock';
import { WelcomeCard } from '@/components/home/welcome-card';
import { MESSAGES_ON_HOME, WhatCame } from '@/components/home/what-came';
import { AdSlot } from '@/components/premium/ad-slot';
import { StreakCard } from '@/components/streak/streak-card';
import { ZoneOffer } from '@/components/streak/zone-offer';
import { Screen } from '@/components/ui/screen';
import { PINNED_FONT_SCALE, SPACE } from '@/constants/theme';
import { useCelebration } from '@/hooks/home/use-celebration';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOffline } from '@/store/space/connection';
import { markRead, selectUnread } from '@/store/space/space';

/** That of the row with the partner's name, which is this screen's title. */
const BANNER_HEIGHT = { short: 56, roomy: 66, ofText: 40 };

/** Only the partner's card and the notices scroll, so the streak is whole and the button under the thumb on any screen. */
export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const short = useIsShort();
  const offline = useAppSelector(selectOffline);
  const { count, tapCount, messageCount, memoryCount } = useAppSelector(selectUnread);
  const { moment, milestones, welcoming, dismissWelcome } = useCelebration();
  const cards = useRef<CardScrollerHandle>(null);
  const words = useRef<View>(null);
  const toRead = messageCount + memoryCount;
  const newsFirst = short && count > tapCount;
  const textGrowth = Math.min(Math.max(useWindowDimensions().fontScale, 1), PINNED_FONT_SCALE) - 1;
  const bannerHeight = BANNER_HEIGHT[short ? 'short' : 'roomy'] + BANNER_HEIGHT.ofText * textGrowth;

  useEffect(() => void cards.current?.showTop(), [count, offline]);

  /** A tap answers what came, unless that would clear words which have not been on the screen. */
  function answer(): void {
    const allShown = messageCount <= MESSAGES_ON_HOME && cards.current?.showsEndOfWords();
    if (allShown || toRead === 0) dispatch(markRead());
  }

  return (
    <Screen scroll={false} contentStyle={styles.page}>
      <CardScroller ref={cards} words={words} unreadCount={toRead}>
        {offline && !newsFirst && <OfflineNotice />}
        <PartnerCard short={short} statusLast={newsFirst}>
          <WhatCame milestones={milestones} wordsFirst={short} wordsRef={words} />
        </PartnerCard>
        {offline && newsFirst && <OfflineNotice />}
        <SignInNotice />
        {welcoming && <WelcomeCard onDismiss={dismissWelcome} />}
        {!offline && <NotificationNotice />}
        {!offline && <ZoneOffer />}
      </CardScroller>
      <View style={styles.streak}>
        <StreakCard short={short} />
      </View>
      <TapDock celebrating={moment} onTapped={answer} />
      <View style={[styles.ad, short && styles.tight]}>
        <AdSlot />
      </View>
      <View style={[styles.banner, { height: bannerHeight }]}>
        <BannerSlot />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Rings and confetti fly past the edges.
  page: { overflow: 'hidden' },
  streak: { paddingHorizontal: SPACE.lg },
  ad: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  tight: { paddingVertical: 6 },
  banner: { position: 'absolute', top: 6, left: SPACE.lg, right: SPACE.lg, pointerEvents: 'box-none' },
});
