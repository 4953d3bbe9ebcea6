import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Resources } from '../resources';
import type { Job } from '../space/tap-transaction';
import type { Group, GroupReport, JobResult } from './group';

type Waiting = { job: Job; resolve: (result: JobResult) => void };
type Committed = GroupReport & { group: Waiting[] };

const MAX_GROUP = 512;
/** Keeps a group's statements below the number of values that SQLite binds. */
export const MAX_IDS_PER_JOB = 50;

/**
 * Commits together whatever taps and receipts arrived during the previous commit. That happens on a thread of its own,
 * so sockets are read and written while the disk is busy. If the thread dies, so does the process.
 */
export class TapCommitter {
  private readonly waiting: Waiting[] = [];
  private draining: Promise<void> | undefined;
  private answer: (report: GroupReport) => void = () => {};

  private constructor(
    private readonly resources: Resources,
    private readonly thread: Worker,
  ) {
    thread.on('message', (report: GroupReport) => this.answer(report));
  }

  static async start(resources: Resources, threadFile: string): Promise<TapCommitter> {
    // The thread needs none of what the process was started with: each group brings its time.
    const thread = new Worker(threadFile, { workerData: resources.settings, execArgv: [], env: {} });
    await once(thread, 'message');
    return new TapCommitter(resources, thread);
  }

  submit(job: Job): Promise<JobResult> {
    return new Promise((resolve) => {
      this.waiting.push({ job, resolve });
      this.draining ??= this.drain();
    });
  }

  async idle(): Promise<void> {
    await this.draining;
  }

  async close(): Promise<void> {
    await this.idle();
    this.thread.postMessage(null);
    await once(this.thread, 'exit');
  }

  private async drain(): Promise<void> {
    while (this.waiting.length > 0) await this.resources.db.takeTurn(() => this.commitUntilOthersWait());
    this.draining = undefined;
  }

  private async commitUntilOthersWait(): Promise<void> {
    const { db, broadcasts } = this.resources;
    let underWay: Promise<Committed> | undefined = this.commitNextGroup();
    while (underWay) {
      const done: Committed = await underWay;
      // The thread starts on the next group before this one is passed on, so that the two overlap.
      underWay = this.waiting.length > 0 && !db.othersAwaitATurn ? this.commitNextGroup() : undefined;
      broadcasts.publish(done.broadcasts);
      done.group.forEach(({ resolve }, index) => resolve(done.results[index] as JobResult));
    }
  }

  private commitNextGroup(): Promise<Committed> {
    const group = this.waiting.splice(0, MAX_GROUP);
    return new Promise((resolve) => {
      this.answer = (report) => resolve({ ...report, group });
      this.thread.postMessage({ jobs: group.map(({ job }) => job), now: Date.now() } satisfies Group);
    });
  }
}
