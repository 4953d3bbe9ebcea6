import escapeHtml from 'escape-html';
import { t } from 'i18next';
import notifyKit from 'react-native-notify-kit';

import { ANDROID_LOOK, packChannel } from './channels';
import type { SystemNotification } from './system-notification';

/** Through the listener's library, whose actions run JavaScript without opening the app. */
export async function showNotification({ topic, title, pack, tapBack }: SystemNotification): Promise<void> {
  await notifyKit.displayNotification({
    id: topic,
    // The library reads a title as HTML, and this one holds a name.
    title: escapeHtml(title),
    android: {
      ...ANDROID_LOOK,
      channelId: await packChannel(pack),
      actions: tapBack ? [{ title: t('alerts.tapBack'), pressAction: { id: tapBack } }] : [],
    },
  });
}
