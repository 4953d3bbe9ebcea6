import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { Memory } from '@/contract/records';
import type { PhotoOrigin } from '@/services/photos/photos';
import { toProblem } from '@/services/api/problem';
import { useAddMemoryMutation, useEditMemoryMutation, useUploadPhotoMutation } from '@/store/memory-api';

import { useCoupleId } from './space/use-couple-id';

type MemoryDraft = Pick<Memory, 'title' | 'date'> & { note?: string | null; photo: PhotoOrigin | null };

/** Saves a new memory, or the one with `id`. However often it is retried, there is one memory, as last written. */
export function useSaveMemory(id: string | undefined): (draft: MemoryDraft) => Promise<void> {
  const coupleId = useCoupleId();
  const [clientId] = useState(randomUUID);
  const uploaded = useRef<{ dataUri: string; id: string }>(undefined);
  const [uploadPhoto] = useUploadPhotoMutation();
  const [addMemory] = useAddMemoryMutation();
  const [editMemory] = useEditMemoryMutation();

  async function idOf(photo: PhotoOrigin): Promise<string> {
    if ('id' in photo) return photo.id;
    if (uploaded.current?.dataUri !== photo.dataUri) {
      uploaded.current = { ...photo, ...(await uploadPhoto(photo.dataUri).unwrap()) };
    }
    return uploaded.current.id;
  }

  async function save({ title, note, date, photo }: MemoryDraft): Promise<void> {
    const fields = { title, note: note ?? '', date, photoId: photo && (await idOf(photo)) };
    if (id) return void (await editMemory({ id, ...fields }).unwrap());
    const saved = await addMemory({ clientId, coupleId, ...fields }).unwrap();
    // After a lost reply the server answers with the first try, without what was changed since.
    const edited = (['title', 'note', 'date', 'photoId'] as const).some((name) => saved[name] !== fields[name]);
    if (edited) await editMemory({ id: saved.id, ...fields }).unwrap();
  }

  return (draft) =>
    save(draft).catch((error: unknown) => {
      // The server sweeps a photo that has waited too long for its memory, so the next try sends it again.
      if (toProblem(error).kind === 'refused') uploaded.current = undefined;
      throw error;
    });
}
