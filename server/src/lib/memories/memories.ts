import { dayOf, type Day } from '@couples/contract/days';
import type { ServerFrameOf } from '@couples/contract/frames';
import type { Memory } from '@couples/contract/records';
import type { AddMemory, EditMemory, RepeatableWrite } from '@couples/contract/requests';

import type { MemoryModel } from '../../generated/sqlite/models';
import { commitWrite, supersedes, type Written } from '../changes/writes';
import { unlessDamaged } from '../damage';
import { removeDueFiles } from '../photos/photo-files';
import { claimPhoto, discardPhoto } from '../photos/photos';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import type { LockedSpace, Space } from '../space/access';
import { orderedId, toIso } from '../values';

type Words = Pick<Memory, 'title' | 'note'>;
type Change = ServerFrameOf<'memory'>['change'];

const FIELDS = ['title', 'note', 'date', 'photoId'] as const;
type EditTimes = Partial<Record<(typeof FIELDS)[number], number>>;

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

function changed(space: Space, change: Change, row: MemoryModel): Written<Memory> {
  const memory = toMemory(space, row);
  return { reply: memory, frameFor: () => ({ type: 'memory', seq: row.seq, change, memory }) };
}

/** The words and the photo that an edit or a removal replaced. */
async function eraseWhatWasReplaced(resources: Resources): Promise<void> {
  await resources.db.eraseJournal();
  await removeDueFiles(resources);
}

export function addMemory(resources: Resources, userId: string, given: AddMemory): Promise<Memory> {
  const { clientId, title, note, date, photoId = null } = given;
  return commitWrite(resources, userId, given, async (space, { madeAt }) => {
    const { records, coupleId, ledger } = space;
    const where = { authorId: userId, clientId };
    const earlier = await records.memory.findFirst({ where });
    if (earlier) return { reply: toMemory(space, earlier) };

    const removed = await records.removedMemory.findFirst({ where });
    // The timeline relies on a day's memories having ids in the order in which they were made.
    const id = removed?.id ?? orderedId({ msecs: madeAt, seq: ledger.seq });
    const sealedBody = sealWords(space, id, { title, note: note ?? '' });
    const row = {
      ...where,
      id,
      coupleId,
      sealedBody,
      date,
      photoId,
      createdAt: madeAt,
      updatedAt: madeAt,
      editsJson: null,
    };
    if (removed) return { reply: toMemory(space, { ...row, seq: removed.seq }) };

    requireNotFuture(space, date);
    if (photoId) await claimPhoto(space, photoId);
    return changed(space, 'added', await records.memory.create({ data: { ...row, seq: ledger.numberChange() } }));
  });
}

/** Each field keeps the edit that was made last, in whatever order they arrive. */
export async function editMemory(resources: Resources, userId: string, id: string, edit: EditMemory): Promise<Memory> {
  const edited = await commitWrite(resources, userId, edit, async (space, write) => {
    const before = await findOwnMemory(space, id);
    const memory = toMemory(space, before);
    const times = JSON.parse(before.editsJson ?? '{}') as EditTimes;
    const fields = FIELDS.filter((field) => edit[field] !== undefined && supersedes(write, times[field]));
    // A caller who sends the whole memory back sends its clientId too, which names no edit.
    const isRepeat = write.isRepeat && edit.clientId !== before.clientId;
    if (isRepeat || fields.length === 0) return { reply: memory };

    for (const field of fields) times[field] = write.madeAt;
    const winning: EditMemory = Object.fromEntries(fields.map((field) => [field, edit[field]]));
    const { title, note, date, photoId } = { ...memory, ...winning };
    // An author who has since flown west may still keep the date that they chose.
    if (date !== before.date) requireNotFuture(space, date);
    if (photoId !== before.photoId) {
      if (photoId) await claimPhoto(space, photoId);
      if (before.photoId) await discardPhoto(space, before.photoId);
    }
    const data = {
      sealedBody: sealWords(space, before.id, { title, note: note ?? '' }),
      date,
      photoId,
      updatedAt: Date.now(),
      editsJson: JSON.stringify(times),
      seq: space.ledger.numberChange(),
    };
    await space.records.memory.updateMany({ where: { id }, data });
    return changed(space, 'edited', { ...before, ...data });
  });
  await eraseWhatWasReplaced(resources);
  return edited;
}

export async function deleteMemory(
  resources: Resources,
  userId: string,
  id: string,
  given: RepeatableWrite,
): Promise<void> {
  // A removal has no date, and the row that it leaves tells a repeat, so its client id isn't stored.
  await commitWrite<unknown>(resources, userId, { coupleId: given.coupleId }, async (space) => {
    const { records, coupleId, ledger } = space;
    if (await records.removedMemory.findFirst({ where: { id, authorId: userId } })) return { reply: null };

    const row = await findOwnMemory(space, id);
    const seq = ledger.numberChange();
    await records.memory.deleteMany({ where: { id } });
    await records.removedMemory.create({
      data: { id: row.id, coupleId, authorId: userId, clientId: row.clientId, seq },
    });
    if (row.photoId) await discardPhoto(space, row.photoId);
    const isWhole = unlessDamaged(id, () => toMemory(space, row));
    const sealedBody = isWhole ? row.sealedBody : sealWords(space, row.id, { title: '', note: '' });
    return changed(space, 'deleted', { ...row, sealedBody, seq });
  });
  await eraseWhatWasReplaced(resources);
}
