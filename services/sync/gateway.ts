import axios from 'axios';

import type { Day, Month } from '@/contract/days';
import { memoryEvent, messageEvent, milestoneEvent, statusEvent, tapEvent } from '@/contract/events';
import type { AppFrameOf, ServerFrame } from '@/contract/frames';
import { MAX_TIMELINE_PAGE } from '@/contract/limits';
import type { EventType, TimelineEvent } from '@/contract/records';
import type { Change, Changes } from '@/contract/replies';
import type { PhotoSize } from '@/contract/requests';

import type { Clock } from './clock';
import type { Patience } from './waits';
import type { MemoryWrite, RouteWrite, TapWrite, Write } from './write';
import { type Access, type Http, bearer } from '../api/http';
import { UNREACHABLE } from '../api/problem';
import { createSerial } from '../serial';
import type { DayMark } from '../storage/days';

export type GatewayPorts = {
  http: Http;
  clock: Clock;
  access(): Access | null;
  photoForm(dataUri: string): FormData;
};

/** `coupleId` names a past space. */
export type EntryScope = { coupleId?: string; type?: EventType; to?: Day; before?: Pick<TimelineEvent, 'at' | 'id'> };
export type MonthScope = Pick<EntryScope, 'coupleId' | 'type'> & { month: Month };
export type Page = { events: TimelineEvent[]; more: boolean };
export type ChangeFrame = Extract<ServerFrame, { seq: number }>;

type Envelope = { clientId: string; coupleId: string; ageMs: number; follows?: string };

const CALL_MS = 15_000;
/** Half a megabyte takes this long on a very slow mobile network. */
const PHOTO_MS = 120_000;

export function changeOf(frame: ChangeFrame, coupleId: string, timeZone: string): Change {
  const { seq } = frame;
  switch (frame.type) {
    case 'tap':
    case 'tap.accepted':
      return { seq, event: tapEvent(frame.tap) };
    case 'message':
      return { seq, event: messageEvent(frame.message) };
    case 'status':
    case 'status.late':
      return { seq, event: statusEvent(frame) };
    case 'memory':
      if (frame.change === 'deleted') return { seq, removedId: frame.memory.id };
      return { seq, event: memoryEvent(frame.memory, timeZone) };
    case 'milestone':
      return { seq, event: milestoneEvent(frame.milestone, coupleId) };
  }
}

/** With `changeOf`, the one place where what a couple writes enters and leaves the device. */
export class Gateway {
  /** The server takes only a few calls of one account at a time. */
  private readonly downloads = { thumbnail: createSerial(), full: createSerial() };

  constructor(
    private readonly ports: GatewayPorts,
    private readonly patience: Patience,
  ) {}

  fetchChanges(coupleId: string, after: number): Promise<Changes> {
    const query = { coupleId, after, limit: MAX_TIMELINE_PAGE };
    return this.patiently((http, timeout) => http.call('GET /changes', { query, timeout }));
  }

  async fetchPage({ before, ...scope }: EntryScope, limit = MAX_TIMELINE_PAGE): Promise<Page> {
    const cursor = before && `${Date.parse(before.at)}~${before.id}`;
    const query = { ...scope, cursor, limit: Math.min(limit, MAX_TIMELINE_PAGE) };
    const page = await this.patiently((http, timeout) => http.call('GET /timeline', { query, timeout }));
    return { events: page.events, more: page.nextCursor !== null };
  }

  async fetchDayMarks(query: MonthScope): Promise<Map<Day, DayMark>> {
    const { days } = await this.patiently((http, timeout) => http.call('GET /timeline/calendar', { query, timeout }));
    return new Map(days.map(({ day, ...mark }) => [day, { milestone: false, ...mark }]));
  }

  /** As a data address, so that no library keeps a plain copy in a file. */
  fetchPhoto(id: string, size: PhotoSize, signal: AbortSignal): Promise<string> {
    return this.downloads[size](async () => {
      const access = this.ports.access();
      if (!access?.token) throw UNREACHABLE;
      const { data, headers } = await axios.get<ArrayBuffer>(`${access.serverUrl}/photos/${encodeURIComponent(id)}`, {
        params: { size },
        headers: bearer(access.token),
        responseType: 'arraybuffer',
        timeout: PHOTO_MS,
        signal,
      });
      // A Wi-Fi login page answers 200 too.
      if (headers['content-type'] !== 'image/jpeg') throw UNREACHABLE;
      return `data:image/jpeg;base64,${btoa(Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join(''))}`;
    });
  }

  tapFrame(tap: TapWrite): AppFrameOf<'tap'> {
    return { type: 'tap', kind: tap.kind, ...this.envelopeOf(tap) };
  }

  async sendPhoto(
    query: { clientId: string; coupleId: string },
    dataUri: string,
    signal: AbortSignal,
  ): Promise<string> {
    const { http, photoForm } = this.ports;
    return (await http.call('POST /photos', { query, body: photoForm(dataUri), timeout: PHOTO_MS, signal })).id;
  }

  /** The reply is not used: it has no number, and may describe a memory that has since been changed. */
  async send(write: RouteWrite, signal: AbortSignal): Promise<void> {
    const envelope = this.envelopeOf(write);
    await this.patiently((http, timeout): Promise<unknown> => {
      const transfer = { timeout, signal };
      if (write.type === 'message')
        return http.call('POST /messages', { body: { ...envelope, text: write.text }, ...transfer });
      if (write.type === 'memory') return sendMemory(http, write, envelope, transfer);
      if (!write.status) return http.call('DELETE /status', { query: envelope, ...transfer });
      return http.call('PUT /status', { body: { ...envelope, ...write.status }, ...transfer });
    });
  }

  private envelopeOf({ clientId, coupleId, madeAt, follows }: Write): Envelope {
    return { clientId, coupleId, follows, ageMs: Math.floor(this.ports.clock.ageOf(madeAt)) };
  }

  private async patiently<Reply>(call: (http: Http, timeout: number) => Promise<Reply>): Promise<Reply> {
    const timeout = this.patience.allow(CALL_MS);
    const startedAt = performance.now();
    try {
      return await call(this.ports.http, timeout);
    } catch (error) {
      if (performance.now() - startedAt > timeout / 2) this.patience.ranOut(timeout);
      throw error;
    }
  }
}

function sendMemory(
  http: Http,
  { action, memory, changes }: MemoryWrite,
  envelope: Envelope,
  transfer: { timeout: number; signal: AbortSignal },
): Promise<unknown> {
  const { id, title, date } = memory;
  if (action === 'add')
    return http.call('POST /memories', { body: { ...envelope, title, date, ...changes }, ...transfer });
  if (action === 'edit')
    return http.call('PATCH /memories/:id', { id, body: { ...envelope, ...changes }, ...transfer });
  return http.call('DELETE /memories/:id', { id, query: envelope, ...transfer });
}
