import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useOpenMessages } from '@/hooks/home/use-open-messages';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { themedStyles } from '@/hooks/ui/use-theme';
import type { Arrival } from '@/services/alerts/arrival';
import { bannerClosed, selectArrivals } from '@/store/alerts/arrivals';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { KindGlyph } from '../kinds/kind-glyph';
import { Icon } from '../ui/icon';
import { Motion } from '../ui/motion';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** The type that needs the longest look also leads a mixed burst. */
const SHOWN_MS = { tap: 5000, milestone: 7000, message: 9000 };
/** Two lines of this size fit the title bar. The screen that the banner opens has it all at full size. */
const MAX_FONT_SCALE = 1.2;
const GLYPH_SIZE = 26;

function titleOf(arrival: Arrival, name: string, t: TFunction): string {
  if (arrival.type === 'milestone') {
    return t(`common.milestones.${arrival.milestone.kind}`, { count: arrival.milestone.value });
  }
  const { count } = arrival;
  if (arrival.type === 'tap')
    return count > 1 ? t('home.arrival.taps', { count }) : t(`common.tapKinds.${arrival.kind}`);
  return count > 1 ? t('home.arrival.messages', { count, name }) : t('home.arrival.message', { name });
}

function describe([lead, ...others]: Arrival[], name: string, t: TFunction): { title: string; detail: string } {
  if (!lead) return { title: '', detail: '' };
  const title = titleOf(lead, name, t);
  const besides = others.map((arrival) => titleOf(arrival, name, t));
  if (lead.type === 'message') return { title: [title, ...besides].join(' · '), detail: lead.text };
  if (lead.type === 'tap') return { title, detail: t('home.arrival.from', { name }) };
  const [taps] = besides;
  return { title, detail: taps ? t('home.arrival.also', { taps, name }) : t('home.arrival.milestone') };
}

/** One banner for all that has just come. Its time runs only while it is mounted, and starts again with each arrival. */
export function Banner({ onOpen }: { onOpen?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openMessages = useOpenMessages();
  const name = usePartnerName();
  const arrivals = useAppSelector(selectArrivals);
  const ranked = [...arrivals].sort((first, second) => SHOWN_MS[second.type] - SHOWN_MS[first.type]);
  const [lead] = ranked;
  const { title, detail } = describe(ranked, name, t);

  useAnnouncement(lead && t('home.arrival.spoken', { title, detail }), arrivals);
  useEffect(() => {
    if (!lead) return;
    const timer = setTimeout(() => dispatch(bannerClosed()), SHOWN_MS[lead.type]);
    return () => clearTimeout(timer);
  }, [arrivals, dispatch, lead]);
  if (!lead) return null;

  function open(): void {
    dispatch(bannerClosed());
    onOpen?.();
    if (lead?.type === 'message') openMessages();
    else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  }

  return (
    <Motion name="drop" role="alert" testID="banner" style={styles.place}>
      <Touchable accessibilityHint={t('home.arrival.open')} onPress={open} style={styles.banner}>
        {lead.type === 'tap' && <KindGlyph kind={lead.kind} size={GLYPH_SIZE} />}
        {lead.type === 'message' && <Icon name="chatbubble" tone="rose" size={GLYPH_SIZE} />}
        {lead.type === 'milestone' && <Icon name="trophy" tone="amber" size={GLYPH_SIZE} />}
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text variant="hint" tone="quiet" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" tone="quiet" size={16} />
      </Touchable>
    </Motion>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', inset: 0, paddingVertical: 2 },
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.pastelRose,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  words: { flex: 1 },
}));
