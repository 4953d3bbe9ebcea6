import { isDeepStrictEqual } from 'node:util';

import type { Act, Device } from './device';
import { EDITED_FIELDS } from './writing';
import type { Status, TimelineEvent } from '../../contract/records';
import { clientIdOf } from '../../services/sync/entry';
import { isRefused } from '../../services/sync/write';
import type { Person } from '../support/person';
import { wholeTimeline, withoutReceipts } from '../support/whole-timeline';

export type Member = { person: Person; devices: [Device, Device] };

const repeated = (ids: string[]) => ids.filter((id, index) => ids.indexOf(id) !== index);
const clientIds = (events: TimelineEvent[]) => events.map((event) => clientIdOf(event) ?? '');

/** The last act that was saved, and any after it that a kill may or may not have overtaken. */
function possiblyLast<Each extends Act>(acts: Each[]) {
  return acts.slice(
    Math.max(
      0,
      acts.findLastIndex(({ saved }) => saved),
    ),
  );
}

/** `own` is what the server has from this person, oldest first. */
function* auditStored(devices: Device[], own: TimelineEvent[]) {
  const stored = clientIds(own);
  const made = devices.flatMap(({ acts }) => acts.map(({ clientId }) => clientId));
  for (const id of repeated(stored)) yield `Twice stored: ${id}`;
  for (const id of stored) if (!made.includes(id)) yield `Not written, yet stored: ${id}`;
  for (const device of devices) {
    // Clearing a status makes no entry.
    const acts = device.acts.filter((act) => act.type !== 'status' || act.status);
    for (const type of ['tap', 'message', 'status']) {
      const expected = acts
        .filter((act) => act.type === type && (act.saved || stored.includes(act.clientId)))
        .map(({ clientId }) => clientId);
      const found = stored.filter((id) => expected.includes(id));
      const lost = expected.filter((id) => !found.includes(id));
      for (const id of lost) yield `Never stored: ${type} ${id}`;
      if (lost.length === 0 && !isDeepStrictEqual(found, expected))
        yield `Out of order: ${type} ${found.find((id, index) => id !== expected[index])}`;
    }
  }
  for (const event of own) if (event.type === 'tap' && !event.tap.deliveredAt) yield `Never Delivered: ${event.id}`;
}

function* auditMemories(devices: Device[], own: TimelineEvent[]) {
  const acts = devices.flatMap((device) => device.acts.flatMap((act) => (act.type === 'memory' ? act : [])));
  for (const added of acts.filter(({ action }) => action === 'add')) {
    const later = acts.filter((act) => act !== added && act.memory.clientId === added.clientId);
    const removals = later.filter(({ action }) => action === 'remove');
    const event = own.find((each) => clientIdOf(each) === added.clientId);
    if (event?.type !== 'memory') {
      if (added.saved && removals.length === 0) yield `Never stored: memory ${added.clientId}`;
      continue;
    }
    if (removals.some(({ saved }) => saved)) yield `Removed, yet there: memory ${event.id}`;
    for (const field of EDITED_FIELDS.flat()) {
      const comparable = (value: unknown) => (field === 'photoId' ? value !== null : value);
      const values = possiblyLast([added, ...later.filter(({ changes }) => field in changes)]).map(({ changes }) =>
        comparable(changes[field]),
      );
      if (!values.includes(comparable(event.memory[field]))) yield `An edit was lost: the ${field} of ${event.id}`;
    }
  }
}

function* auditStatus(devices: Device[], current: Status | null) {
  const last = devices.flatMap(({ acts }) => possiblyLast(acts.flatMap((act) => (act.type === 'status' ? act : []))));
  const stands = last.some(({ status }) => status?.message === current?.message);
  if (!stands && last.some(({ saved }) => saved)) yield `An older status stands: ${current?.message}`;
}

function* auditAnnounced(devices: Device[], partners: TimelineEvent[]) {
  const due = clientIds(partners.filter(({ type }) => type === 'tap' || type === 'message'));
  const missed = due.filter((id) => !devices.some(({ announced }) => announced.has(id)));
  if (missed.length > devices.reduce((sum, { unnamed }) => sum + unnamed, 0)) yield `Never announced: ${missed}`;
  for (const id of devices.flatMap(({ played }) => repeated(played))) yield `Twice played: ${id}`;
  if (new Set(devices.map(({ summary }) => summary?.unread.count)).size > 1)
    yield 'The devices disagree on what is unread';
}

async function auditDevice(device: Device, timeline: TimelineEvent[]) {
  const stored = clientIds(timeline);
  // An edit of a memory that the other device removed is refused, and rightly stays.
  const stuck = device.writes.filter(
    (write) =>
      !(
        isRefused(write) &&
        write.type === 'memory' &&
        write.action === 'edit' &&
        !stored.includes(write.memory.clientId)
      ),
  );
  const same = isDeepStrictEqual(withoutReceipts(await device.events()), withoutReceipts(timeline));
  return [
    ...device.violations,
    ...stuck.map(({ type, clientId, refusal }) => `Still in the outbox: ${type} ${clientId} ${refusal ?? ''}`),
    ...(same ? [] : [`A device's entries differ from the timeline of ${device.me.user.id}`]),
  ];
}

/** Holds what one person did and was shown on their devices against what the server has. */
export async function audit({ person, devices }: Member): Promise<string[]> {
  const timeline = await wholeTimeline(person);
  const own = timeline.filter(({ actorId }) => actorId === person.id).reverse();
  return [
    ...auditStored(devices, own),
    ...auditMemories(devices, own),
    ...auditStatus(devices, (await person.me()).user.status),
    ...auditAnnounced(
      devices,
      timeline.filter((event) => !own.includes(event)),
    ),
    ...(await Promise.all(devices.map((device) => auditDevice(device, timeline)))).flat(),
  ];
}
