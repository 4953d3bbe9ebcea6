import { randomUUID } from 'expo-crypto';

import { NOT_STORED } from '@/constants/text/storage';
import type { Memory } from '@/contract/records';
import type { StatusInput } from '@/contract/requests';
import { type Problem, STALE } from '@/services/api/problem';
import { reportError } from '@/services/crash-reports';
import type { Services } from '@/services/create-services';
import type { PhotoOrigin } from '@/services/photos/photos';
import type { Row } from '@/services/storage/database';
import { queuedPhotoId } from '@/services/storage/photos';
import { keyOf } from '@/services/sync/entry';
import type { Outbox } from '@/services/sync/outbox';
import type { Content, MemoryFields } from '@/services/sync/write';

import { selectViewer } from './space';
import type { AppThunk } from '../thunk';

export type MemoryDraft = Pick<Memory, 'title' | 'date'> & { note?: string | null; photo: PhotoOrigin | null };

/** Resolves once the write is on the device, and never waits for the network. */
type Queue<Result = void> = AppThunk<Promise<Result>>;

function outboxOf({ sync }: Services): Outbox {
  if (!sync.replica) throw STALE;
  return sync.replica.outbox;
}

function queue(content: Content, photo?: Row<'photos'>, clientId: string = randomUUID()): Queue {
  return async (_dispatch, _getState, services) =>
    outboxOf(services)
      .add(clientId, content, photo)
      .catch((error: unknown) => {
        reportError(error);
        throw { kind: 'unreachable', message: NOT_STORED } satisfies Problem;
      });
}

export function sendMessage({ text }: { text: string }): Queue {
  return queue({ type: 'message', text });
}

export function setStatus({ emoji, message }: StatusInput): Queue {
  return queue({ type: 'status', status: { emoji, message } });
}

export function clearStatus(): Queue {
  return queue({ type: 'status', status: null });
}

/** Carries only what differs from `memory`, so that another device's edit of another field stands. Gives the entry's key. */
function queueMemory(
  action: 'add' | 'edit',
  memory: Memory,
  { title, note, date, photo }: Partial<MemoryDraft>,
): Queue<string> {
  return async (dispatch) => {
    const picked =
      photo && 'dataUri' in photo ? { key: queuedPhotoId(randomUUID()), dataUri: photo.dataUri } : undefined;
    // A photo named by its id is the one that the memory has, whatever it is called by now.
    const photoId = photo && picked?.key;
    const changed = Object.entries({ title, note: note === null ? '' : note, date, photoId }).filter(
      ([name, value]) => value !== undefined && value !== memory[name as keyof MemoryFields],
    );
    const content: Content = { type: 'memory', action, memory, changes: Object.fromEntries(changed) };
    if (action === 'add') await dispatch(queue(content, picked, memory.clientId));
    else if (changed.length > 0) await dispatch(queue(content, picked));
    return keyOf('memory', memory.authorId, memory.clientId);
  };
}

export function addMemory(draft: MemoryDraft): Queue<string> {
  return (dispatch, getState, { clock }) => {
    const clientId = randomUUID();
    const now = new Date(clock.serverNow()).toISOString();
    const made = { id: clientId, clientId, authorId: selectViewer(getState()).userId, createdAt: now, updatedAt: now };
    return dispatch(
      queueMemory('add', { ...made, title: draft.title, date: draft.date, note: '', photoId: null }, draft),
    );
  };
}

/** `memory` is as the editor opened it. */
export function editMemory(memory: Memory, changes: Partial<MemoryDraft>): Queue<string> {
  return queueMemory('edit', memory, changes);
}

export function removeMemory(memory: Memory): Queue {
  return queue({ type: 'memory', action: 'remove', memory, changes: {} });
}

export function discardRefused(clientId: string): Queue {
  return async (_dispatch, _getState, services) => outboxOf(services).discardRefused(clientId);
}

export function retryRefused(clientId: string): Queue {
  return async (_dispatch, _getState, services) => outboxOf(services).setRefusal(clientId, undefined);
}
