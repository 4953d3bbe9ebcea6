import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrentStatus } from '@/components/editors/current-status';
import { ShortcutList } from '@/components/editors/shortcut-list';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { EmojiGrid } from '@/components/ui/emoji-grid';
import { FormField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/theme';
import { MAX_LENGTH } from '@/contract/limits';
import { statusInputSchema } from '@/contract/requests';
import { useFormDraft } from '@/hooks/forms/use-form-draft';
import { useAttempt } from '@/hooks/forms/use-problem';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectOwnStatus } from '@/store/space/space';
import { useSavedStatusesQuery, useSaveStatusMutation } from '@/store/space/status-api';
import { clearStatus, setStatus } from '@/store/space/writes';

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
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectOwnStatus);
  const form = useForm({
    resolver: zodResolver(statusInputSchema),
    defaultValues: { emoji: current?.emoji ?? EMOJIS[0], message: current?.message ?? '' },
  });
  const dropDraft = useFormDraft('status', form);
  const typed = !!form.formState.dirtyFields.message;
  const { field: emoji } = useController({ control: form.control, name: 'emoji' });
  const { data: shortcuts } = useSavedStatusesQuery();
  const [saveStatus, saving] = useSaveStatusMutation();
  const [done, setDone] = useState(false);
  const writing = useRef(false);
  // One id for each wording, so that a retry after a lost reply saves nothing twice.
  const [unansweredIds] = useState(() => new Map<string, string>());

  const set = useSubmit(form, 'message', async (status) => {
    if (done) return;
    await dispatch(setStatus(status));
    dropDraft();
    setDone(true);
  });

  const save = useSubmit(form, 'message', async (status) => {
    const saved = form.getValues();
    const wording = JSON.stringify(status);
    if (!shortcuts?.some(({ emoji, message }) => emoji === status.emoji && message === status.message)) {
      const clientId = unansweredIds.get(wording) ?? randomUUID();
      unansweredIds.set(wording, clientId);
      await saveStatus({ ...status, clientId }).unwrap();
    }
    unansweredIds.delete(wording);
    form.reset(saved, { keepValues: true });
    showToast({ message: t('home.status.saved') });
  });

  /** Leaving this way still asks about anything that was typed. */
  function writeAndLeave(write: ReturnType<typeof setStatus>): void {
    if (writing.current || !navigation.isFocused()) return;
    writing.current = true;
    void attempt(async () => {
      await dispatch(write);
      if (!typed) dropDraft();
      if (navigation.isFocused()) navigation.goBack();
    }).finally(() => (writing.current = false));
  }

  return (
    <EditorScreen
      title={t('home.status.title')}
      dirty={typed}
      done={done}
      onDiscard={dropDraft}
      footer={
        <View style={styles.actions}>
          <Button
            variant="soft"
            label={t('home.status.save')}
            busy={saving.isLoading}
            onPress={save}
            style={styles.action}
          />
          <Button label={t('home.status.set')} onPress={set} style={styles.action} />
        </View>
      }
    >
      <CurrentStatus onClear={() => writeAndLeave(clearStatus())} />
      <EmojiGrid label={t('home.status.emoji')} emojis={EMOJIS} value={emoji.value} onChange={emoji.onChange} />
      <FormField
        control={form.control}
        name="message"
        label={t('home.status.message')}
        placeholder={t('home.status.placeholder')}
        max={MAX_LENGTH.statusMessage}
        returnKeyType="done"
        onSubmitEditing={set}
      />
      <ShortcutList onUse={({ emoji, message }) => writeAndLeave(setStatus({ emoji, message }))} />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  action: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
