import { randomUUID } from 'node:crypto';

import type { Device } from './device';
import type { Random } from './random';
import { addDays } from '../../contract/days';
import { queuedPhotoId } from '../../services/storage/photos';
import type { MemoryFields } from '../../services/sync/write';
import { SMALL_PHOTO } from '../native/fakes/upload';

/** Each of a person's two devices edits fields of its own, so that both edits must survive. */
export const EDITED_FIELDS = [
  ['title', 'photoId'],
  ['note', 'date'],
] as const;

function invent(random: Random) {
  const photo = random.pick([undefined, { key: queuedPhotoId(randomUUID()), dataUri: SMALL_PHOTO }]);
  const date = addDays('2020-01-01', random.between(0, 999));
  const fields: MemoryFields = { title: randomUUID(), note: randomUUID(), date, photoId: photo?.key ?? null };
  return { fields, photo };
}

/** The newest is the likeliest to be still on its way. */
async function latestMemory(device: Device) {
  return (await device.ownMemories()).sort((one, other) => one.createdAt.localeCompare(other.createdAt)).at(-1);
}

/** Everything but taps that a user does on their first or second device. */
export const WRITING: Record<string, (device: Device, random: Random, place: 0 | 1) => unknown> = {
  message: (device) => device.write(randomUUID(), { type: 'message', text: randomUUID() }),
  status: (device) => device.write(randomUUID(), { type: 'status', status: { emoji: '🚆', message: randomUUID() } }),
  'status cleared': (device) => device.write(randomUUID(), { type: 'status', status: null }),
  'marked read': (device) => device.markRead(),
  'memory added'(device, random) {
    const { fields, photo } = invent(random);
    const [clientId, now] = [randomUUID(), new Date().toISOString()];
    const made = { id: clientId, clientId, authorId: device.me.user.id, createdAt: now, updatedAt: now };
    device.write(clientId, { type: 'memory', action: 'add', memory: { ...made, ...fields }, changes: fields }, photo);
  },
  async 'memory edited'(device, random, place) {
    const { fields, photo } = invent(random);
    const field = random.pick<keyof MemoryFields>(EDITED_FIELDS[place]);
    const memory = await latestMemory(device);
    if (!memory) return;
    const changes = { [field]: fields[field] };
    device.write(
      randomUUID(),
      { type: 'memory', action: 'edit', memory, changes },
      field === 'photoId' ? photo : undefined,
    );
  },
  async 'memory removed'(device) {
    const memory = await latestMemory(device);
    if (memory) device.write(randomUUID(), { type: 'memory', action: 'remove', memory, changes: {} });
  },
};

/** By weight, so that most memories live long enough to be edited. */
export const WRITING_MIX = [
  ...Object.keys(WRITING),
  'message',
  'message',
  'memory added',
  'memory edited',
  'memory edited',
];
