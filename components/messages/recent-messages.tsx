import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MESSAGES_IN_COMPOSER } from '@/hooks/home/use-open-messages';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useRelativeDates } from '@/hooks/time/use-relative-dates';
import { selectUser } from '@/store/account/session';
import { useAppSelector } from '@/store/hooks';
import { selectRecentMessages } from '@/store/space/space';

import { MessageBubble } from './message-bubble';
import { RefusedActions } from './refused-actions';

/** The last few messages of both partners, and any before them that are still unsent. */
export function RecentMessages(): ReactElement | null {
  const { t } = useTranslation();
  const { stamp } = useRelativeDates();
  const partnerName = usePartnerName();
  const userId = useAppSelector((state) => selectUser(state)?.id);
  const recent = useAppSelector(selectRecentMessages);
  const shown = recent.filter(({ pending }, index) => pending || index >= recent.length - MESSAGES_IN_COMPOSER);
  if (shown.length === 0) return null;
  return (
    <View style={styles.list}>
      {shown.map(({ key, message: { senderId, text, sentAt }, pending }) => (
        <Fragment key={key}>
          <MessageBubble
            testID="recent-message"
            mine={senderId === userId}
            author={senderId === userId ? t('common.you') : partnerName}
            text={text}
            time={stamp(sentAt)}
            state={pending?.state}
            reason={pending?.reason}
          />
          {pending?.state === 'refused' && <RefusedActions clientId={pending.clientId} />}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6 } });
