import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { TAP_LIMIT } from '@/contract/limits';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { SECOND_MS, useDeviceNow } from '@/hooks/time/use-now';
import { useAppSelector } from '@/store/hooks';
import { selectLastTap, selectQueuedCount } from '@/store/space/taps';

const LOOKS = {
  queued: { icon: 'time-outline', tone: 'quiet' },
  sent: { icon: 'checkmark', tone: 'quiet' },
  delivered: { icon: 'checkmark-done', tone: 'blue' },
} as const;

/** How far the latest tap has got. */
export function TapState(): ReactElement {
  const { t } = useTranslation();
  const lastTap = useAppSelector(selectLastTap);
  const queued = useAppSelector(selectQueuedCount);
  const deliveredId = lastTap?.state === 'delivered' ? lastTap.clientId : null;
  const [deliveredBefore] = useState(deliveredId);
  useAnnouncement(deliveredId && deliveredId !== deliveredBefore ? t('home.tap.delivered') : null, deliveredId);

  const look = lastTap && LOOKS[lastTap.state];
  return (
    <View role="status" testID="tap-state" style={styles.line}>
      {look && <Icon name={look.icon} tone={look.tone} size={18} />}
      <Text variant="label" tone={look?.tone ?? 'rose'} centered style={styles.words}>
        {queued > 1 ? t('home.tap.queuedMany', { count: queued }) : t(`home.tap.${lastTap?.state ?? 'first'}`)}
      </Text>
    </View>
  );
}

/** Why the button is resting, and for how long. `until` is on the device's clock. */
export function RestState({ until }: { until: number }): ReactElement {
  const { t } = useTranslation();
  const seconds = Math.ceil((until - useDeviceNow(SECOND_MS, -until % SECOND_MS)) / SECOND_MS);
  const reason = t('home.tap.resting', { limit: TAP_LIMIT.count });
  useAnnouncement(reason);
  return (
    <>
      <Text role="alert" variant="hint" centered>
        {reason}
      </Text>
      <Text variant="hint" tone="quiet" centered>
        {t('home.tap.restLeft', { seconds: Math.max(seconds, 1) })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
