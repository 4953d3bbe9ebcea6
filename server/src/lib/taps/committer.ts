import { Batcher } from '../batcher';
import type { Resources } from '../resources';
import { Thread } from '../thread';
import type { Group, Job, JobResult, TapAnswer } from './group';

const MAX_GROUP = 512;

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
    this.groups = new Batcher(
      (jobs) => resources.db.turns.take('taps', () => thread.ask({ jobs, now: Date.now() })),
      MAX_GROUP,
    );
  }

  static async start(resources: Resources, threadFile: string): Promise<TapCommitter> {
    return new TapCommitter(resources, await Thread.start(threadFile, resources.settings));
  }

  /** Says whether the job was committed. It is answered before any later change is told of, so numbers stay in order. */
  async submit(job: Job, answer?: (answer: TapAnswer, index: number) => void): Promise<boolean> {
    const { stored, answers, broadcasts } = await this.groups.add(job);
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
