import { Batcher } from '../batcher';
import type { Resources } from '../resources';
import { Thread } from '../thread';
import type { Group, Job, JobResult, TapAnswer } from './group';

/** A full group is some 10 ms of work. The next waits on the thread, which then never waits for this one. */
const GROUPS = { maxSize: 128, maxRunning: 2 };

/**
 * Commits together whatever taps, receipts and marks arrived during the previous commit. That happens on a thread of
 * its own, so sockets are read and written while the disk is busy.
 */
export class TapCommitter {
  private readonly groups: Batcher<Job, JobResult>;

  private constructor(
    private readonly resources: Resources,
    private readonly thread: Thread<Group, JobResult[]>,
  ) {
    this.groups = new Batcher((jobs) => resources.db.turns.share(() => thread.ask({ jobs, now: Date.now() })), GROUPS);
  }

  static async start(resources: Resources, threadFile: string): Promise<TapCommitter> {
    return new TapCommitter(resources, await Thread.start(threadFile, resources.settings));
  }

  /** Says whether the job was committed. It is answered before any later change is told of, so numbers stay in order. */
  async submit(job: Job, answer?: (answer: TapAnswer, index: number) => void): Promise<boolean> {
    const { stored, answers, broadcasts } = await this.groups.add(job, job.type === 'taps' ? 'ahead' : 'behind');
    if (answer) answers.forEach(answer);
    this.resources.broadcasts.publish(broadcasts);
    return stored;
  }

  idle(): Promise<void> {
    return this.groups.idle();
  }

  async close(): Promise<void> {
    await this.idle();
    await this.thread.close();
  }
}
