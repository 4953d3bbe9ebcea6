import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageBubble } from '@/components/messages/message-bubble';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PINNED_FONT_SCALE, RADIUS, SPACE, faintTint } from '@/constants/theme';
import { MINUTE_MS } from '@/contract/days';
import { memoryEvent } from '@/contract/events';
import type { Milestone } from '@/contract/records';
import { milestoneKey } from '@/hooks/home/use-celebration';
import { useOpenMessages } from '@/hooks/home/use-open-messages';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useNow } from '@/hooks/time/use-now';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { useProfileZone } from '@/hooks/time/use-zone';
import { themedStyles } from '@/hooks/ui/use-theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { markRead, selectUnread } from '@/store/space/space';

import { PartnerTaps } from './partner-taps';

export const MESSAGES_ON_HOME = 3;
/** What has waited longer than this came during an absence. */
const ABSENCE_MS = 5 * MINUTE_MS;

function UnreadMessages(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openMessages = useOpenMessages();
  const name = usePartnerName();
  const { age } = useRelativeDates();
  const { messages, messageCount } = useAppSelector(selectUnread);
  return (
    <Touchable role="link" accessibilityHint={t('home.unread.reply')} onPress={openMessages} style={styles.messages}>
      {messageCount > MESSAGES_ON_HOME && (
        <Text variant="hint" tone="blue" style={styles.strong}>
          {t('home.unread.all', { count: messageCount })}
        </Text>
      )}
      {messages.slice(-MESSAGES_ON_HOME).map(({ id, text, sentAt }) => (
        <MessageBubble key={id} mine={false} author={name} text={text} time={age(sentAt)} />
      ))}
    </Touchable>
  );
}

function NewMemory(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { memories, memoryCount } = useAppSelector(selectUnread);
  const memory = memories.at(-1);
  const timeZone = useProfileZone();
  if (!memory) return null;

  const params = { entryId: memory.id, at: memoryEvent(memory, timeZone).at };
  return (
    <Touchable
      role="link"
      onPress={() => navigate('Tabs', { screen: 'Timeline', params })}
      style={[styles.plate, styles.memory]}
    >
      <Icon name="image" tone="violet" />
      <Text variant="label" numberOfLines={2} style={styles.filling}>
        {t('home.unread.memories', { count: memoryCount, title: memory.title })}
      </Text>
      <Icon name="chevron-forward" tone="quiet" size={16} />
    </Touchable>
  );
}

type Props = {
  milestones: Milestone[];
  /** Where room is scarce, messages and memories go before the taps. */
  wordsFirst: boolean;
  wordsRef: Ref<View>;
};

/** All that the user has yet to answer, open or dismiss; with nothing of the sort, the partner's last tap. */
export function WhatCame({ milestones, wordsFirst, wordsRef }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useNow();
  const { count, tapCount, messageCount, memoryCount, oldestAt } = useAppSelector(selectUnread);
  const away = oldestAt !== null && now - Date.parse(oldestAt) > ABSENCE_MS;
  const fromPartner = tapCount + messageCount + memoryCount > 0;
  const moreThanLastTap = count > Math.min(tapCount, 1);
  const hasWords = messageCount + memoryCount > 0;
  const tapsFirst = tapCount > 0 && !(wordsFirst && hasWords);
  return (
    <>
      {(away || moreThanLastTap) && (
        <View style={styles.heading}>
          <Text
            role="heading"
            aria-level={2}
            variant="hint"
            maxFontSizeMultiplier={PINNED_FONT_SCALE}
            style={[styles.strong, styles.filling]}
          >
            {t(fromPartner ? `home.unread.${away ? 'away' : 'fresh'}` : 'home.arrival.milestone')}
            <Text variant="hint" tone="quiet" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
              {messageCount > 0 && ` · ${t('home.unread.messageCount', { count: messageCount })}`}
              {memoryCount > 0 && ` · ${t('home.unread.memoryCount', { count: memoryCount })}`}
            </Text>
          </Text>
          <IconButton
            icon="close-outline"
            tone="quiet"
            label={t('home.unread.dismiss')}
            onPress={() => dispatch(markRead())}
            style={styles.dismiss}
          />
        </View>
      )}
      {tapsFirst && <PartnerTaps />}
      {milestones.map((milestone) => (
        <View key={milestoneKey(milestone)} style={[styles.plate, styles.milestone]}>
          <Icon name="trophy" tone="amber" />
          <Text variant="label" tone="amber" style={styles.filling}>
            {t(`common.milestones.${milestone.kind}`, { count: milestone.value })}
          </Text>
          <Icon name="sparkles" tone="amber" size={16} />
        </View>
      ))}
      {hasWords && (
        <View ref={wordsRef} collapsable={false} style={styles.words}>
          {messageCount > 0 && <UnreadMessages />}
          <NewMemory />
        </View>
      )}
      {!tapsFirst && <PartnerTaps />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // Its button reaches into the gaps around it, but not up to the banner.
  heading: { flexDirection: 'row', alignItems: 'center', zIndex: 1 },
  dismiss: { marginTop: -SPACE.sm, marginRight: -SPACE.md, marginBottom: -14, paddingBottom: 6 },
  strong: { fontWeight: '700' },
  filling: { flex: 1 },
  words: { gap: SPACE.sm },
  messages: { justifyContent: 'center', gap: SPACE.xs },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  memory: { backgroundColor: faintTint(colors.violet) },
  milestone: { backgroundColor: colors.amberWash },
}));
