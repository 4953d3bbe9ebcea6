import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACE, type Tone } from '@/constants/theme';
import type { Streak } from '@/contract/records';
import { useDates } from '@/hooks/time/use-dates';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/account/session';

import { Flame } from './flame';

function outlookOf({ current, lapsed, youToday, partnerToday }: Streak): 'lapsed' | 'counted' | 'start' | 'open' {
  if (lapsed) return 'lapsed';
  if (youToday && partnerToday) return 'counted';
  return current === 0 ? 'start' : 'open';
}

function TodayMark({ name, tapped, tone }: { name: string; tapped: boolean; tone: Tone }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={tapped ? t('home.streak.tapped', { name }) : t('home.streak.waiting', { name })}
      style={styles.mark}
    >
      <Text variant="hint" tone={tapped ? 'ink' : 'quiet'} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Icon name={tapped ? 'checkmark-circle' : 'ellipse-outline'} tone={tapped ? tone : 'quiet'} />
    </View>
  );
}

export function StreakCard({ short }: { short: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { time } = useDates();
  const partnerName = usePartnerName();
  const streak = useAppSelector(selectStreak);
  if (!streak) return null;

  const alight = streak.current > 0 && !streak.lapsed;
  return (
    <Card style={[styles.card, short && styles.tight]}>
      <View style={styles.row}>
        <View accessible role="img" aria-label={t('home.streak.label', { count: streak.current })} style={styles.count}>
          <Flame size={short ? 34 : 52} alight={alight} />
          <Text variant={short ? 'figure' : 'hero'} tone={alight ? 'ink' : 'quiet'} maxFontSizeMultiplier={1.2}>
            {streak.current}
          </Text>
          <Text variant="hint" tone="quiet" style={styles.unit}>
            {t('home.streak.unit')}
          </Text>
        </View>
        <View style={styles.marks}>
          <TodayMark name={t('common.you')} tapped={streak.youToday} tone="blue" />
          <TodayMark name={partnerName} tapped={streak.partnerToday} tone="rose" />
        </View>
      </View>
      <Text variant={short ? 'caption' : 'hint'} tone="quiet">
        {t(`home.streak.${outlookOf(streak)}`, { time: time(streak.dayEndsAt) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  tight: { gap: SPACE.xs, padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  count: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  unit: { flexShrink: 1 },
  marks: { flex: 1, minWidth: 72, gap: 2 },
  mark: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.xs },
  name: { flexShrink: 1 },
});
