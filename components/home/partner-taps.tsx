import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { KindChip } from '@/components/kinds/kind-chip';
import { Text } from '@/components/ui/text';
import { TAP_KINDS } from '@/contract/records';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useAppSelector } from '@/store/hooks';
import { selectCaughtUp, selectPartnerLastTap, selectUnread } from '@/store/space/space';

/** The partner's unanswered taps by kind, ending on their last one and its age, which stay when all are answered. */
export function PartnerTaps(): ReactElement {
  const { t } = useTranslation();
  const { age } = useRelativeDates();
  const { taps, tapCount, count } = useAppSelector(selectUnread);
  const last = useAppSelector(selectPartnerLastTap);
  const caughtUp = useAppSelector(selectCaughtUp);
  return (
    <View testID="partner-taps" style={styles.row}>
      {TAP_KINDS.filter((kind) => taps[kind] > 0 && kind !== last?.kind).map((kind) => (
        <KindChip key={kind} kind={kind} count={taps[kind]} />
      ))}
      <View testID="last-tap" style={styles.row}>
        {last && tapCount === 0 && count > 0 && (
          <Text variant="hint" tone="quiet">
            {t('home.partner.lastTap')}
          </Text>
        )}
        {last && <KindChip kind={last.kind} count={taps[last.kind]} />}
        <Text variant="hint" tone="quiet">
          {last ? age(last.sentAt) : caughtUp && t('home.partner.noTap')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
