import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShortcutList } from '@/components/editors/shortcut-list';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { EmojiGrid } from '@/components/ui/emoji-grid';
import { FormField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/theme';
import { MAX_LENGTH } from '@/contract/limits';
import { statusInputSchema, type StatusInput } from '@/contract/requests';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/account/session';
import { useSavedStatusesQuery, useSaveStatusMutation, useSetStatusMutation } from '@/store/space/status-api';

// prettier-ignore
const EMOJIS = [
  '😊', '🥰', '😘', '🤗', '🥺', '😢',
  '😴', '🤒', '😤', '🥳', '❤️', '🌙',
  '💼', '💻', '📚', '🏠', '🚗', '✈️',
  '☕', '🍽️', '🏃', '🎧', '📞', '🔋',
] as const;

export function StatusEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const showToast = useToast();
  const current = useAppSelector((state) => selectUser(state)?.status);
  const form = useForm({
    resolver: zodResolver(statusInputSchema),
    defaultValues: { emoji: current?.emoji ?? EMOJIS[0], message: current?.message ?? '' },
  });
  const { field: emoji } = useController({ control: form.control, name: 'emoji' });
  const { data: shortcuts } = useSavedStatusesQuery();
  const [setStatus, setting] = useSetStatusMutation();
  const [saveStatus, saving] = useSaveStatusMutation();
  const [done, setDone] = useState(false);
  // One id for each wording, so that a retry after a lost reply saves nothing twice.
  const [unansweredIds] = useState(() => new Map<string, string>());

  const set = useSubmit(form, 'message', async (status) => {
    await setStatus(status).unwrap();
    setDone(true);
  });

  const save = useSubmit(form, 'message', async (status) => {
    const typed = form.getValues();
    const wording = JSON.stringify(status);
    if (!shortcuts?.some(({ emoji, message }) => emoji === status.emoji && message === status.message)) {
      const clientId = unansweredIds.get(wording) ?? randomUUID();
      unansweredIds.set(wording, clientId);
      await saveStatus({ ...status, clientId }).unwrap();
    }
    unansweredIds.delete(wording);
    form.reset(typed, { keepValues: true });
    showToast({ message: t('editors.status.saved') });
  });

  function setFromShortcut({ emoji, message }: StatusInput): void {
    void attempt(async () => {
      await setStatus({ emoji, message }).unwrap();
      // Leaving this way still asks about anything that was typed.
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  return (
    <EditorScreen
      title={t('editors.status.title')}
      dirty={!!form.formState.dirtyFields.message}
      done={done}
      footer={
        <View style={styles.actions}>
          <Button
            variant="soft"
            label={t('editors.status.save')}
            busy={saving.isLoading}
            onPress={save}
            style={styles.action}
          />
          <Button label={t('editors.status.set')} busy={setting.isLoading} onPress={set} style={styles.action} />
        </View>
      }
    >
      <EmojiGrid label={t('editors.status.emoji')} emojis={EMOJIS} value={emoji.value} onChange={emoji.onChange} />
      <FormField
        control={form.control}
        name="message"
        label={t('editors.status.message')}
        placeholder={t('editors.status.placeholder')}
        max={MAX_LENGTH.statusMessage}
        readOnly={setting.isLoading}
        returnKeyType="done"
        onSubmitEditing={set}
      />
      <ShortcutList onUse={setFromShortcut} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
