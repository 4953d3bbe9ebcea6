import { open, type FileHandle } from 'node:fs/promises';

import type { Settings } from '../hosting/settings';
import { log } from '../log';
import { Thread } from '../thread';
import { sqliteFile } from './sqlite';
import type { Turns } from './turns';

export type CheckpointMode = 'NOOP' | 'PASSIVE' | 'TRUNCATE';
/** SQLite's answer: the pages in the journal, and how many of them are in the database too. */
export type Checkpoint = { busy: number; log: number; checkpointed: number };

const LOOK_EVERY_MS = 250;
const PAGES_TO_CHECKPOINT = 30_000;
/** Each takes over what was written during the one before, which is less each time. */
const OPEN_PASSES = 3;

/**
 * Copies SQLite's journal into the database on a thread of its own, while writes go on. The journal starts again only
 * once all of it is copied, so a last, short pass takes a turn.
 */
export class JournalKeeper {
  /** True at first, for what a server that was killed has left. */
  holdsDeletedRows = true;
  private round: Promise<void> | undefined;
  private readonly timer = setInterval(() => {
    this.round ??= this.keep()
      .catch((error: unknown) => log.debug({ error }, "Couldn't checkpoint the journal"))
      .finally(() => (this.round = undefined));
  }, LOOK_EVERY_MS);

  private constructor(
    private readonly thread: Thread<CheckpointMode, Checkpoint | undefined>,
    private readonly file: FileHandle,
    private readonly turns: Turns,
  ) {}

  static async start(threadFile: string, settings: Settings, turns: Turns): Promise<JournalKeeper> {
    return new JournalKeeper(
      await Thread.start(threadFile, settings),
      await open(sqliteFile(settings.dataDir), 'r+'),
      turns,
    );
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.round;
    await this.thread.close();
  }

  /** Only after every connection has closed: closing any handle of a file drops the process's locks on it. */
  closeFile(): Promise<void> {
    return this.file.close();
  }

  private async keep(): Promise<void> {
    const { thread } = this;
    const journal = await thread.ask('NOOP');
    const isLong = journal && journal.log >= PAGES_TO_CHECKPOINT && journal.checkpointed < journal.log;
    if (!isLong && !this.holdsDeletedRows) return;

    for (let pass = 0; pass < OPEN_PASSES; pass += 1) {
      await thread.ask('PASSIVE');
      // SQLite syncs only in the pass that completes, which would then wait for all the others' pages.
      await this.file.datasync();
    }
    await this.turns.take('taps', async () => {
      const erasing = this.holdsDeletedRows;
      const done = await thread.ask(erasing ? 'TRUNCATE' : 'PASSIVE');
      // A long read keeps the journal busy, and then a later round erases it.
      if (erasing && done?.busy === 0) this.holdsDeletedRows = false;
    });
  }
}
