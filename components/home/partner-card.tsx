import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/ui/card';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PINNED_FONT_SCALE, SIZE, SPACE, tint } from '@/constants/theme';
import { HOUR_MS, hourOf } from '@/contract/days';
import type { Status } from '@/contract/records';
import { isKnownZone } from '@/contract/zones';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { formatInstant } from '@/hooks/time/use-dates';
import { useNow } from '@/hooks/time/use-now';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { themedStyles, useColors } from '@/hooks/ui/use-theme';
import { selectPartner } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';

/** "In meetings" is seldom still true after this long. */
const STATUS_FRESH_MS = 12 * HOUR_MS;

const SKIES = {
  morning: { icon: 'partly-sunny', tone: 'amber' },
  day: { icon: 'sunny', tone: 'blue' },
  evening: { icon: 'cloudy-night', tone: 'rose' },
  night: { icon: 'moon', tone: 'violet' },
} as const;

function skyAt(hour: number): keyof typeof SKIES {
  if (hour < 6 || hour >= 22) return 'night';
  if (hour < 10) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

function StatusLine({ status: { emoji, message, updatedAt } }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { age } = useRelativeDates();
  const old = useNow() - Date.parse(updatedAt) > STATUS_FRESH_MS;
  return (
    <View style={styles.status}>
      <Text allowFontScaling={false} variant="heading" style={old && styles.faded}>
        {emoji}
      </Text>
      <View style={styles.statusWords}>
        {!!message && (
          <Text variant={old ? 'body' : 'label'} tone={old ? 'quiet' : 'ink'}>
            {message}
          </Text>
        )}
        <Text variant="caption" tone="quiet">
          {t('home.partner.updated', { age: age(updatedAt) })}
        </Text>
      </View>
    </View>
  );
}

type Props = {
  short: boolean;
  /** Where room is scarce, news goes before the status. */
  statusLast: boolean;
  children: ReactNode;
};

/** The partner, washed in the colour of their sky, above what has come from them. */
export function PartnerCard({ short, statusLast, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const now = useNow();
  const name = usePartnerName();
  const partner = useAppSelector(selectPartner);
  if (!partner) return null;

  const { status, timeZone, avatarEmoji } = partner;
  const sky = isKnownZone(timeZone) ? SKIES[skyAt(hourOf(now, timeZone))] : null;
  const wash = colors[sky?.tone ?? 'rose'];
  return (
    <Card testID="partner-card" style={[styles.card, short && styles.tight]}>
      <Gradient
        colors={[tint(wash), `${wash}00`]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.6, y: 0.7 }}
        aspect={2.5}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.row}>
        <Avatar emoji={avatarEmoji} tone="rose" size={short ? SIZE.tile : SIZE.touch} />
        <View style={styles.words}>
          <Text
            role="heading"
            variant={short ? 'heading' : 'title'}
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
          >
            {name}
          </Text>
          {sky && (
            <Text variant="hint" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={PINNED_FONT_SCALE}>
              {t('home.partner.localTime', { time: formatInstant(now, 'weekdayTime', timeZone) })}
            </Text>
          )}
        </View>
        {sky && <Icon name={sky.icon} tone={sky.tone} size={short ? 22 : 28} />}
      </View>
      <View aria-live="polite" style={styles.rule}>
        {status && !statusLast && <StatusLine status={status} />}
      </View>
      {children}
      {status && statusLast && <StatusLine status={status} />}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { overflow: 'hidden', gap: SPACE.sm, paddingVertical: SPACE.md },
  tight: { gap: 6, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, alignItems: 'flex-start' },
  rule: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  status: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm, paddingBottom: SPACE.sm },
  statusWords: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  faded: { opacity: 0.45 },
}));
