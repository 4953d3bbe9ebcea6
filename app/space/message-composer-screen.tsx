import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { FormField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/contract/limits';
import { messageInputSchema } from '@/contract/requests';
import { useCoupleId } from '@/hooks/space/use-couple-id';
import { usePartnerName } from '@/hooks/space/use-partner-name';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import { useSendMessageMutation } from '@/store/message-api';

export function MessageComposerScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const coupleId = useCoupleId();
  const partnerName = usePartnerName();
  const form = useForm({ resolver: zodResolver(messageInputSchema), defaultValues: { text: '' } });
  const { isDirty, isSubmitting } = form.formState;
  const [sendMessage] = useSendMessageMutation();
  const clientId = useRef<string>(undefined);
  const [done, setDone] = useState(false);

  const send = useSubmit(form, 'text', async ({ text }) => {
    clientId.current ??= randomUUID();
    const message = await sendMessage({ clientId: clientId.current, coupleId, text }).unwrap();
    // A try whose reply was lost did arrive, and the text has been edited since. A message can't be taken back.
    const edited = message.text !== text;
    clientId.current = undefined;
    showToast({ message: t(edited ? 'editors.message.earlierWordingSent' : 'editors.message.sent') });
    setDone(!edited);
  });

  return (
    <EditorScreen
      title={t('editors.message.title')}
      dirty={isDirty}
      done={done}
      footer={<Button icon="send" label={t('editors.message.send')} busy={isSubmitting} onPress={send} />}
    >
      <FormField
        control={form.control}
        name="text"
        label={t('editors.message.label')}
        placeholder={t('editors.message.placeholder')}
        hint={t('editors.message.hint', { name: partnerName })}
        max={MAX_LENGTH.message}
        // What was typed during a slow send would be lost when the screen closes.
        readOnly={isSubmitting}
        multiline
        autoFocus
      />
    </EditorScreen>
  );
}
