import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { DatePicker } from '@/components/editors/date-picker';
import { DeleteMemory } from '@/components/editors/delete-memory';
import { PhotoField } from '@/components/editors/photo-field';
import { Button } from '@/components/ui/button';
import { EditorScreen } from '@/components/ui/editor-screen';
import { ErrorText } from '@/components/ui/error-text';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { SPACE } from '@/constants/theme';
import { MAX_LENGTH } from '@/contract/limits';
import { memoryInputSchema } from '@/contract/requests';
import { useToday } from '@/hooks/time/use-days';
import { useSaveMemory } from '@/hooks/use-save-memory';
import { useSubmit } from '@/hooks/forms/use-submit';
import { useToast } from '@/hooks/ui/use-toast';
import type { PhotoOrigin } from '@/services/photos/photos';

import type { ScreenProps } from '../routes';

const draftSchema = memoryInputSchema.omit({ photoId: true }).extend({ photo: z.custom<PhotoOrigin | null>() });

export function MemoryEditorScreen({ route }: ScreenProps<'MemoryEditor'>): ReactElement {
  const memory = route.params?.memory;
  const { t } = useTranslation();
  const showToast = useToast();
  const today = useToday();
  // Travelling west can put a memory's own date after today.
  const latest = memory && memory.date > today ? memory.date : today;
  const dateSchema = z
    .string()
    .refine((day) => day !== '' && Date.parse(day) <= Date.parse(latest), t('editors.memory.dateInFuture'))
    .pipe(draftSchema.shape.date);
  const form = useForm({
    resolver: zodResolver(draftSchema.extend({ date: dateSchema })),
    defaultValues: {
      title: memory?.title ?? '',
      note: memory?.note ?? '',
      date: memory?.date ?? today,
      photo: memory?.photoId ? { id: memory.photoId } : null,
    },
  });
  const { control, formState } = form;
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: photo, fieldState: photoState } = useController({ control, name: 'photo' });
  const saveMemory = useSaveMemory(memory?.id);
  const [picking, setPicking] = useState(false);
  const [done, setDone] = useState(false);

  const save = useSubmit(form, 'photo', async (draft) => {
    await saveMemory(draft);
    showToast({ message: t('editors.memory.saved') });
    setDone(true);
  });

  return (
    <EditorScreen
      title={t(memory ? 'editors.memory.editTitle' : 'editors.memory.newTitle')}
      dirty={formState.isDirty}
      done={done}
      footer={<Button label={t('common.save')} busy={formState.isSubmitting} disabled={picking} onPress={save} />}
    >
      <FormField
        control={control}
        name="title"
        label={t('editors.memory.title')}
        placeholder={t('editors.memory.titlePlaceholder')}
        max={MAX_LENGTH.memoryTitle}
        readOnly={formState.isSubmitting}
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
        readOnly={formState.isSubmitting}
        multiline
      />
      <View style={styles.field}>
        <Text variant="label">{t('editors.memory.date')}</Text>
        <DatePicker label={t('editors.memory.date')} value={date.value} latest={latest} onChange={date.onChange} />
        <ErrorText message={dateState.error?.message} />
      </View>
      <PhotoField
        value={photo.value}
        error={photoState.error?.message}
        picking={picking}
        onPickingChange={setPicking}
        onChange={photo.onChange}
      />
      {memory && <DeleteMemory id={memory.id} onDeleted={() => setDone(true)} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
