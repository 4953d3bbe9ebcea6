import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PINNED_FONT_SCALE, SPACE } from '@/constants/theme';
import { TAP_LIMIT } from '@/contract/limits';
import { SECOND_MS, useDeviceNow } from '@/hooks/time/use-now';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useAppSelector } from '@/store/hooks';
import { selectLastTap, selectQueuedCount } from '@/store/space/taps';

const LOOKS = {
  queued: { icon: 'time-outline', tone: 'quiet' },
  sent: { icon: 'checkmark', tone: 'quiet' },
  delivered: { icon: 'checkmark-done', tone: 'blue' },
} as const;

/** `until` is on the device's clock. */
function useSecondsLeft(until: number): number {
  return Math.max(Math.ceil((until - useDeviceNow(SECOND_MS, -until % SECOND_MS)) / SECOND_MS), 1);
}

/** Not live, so that a screen reader isn't made to count down. */
function Detail({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text aria-live="off" variant="hint" tone="quiet" centered maxFontSizeMultiplier={PINNED_FONT_SCALE}>
      {children}
    </Text>
  );
}

function LimitWait({ until }: { until: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(until);
  return <Detail>{t('home.tap.waitsForLimit', { limit: TAP_LIMIT.count, seconds })}</Detail>;
}

/** How far the latest tap has got, and when; or why it waits. */
export function TapState(): ReactElement {
  const { t } = useTranslation();
  const { stamp } = useRelativeDates();
  const lastTap = useAppSelector(selectLastTap);
  const queued = useAppSelector(selectQueuedCount);
  const deliveredId = lastTap?.state === 'delivered' ? lastTap.clientId : null;
  const [deliveredBefore] = useState(deliveredId);
  useAnnouncement(deliveredId && deliveredId !== deliveredBefore ? t('home.tap.delivered') : null, deliveredId);

  const look = lastTap && LOOKS[lastTap.state];
  return (
    <View role="status" testID="tap-state" style={styles.line}>
      {look && <Icon name={look.icon} tone={look.tone} size={18} />}
      <Text variant="label" tone={look?.tone ?? 'rose'} centered maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {queued > 1 ? t('home.tap.queuedMany', { count: queued }) : t(`home.tap.${lastTap?.state ?? 'first'}`)}
      </Text>
      {lastTap && lastTap.state !== 'queued' && <Detail>{stamp(lastTap.deliveredAt ?? lastTap.sentAt)}</Detail>}
      {lastTap?.waitsFor === 'connection' && <Detail>{t('home.tap.waitsForConnection')}</Detail>}
      {lastTap?.waitsFor === 'limit' && lastTap.leavesAt !== null && <LimitWait until={lastTap.leavesAt} />}
    </View>
  );
}

/** Why the button is resting, and for how long. */
export function RestState({ until }: { until: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(until);
  const reason = t('home.tap.resting', { limit: TAP_LIMIT.count });
  useAnnouncement(reason);
  return (
    <View style={styles.line}>
      <Text role="alert" variant="hint" centered maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {reason}
      </Text>
      <Detail>{t('home.tap.restLeft', { seconds })}</Detail>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACE.xs,
  },
});
