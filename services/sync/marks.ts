import type { AppFrame } from '@/contract/frames';
import type { Marks } from '@/contract/records';

import { MARKS, type OwnMarks } from './progress';
import type { Tables } from '../storage/database';
import type { OwnerStorage } from '../storage/device-storage';
import { readValue, writeValue } from '../storage/kept';

export type MarkPorts = { storage: OwnerStorage; coupleId: string; send(frame: AppFrame): void };

const NO_MARKS: OwnMarks = { received: 0, announced: 0, tapsAnnounced: 0, read: 0 };

function isAnyHigher(marks: Marks, than: Marks): boolean {
  return marks.received > than.received || marks.announced > than.announced || marks.read > than.read;
}

export async function readMarks(tables: Tables): Promise<OwnMarks> {
  return (await readValue(tables, MARKS)) ?? NO_MARKS;
}

/** Marks only ever rise. */
export async function raiseMarks(tables: Tables, to: Partial<OwnMarks>): Promise<OwnMarks> {
  const marks = await readMarks(tables);
  const risen = Object.entries(to).filter(([name, seq]) => seq > marks[name as keyof OwnMarks]);
  const raised = { ...marks, ...Object.fromEntries(risen) };
  if (risen.length > 0) await writeValue(tables, MARKS, raised);
  return raised;
}

/** Keeps the device's marks and the server's at the higher of the two, so that all a person's devices agree. */
export class MarkExchange {
  /** Undefined while the server has not said, on this connection. */
  private onServer: Marks | undefined;
  private own = NO_MARKS;

  constructor(private readonly ports: MarkPorts) {}

  loseServer(): void {
    this.onServer = undefined;
  }

  /** Tells whether there may be anything new in them. */
  async hear(marks: Marks): Promise<boolean> {
    const isEcho = this.onServer !== undefined && !isAnyHigher(marks, this.own);
    if (isEcho) return false;
    this.onServer = marks;
    // What was read on another device needs no announcing here.
    const announced = Math.max(marks.announced, marks.read);
    await this.raise({ ...marks, announced, tapsAnnounced: announced });
    return true;
  }

  async raise(to: Partial<OwnMarks>): Promise<void> {
    const marks = await this.ports.storage.transaction((tables) => raiseMarks(tables, to));
    if (marks) this.tell(marks);
  }

  tell(marks: OwnMarks): void {
    const { received, announced, read } = (this.own = marks);
    if (!this.onServer || !isAnyHigher(marks, this.onServer)) return;
    this.onServer = marks;
    this.ports.send({ type: 'marks', coupleId: this.ports.coupleId, received, announced, read });
  }
}
