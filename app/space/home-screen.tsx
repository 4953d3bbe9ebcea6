import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AdSlot } from '@/components/premium/ad-slot';
import { OfflineNotice } from '@/components/home/offline-notice';
import { PartnerCard } from '@/components/home/partner-card';
import { StreakCard } from '@/components/home/streak-card';
import { TapDock } from '@/components/home/tap-dock';
import { NotificationNotice } from '@/components/alerts/notification-notice';
import { Screen } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { useIsShort } from '@/hooks/ui/use-is-short';
import { useColors } from '@/hooks/ui/use-theme';
import { selectOffline } from '@/store/space/connection';
import { useAppSelector } from '@/store/hooks';

/** Only the cards scroll, so the tap button is under the thumb whatever the screen and text size. */
export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { page } = useColors();
  const short = useIsShort();
  const offline = useAppSelector(selectOffline);
  return (
    <Screen title={short ? undefined : t('home.title')} scroll={false}>
      <View style={styles.cards}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.stack, short && styles.tight]}
        >
          {offline ? <OfflineNotice /> : <NotificationNotice />}
          <PartnerCard short={short} />
          <StreakCard short={short} />
        </ScrollView>
        <LinearGradient colors={[`${page}00`, page]} style={styles.fade} />
      </View>
      <TapDock />
      <View style={styles.ad}>
        <AdSlot />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexShrink: 1 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: SPACE.sm, pointerEvents: 'none' },
  stack: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.sm },
  tight: { gap: SPACE.sm, paddingTop: SPACE.sm },
  ad: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
});
