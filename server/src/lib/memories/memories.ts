import { dayOf, type Day } from '@couples/contract/days';
import type { ServerFrameOf } from '@couples/contract/frames';
import type { Memory } from '@couples/contract/records';
import type { AddMemory, EditMemory } from '@couples/contract/requests';

import type { MemoryModel } from '../../generated/sqlite/models';
import { removeDueFiles } from '../photos/photo-files';
import { claimPhoto, discardPhoto } from '../photos/photos';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { changeSpace, type LockedSpace, type Space } from '../space/access';
import { orderedId, toIso } from '../values';

type Words = Pick<Memory, 'title' | 'note'>;
type Change = ServerFrameOf<'memory'>['change'];

export function toMemory({ key }: Space, row: MemoryModel): Memory {
  const { id, clientId, authorId, date, photoId } = row;
  const words = key.open<Words>(row.sealedBody, `memory:${id}`);
  const times = { createdAt: toIso(row.createdAt), updatedAt: toIso(row.updatedAt) };
  return { id, clientId, authorId, ...words, date, photoId, ...times };
}

function sealWords({ key }: Space, id: string, words: Words): string {
  return key.seal(words, `memory:${id}`);
}

function requireNotFuture({ viewer }: Space, date: Day): void {
  if (date > dayOf(Date.now(), viewer.profile.timeZone))
    throw new Refusal('invalid', 'Choose today or an earlier day', { field: 'date' });
}

async function findOwnMemory({ records, viewer }: LockedSpace, id: string): Promise<MemoryModel> {
  const row = await records.memory.findFirst({ where: { id } });
  if (!row) throw new Refusal('not_found', "That memory isn't in your space");
  if (row.authorId !== viewer.id) throw new Refusal('forbidden', 'Only its author can change a memory');
  return row;
}

/** Commits the change, tells both partners, and removes the files of any photo that it discarded. */
async function changeMemory(
  resources: Resources,
  member: { userId: string; coupleId?: string },
  work: (space: LockedSpace) => Promise<{ row: MemoryModel; change?: Change }>,
): Promise<Memory> {
  const { space, row, change } = await changeSpace(resources, member, async (locked) => ({
    space: locked,
    ...(await work(locked)),
  }));
  const memory = toMemory(space, row);
  if (change) resources.broadcasts.tell(space.memberIds, space.coupleId, { type: 'memory', change, memory });
  await removeDueFiles(resources);
  return memory;
}

export function addMemory(resources: Resources, userId: string, given: AddMemory): Promise<Memory> {
  const { clientId, coupleId, title, note, date, photoId } = given;
  return changeMemory(resources, { userId, coupleId }, async (space) => {
    const earlier = await space.records.memory.findFirst({ where: { authorId: userId, clientId } });
    if (earlier) return { row: earlier };

    requireNotFuture(space, date);
    if (photoId) await claimPhoto(space, photoId);
    const id = orderedId();
    const now = Date.now();
    const sealedBody = sealWords(space, id, { title, note: note ?? '' });
    const row = await space.records.memory.create({
      data: { id, coupleId, authorId: userId, clientId, sealedBody, date, photoId, createdAt: now, updatedAt: now },
    });
    return { row, change: 'added' };
  });
}

export function editMemory(resources: Resources, userId: string, id: string, edit: EditMemory): Promise<Memory> {
  return changeMemory(resources, { userId }, async (space) => {
    const before = await findOwnMemory(space, id);
    const { title, note, date, photoId } = { ...toMemory(space, before), ...edit };
    // An author who has since flown west may still keep the date that they chose.
    if (date !== before.date) requireNotFuture(space, date);
    if (photoId !== before.photoId) {
      if (photoId) await claimPhoto(space, photoId);
      if (before.photoId) await discardPhoto(space, before.photoId);
    }
    const sealedBody = sealWords(space, before.id, { title, note: note ?? '' });
    const data = { sealedBody, date, photoId, updatedAt: Date.now() };
    await space.records.memory.updateMany({ where: { id }, data });
    return { row: { ...before, ...data }, change: 'edited' };
  });
}

export async function deleteMemory(resources: Resources, userId: string, id: string): Promise<void> {
  await changeMemory(resources, { userId }, async (space) => {
    const row = await findOwnMemory(space, id);
    await space.records.memory.deleteMany({ where: { id } });
    if (row.photoId) await discardPhoto(space, row.photoId);
    return { row, change: 'deleted' };
  });
}
