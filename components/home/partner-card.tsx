import { LinearGradient } from 'expo-linear-gradient';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE, tint } from '@/constants/theme';
import { DAY_MS, daySpanAt } from '@/contract/days';
import { formatInstant, isKnownZone } from '@/hooks/time/use-dates';
import { HOUR_MS, MINUTE_MS, useNow } from '@/hooks/time/use-now';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useColors } from '@/hooks/ui/use-theme';
import { useAppSelector } from '@/store/hooks';
import { selectPartner } from '@/store/account/session';

const SKIES = {
  morning: { icon: 'partly-sunny', tone: 'amber' },
  day: { icon: 'sunny', tone: 'blue' },
  evening: { icon: 'cloudy-night', tone: 'rose' },
  night: { icon: 'moon', tone: 'violet' },
} as const;

function skyAt(now: number, timeZone: string): keyof typeof SKIES {
  const hour = 24 - (daySpanAt(now, timeZone).end - now) / HOUR_MS;
  if (hour < 6 || hour >= 22) return 'night';
  if (hour < 10) return 'morning';
  return hour < 18 ? 'day' : 'evening';
}

function describeAge(ageMs: number, t: TFunction): string {
  if (ageMs < MINUTE_MS) return t('home.partner.updatedNow');
  if (ageMs < HOUR_MS) return t('home.partner.updatedMinutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('home.partner.updatedHours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('home.partner.updatedDays', { count: Math.floor(ageMs / DAY_MS) });
}

/** The partner, washed in the colour of their sky. */
export function PartnerCard({ short }: { short: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const now = useNow();
  const name = usePartnerName();
  const partner = useAppSelector(selectPartner);
  if (!partner) return null;

  const { status, timeZone, avatarEmoji } = partner;
  const sky = isKnownZone(timeZone) ? SKIES[skyAt(now, timeZone)] : null;
  const wash = colors[sky?.tone ?? 'rose'];
  const avatarSize = short ? SIZE.tile : SIZE.bar;
  return (
    <Card testID="partner-card" style={[styles.card, short && styles.tight]}>
      <LinearGradient
        colors={[tint(wash), `${wash}00`]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.35, y: 0.9 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.row}>
        <Avatar emoji={avatarEmoji} tone="rose" size={avatarSize} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant={short ? 'heading' : 'title'}>
            {name}
          </Text>
          {sky && (
            <Text variant="hint" tone="quiet">
              {t('home.partner.localTime', { time: formatInstant(now, 'weekdayTime', timeZone) })}
            </Text>
          )}
        </View>
        {sky && <Icon name={sky.icon} tone={sky.tone} size={short ? 22 : 28} />}
      </View>
      <View aria-live="polite" style={styles.row}>
        <View style={[styles.statusMark, { width: avatarSize }]}>
          {status ? (
            <Text allowFontScaling={false} variant={short ? 'title' : 'figure'}>
              {status.emoji}
            </Text>
          ) : (
            <Icon name="chatbubble-ellipses-outline" tone="quiet" />
          )}
        </View>
        <View style={styles.words}>
          {!!status?.message && <Text variant="label">{status.message}</Text>}
          <Text variant="hint" tone="quiet">
            {status ? describeAge(now - Date.parse(status.updatedAt), t) : t('home.partner.noStatus')}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  tight: { gap: SPACE.sm, padding: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
  statusMark: { alignItems: 'center' },
});
