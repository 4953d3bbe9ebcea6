import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/theme';
import { addDays, dayOf } from '@/contract/days';
import type { Couple } from '@/contract/records';
import { ACTED, WEEK_LENGTH } from '@/contract/streak';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { formatDay } from '@/hooks/time/use-days';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useAppSelector } from '@/store/hooks';
import { selectOffline } from '@/store/space/connection';

import { DayDisc } from './day-disc';

const ACTORS = Object.keys(ACTED) as (keyof typeof ACTED)[];

type KeyProps = { name: string; half: string; today: 'acted' | 'waiting' | 'unknown' };

/** Says whose half is which, and whether they have acted today. */
function Key({ name, half, today }: KeyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const acted = today === 'acted';
  return (
    <View
      accessible
      role="img"
      aria-label={t(`streak.today.${today}`, { name })}
      style={[styles.key, half === ACTED.partner && styles.yielding]}
    >
      <View>
        <DayDisc acted={half} size={10} />
      </View>
      <Text
        variant="caption"
        tone={acted ? 'ink' : 'quiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.yielding}
      >
        {name}
      </Text>
      {acted && <Icon name="checkmark" size={12} />}
    </View>
  );
}

export type WeekProps = Pick<Couple, 'streak' | 'timeZone' | 'pairedAt'> & { short: boolean };

/** The last seven couple days, and who acted on each. */
export function Week({ streak, timeZone, pairedAt, short }: WeekProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = usePartnerName();
  const firstDay = dayOf(Date.parse(pairedAt), timeZone);
  const today = dayOf(Date.parse(streak.dayEndsAt) - 1, timeZone);
  const days = [...streak.week].map((acted, place) => ({ acted, day: addDays(today, place + 1 - WEEK_LENGTH) }));
  const sentences = days
    .filter(({ day }) => day >= firstDay)
    .map(({ day, acted }) => {
      const who = t(`streak.week.${ACTORS.find((actor) => ACTED[actor] === acted) ?? 'unknown'}`, { name });
      return t('streak.week.day', { day: formatDay(day, 'weekdayName'), who });
    });
  const size = short ? 14 : 16;
  const notYet = useAppSelector(selectOffline) || streak.assumed ? 'unknown' : 'waiting';

  return (
    <View style={styles.week}>
      <View accessible role="img" aria-label={[t('streak.week.title'), ...sentences].join('. ')} style={styles.days}>
        {days.map(({ day, acted }) => (
          <View key={day} style={[styles.day, { minWidth: size }, day === today && styles.today]}>
            {day < firstDay ? <View style={styles.beforePairing} /> : <DayDisc acted={acted} size={size} />}
          </View>
        ))}
      </View>
      <View style={styles.keys}>
        <Key name={name} half={ACTED.partner} today={streak.partnerToday ? 'acted' : notYet} />
        <Key name={t('common.you')} half={ACTED.you} today={streak.youToday ? 'acted' : 'waiting'} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flex: 1, minWidth: 124, maxWidth: 176, gap: 2 },
  days: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  day: { alignItems: 'center' },
  today: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill, borderColor: colors.ink },
  beforePairing: { width: 4, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  keys: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACE.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  yielding: { flexShrink: 1 },
}));
