import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { PINNED_FONT_SCALE, SPACE, type Tone } from '@/constants/theme';
import { dayOf, daysBetween } from '@/contract/days';
import type { Stats } from '@/contract/replies';
import { formatDay, useToday } from '@/hooks/time/use-days';
import { useTimeZone } from '@/hooks/time/use-zone';
import { useAppSelector } from '@/store/hooks';
import { selectStreak } from '@/store/account/session';

import { Card } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { Text } from '../ui/text';

const COUNTS = [
  { name: 'currentStreak', icon: 'flame', tone: 'amber' },
  { name: 'bestStreak', icon: 'ribbon', tone: 'violet' },
  { name: 'totalTaps', icon: 'heart', tone: 'rose' },
  { name: 'daysTogether', icon: 'calendar', tone: 'blue' },
] as const satisfies { name: keyof Stats; icon: IconName; tone: Tone }[];

function NextMilestone({ kind, value, dueAt }: Stats['nextMilestone']): ReactElement {
  const { t } = useTranslation();
  const day = dayOf(Date.parse(dueAt), useTimeZone());
  const today = useToday();
  const days = Math.max(0, daysBetween(today, day));
  const when = (['today', 'tomorrow'] as const)[days] ?? 'later';
  return (
    <Card accessible style={styles.milestone}>
      <IconTile name="trophy" tone="amber" />
      <View style={styles.words}>
        <Text variant="hint" tone="quiet">
          {t('stats.nextMilestone')}
        </Text>
        <Text variant="heading">{t(`common.milestones.${kind}`, { count: value })}</Text>
        <Text variant="hint" tone="quiet">
          {t(`stats.due.${when}`, { days, date: formatDay(day, 'shortDate', today) })}
        </Text>
      </View>
    </Card>
  );
}

export function Counts({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const lapsed = useAppSelector((state) => selectStreak(state)?.lapsed) && stats.currentStreak > 0;
  return (
    <>
      <View style={styles.grid}>
        {COUNTS.map(({ name, icon, tone }) => (
          <Card key={name} accessible testID={name} style={styles.count}>
            <View style={styles.name}>
              <Icon name={icon} size={16} tone={name === 'currentStreak' && lapsed ? 'quiet' : tone} />
              <Text variant="hint" tone="quiet" style={styles.words}>
                {t(`stats.${name}`)}
              </Text>
            </View>
            <Text variant="figure" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
              {stats[name].toLocaleString()}
            </Text>
          </Card>
        ))}
      </View>
      {lapsed && (
        <Text variant="hint" tone="quiet" centered>
          {t('stats.lapsed')}
        </Text>
      )}
      <NextMilestone {...stats.nextMilestone} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  count: { flexGrow: 1, flexBasis: '40%', justifyContent: 'space-between', gap: SPACE.xs, paddingHorizontal: SPACE.md },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  milestone: { flexDirection: 'row', alignItems: 'center' },
  words: { flexShrink: 1 },
});
