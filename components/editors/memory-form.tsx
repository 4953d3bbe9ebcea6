import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { SPACE } from '@/constants/theme';
import { startOfDay } from '@/contract/days';
import { MAX_LENGTH } from '@/contract/limits';
import type { Memory } from '@/contract/records';
import { memoryInputSchema } from '@/contract/requests';
import { useFormDraft } from '@/hooks/forms/use-form-draft';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useProfileToday } from '@/hooks/time/use-days';
import { useProfileZone } from '@/hooks/time/use-zone';
import { useToast } from '@/hooks/ui/use-toast';
import type { PhotoOrigin } from '@/services/photos/photos';
import { useAppDispatch } from '@/store/hooks';
import { addMemory, editMemory } from '@/store/space/writes';

import { Button } from '../ui/button';
import { EditorScreen } from '../ui/editor-screen';
import { ErrorText } from '../ui/error-text';
import { Text } from '../ui/text';
import { FormField } from '../ui/text-field';
import { DatePicker } from './date-picker';
import { DeleteMemory } from './delete-memory';
import { PhotoField } from './photo-field';

const wordsSchema = memoryInputSchema.omit({ photoId: true });

export function MemoryForm({ memory }: { memory?: Memory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const timeZone = useProfileZone();
  const today = useProfileToday();
  // Travelling west can put a memory's own date after today.
  const latest = memory && memory.date > today ? memory.date : today;
  const dateSchema = z
    .string()
    .refine((day) => day !== '' && Date.parse(day) <= Date.parse(latest), t('editors.memory.dateInFuture'))
    .pipe(wordsSchema.shape.date);
  const form = useForm({
    resolver: zodResolver(wordsSchema.extend({ date: dateSchema })),
    defaultValues: { title: memory?.title ?? '', note: memory?.note ?? '', date: memory?.date ?? today },
  });
  const { control, formState } = form;
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  // A form and a draft of its own, so that typing doesn't store the photo anew.
  const photoForm = useForm<{ photo: PhotoOrigin | null }>({
    defaultValues: { photo: memory?.photoId ? { id: memory.photoId } : null },
  });
  const { field: photo } = useController({ control: photoForm.control, name: 'photo' });
  const photoChanged = photoForm.formState.isDirty;
  const draftKey = `memory:${memory?.clientId ?? 'new'}` as const;
  const dropWords = useFormDraft(draftKey, form);
  const dropPhoto = useFormDraft(`${draftKey}:photo`, photoForm);
  const [picking, setPicking] = useState(false);
  const [done, setDone] = useState<{ reveal?: { entryId: string; at: string } }>();

  // After the editor has closed, which its own effect does first.
  useEffect(() => {
    if (done?.reveal) navigation.navigate('Tabs', { screen: 'Timeline', params: done.reveal });
  }, [done, navigation]);

  function dropDraft(): void {
    dropWords();
    dropPhoto();
  }

  function finish(reveal?: { entryId: string; at: string }): void {
    dropDraft();
    setDone({ reveal });
  }

  const save = useSubmit(form, 'title', async (words) => {
    if (done) return;
    const fields = { ...words, photo: photoForm.getValues('photo') };
    const entryId = await dispatch(memory ? editMemory(memory, fields) : addMemory(fields));
    showToast({ message: t('editors.memory.saved') });
    const moved = words.date !== memory?.date;
    finish(moved ? { entryId, at: new Date(startOfDay(words.date, timeZone)).toISOString() } : undefined);
  });

  return (
    <EditorScreen
      title={t(memory ? 'editors.memory.editTitle' : 'editors.memory.newTitle')}
      dirty={formState.isDirty || photoChanged}
      done={!!done}
      onDiscard={dropDraft}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} disabled={picking} onPress={save} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('editors.memory.title')}
        placeholder={t('editors.memory.titlePlaceholder')}
        max={MAX_LENGTH.memoryTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormField
        control={control}
        name="note"
        label={t('editors.memory.note')}
        placeholder={t('editors.memory.notePlaceholder')}
        max={MAX_LENGTH.memoryNote}
        multiline
      />
      <View style={styles.field}>
        <Text variant="label">{t('editors.memory.date')}</Text>
        <DatePicker label={t('editors.memory.date')} value={date.value} latest={latest} onChange={date.onChange} />
        <ErrorText message={dateState.error?.message} />
      </View>
      <PhotoField value={photo.value} picking={picking} onPickingChange={setPicking} onChange={photo.onChange} />
      {memory && <DeleteMemory memory={memory} onDeleted={finish} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
