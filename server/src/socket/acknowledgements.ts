import { setTimeout as sleep } from 'node:timers/promises';

import type { AppFrameOf } from '@couples/contract/frames';
import { MAX_RECEIPT_IDS } from '@couples/contract/limits';

import { MARK_NAMES } from '../lib/space/marks';
import type { Receipt } from '../lib/space/store-receipts';
import { RETRY_UNAVAILABLE_MS, type AcknowledgementJob } from '../lib/taps/group';
import type { SocketContext } from './context';
import type { Feed } from './feed';
import type { GuardedSocket } from './guarded-socket';
import { TAPS_PER_STEP } from './backlog-pacer';

/** No more than live taps bring at once. */
const FEW_RECEIPTS = 3;

/** One socket's receipts and marks. Nothing answers them, so they are retried for as long as it is open. */
export class Acknowledgements {
  private readonly receipts: Receipt[] = [];
  private marks: AppFrameOf<'marks'> | undefined;
  private storing: Promise<void> | undefined;

  constructor(
    private readonly context: SocketContext,
    private readonly socket: GuardedSocket,
    private readonly feed: Feed,
  ) {}

  addReceipts({ ids, seen }: AppFrameOf<'tap.received'>): Promise<void> {
    for (const id of ids) this.receipts.push({ id, seen });
    this.storing ??= this.storeAll();
    return this.receipts.length > MAX_RECEIPT_IDS ? this.socket.pauseUntil(this.storing) : this.storing;
  }

  addMarks(marks: AppFrameOf<'marks'>): Promise<void> {
    if (this.marks?.coupleId === marks.coupleId)
      for (const name of MARK_NAMES) marks[name] = Math.max(marks[name] ?? 0, this.marks[name] ?? 0);
    this.marks = marks;
    return (this.storing ??= this.storeAll());
  }

  private async storeAll(): Promise<void> {
    const { caller, origin } = this.feed;
    // A receipt and its marks come in one read, and so share a commit.
    await Promise.resolve();
    while (this.receipts.length > 0 || this.marks) {
      if (this.receipts.length > FEW_RECEIPTS) await this.context.backlogPacer.wait();
      const { marks } = this;
      const receipts = this.receipts.splice(0, TAPS_PER_STEP);
      this.marks = undefined;
      await this.store({ type: 'acknowledgements', userId: caller.userId, origin, receipts, marks });
    }
    this.storing = undefined;
  }

  private async store(job: AcknowledgementJob): Promise<void> {
    while (!(await this.context.taps.submit(job)) && this.socket.isOpen)
      await sleep(RETRY_UNAVAILABLE_MS, undefined, { ref: false });
  }
}
