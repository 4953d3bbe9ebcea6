import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RecentMessages } from '@/components/messages/recent-messages';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/contract/limits';
import { messageInputSchema } from '@/contract/requests';
import { useFormDraft } from '@/hooks/forms/use-form-draft';
import { useSubmit } from '@/hooks/forms/use-submit';
import { MESSAGES_IN_COMPOSER } from '@/hooks/home/use-open-messages';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useIsLooking } from '@/hooks/ui/use-is-looking';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { markRead, selectUnread } from '@/store/space/space';
import { sendMessage } from '@/store/space/writes';

export function MessageComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const partnerName = usePartnerName();
  const form = useForm({ resolver: zodResolver(messageInputSchema), defaultValues: { text: '' } });
  const dropDraft = useFormDraft('message', form);
  const [done, setDone] = useState(false);

  const unread = useAppSelector(selectUnread);
  // One mark covers everything, so nothing here may clear a memory that the user has yet to see.
  const showsAllUnread = unread.messageCount <= MESSAGES_IN_COMPOSER && unread.memoryCount === 0;
  const reading = useIsLooking() && showsAllUnread && unread.messageCount > 0;
  useEffect(() => {
    if (reading) dispatch(markRead());
  }, [dispatch, reading, unread]);

  const send = useSubmit(form, 'text', async (message) => {
    // The write takes only a moment, so the second half of a double tap can find the screen still closing.
    if (done) return;
    await dispatch(sendMessage(message));
    dropDraft();
    setDone(true);
    if (showsAllUnread) dispatch(markRead());
  });

  return (
    <EditorScreen
      title={t('home.composer.title')}
      dirty={form.formState.isDirty}
      done={done}
      onDiscard={dropDraft}
      footer={<Button icon="send" label={t('home.composer.send')} onPress={send} />}
    >
      <RecentMessages />
      <FormField
        control={form.control}
        name="text"
        label={t('home.composer.label')}
        placeholder={t('home.composer.placeholder')}
        hint={t('home.composer.hint', { name: partnerName })}
        max={MAX_LENGTH.message}
        multiline
        autoFocus
      />
    </EditorScreen>
  );
}
