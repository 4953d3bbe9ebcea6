import { open, type FileHandle } from 'node:fs/promises';

import type { Settings } from '../hosting/settings';
import { log } from '../log';
import { Thread } from '../thread';
import { sqliteFile } from './sqlite';
import type { Turns } from './turns';

export type CheckpointMode = 'NOOP' | 'PASSIVE' | 'TRUNCATE';
/** SQLite's answer: the pages in the journal, and how many of them are in the database too. */
export type Checkpoint = { busy: number; log: number; checkpointed: number };

const LOOK_EVERY_MS = 50;
/** Commits are slow while copied pages are flushed, so each flush must be over before taps pile up. */
const PAGES_TO_COPY = 4000;
/** Only a server that never pauses gets this far: otherwise some pass copies it all, and the journal starts again. */
const PAGES_TO_RESTART = 200_000;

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

  private async copy(): Promise<void> {
    await this.thread.ask('PASSIVE');
    // SQLite syncs only in the pass that completes, which would then wait for all the others' pages.
    await this.file.datasync();
  }

  private async keep(): Promise<void> {
    const { thread } = this;
    const { log: pages = 0, checkpointed = 0 } = (await thread.ask('NOOP')) ?? {};
    if (pages - checkpointed < PAGES_TO_COPY && !this.holdsDeletedRows) return;
    await this.copy();
    if (pages < PAGES_TO_RESTART && !this.holdsDeletedRows) return;

    // What was written during that pass, so that little is left for the last.
    await this.copy();
    await this.turns.take('taps', async () => {
      const erasing = this.holdsDeletedRows;
      const done = await thread.ask(erasing ? 'TRUNCATE' : 'PASSIVE');
      // A long read keeps the journal busy, and then a later round erases it.
      if (erasing && done?.busy === 0) this.holdsDeletedRows = false;
    });
  }
}
