import { once } from 'node:events';
import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { ZipArchive } from 'archiver';

/** A zip that takes its next file only as fast as its reader takes the last. */
export class ZipWriter {
  private readonly archive = new ZipArchive();
  private readonly ended = new AbortController();

  get bytesWritten(): number {
    return this.archive.pointer();
  }

  /** Any failure destroys `output` before the zip's directory is written, so a part can't pass for the whole. */
  async writeTo(output: Writable, addFiles: () => Promise<void>): Promise<void> {
    addFiles()
      .then(() => this.archive.finalize())
      .catch((error: Error) => this.fail(error));
    const { signal } = this.ended;
    // Iterating joins the two- and four-byte pieces in which headers are written.
    const pieces = this.archive[Symbol.asyncIterator]();
    const sent = pipeline(pieces, output, { signal }).catch((error: Error) => this.fail(error));
    // A pipeline can wait for ever on an output that was closed before it began.
    await Promise.race([sent, once(signal, 'abort')]);
    signal.throwIfAborted();
  }

  fail(reason: Error): void {
    this.ended.abort(reason);
    this.archive.destroy();
  }

  async addText(name: string, pieces: AsyncIterable<string>): Promise<void> {
    const { signal } = this.ended;
    signal.throwIfAborted();
    const text = Readable.from(pieces, { objectMode: false, signal }).on('error', (error) => this.fail(error));
    await once(this.archive.append(text, { name }), 'entry', { signal });
  }

  /** Whole and uncompressed, which every unzipper reads. archiver applies no back-pressure to a buffer. */
  async addPhoto(name: string, jpeg: Buffer): Promise<void> {
    const { signal } = this.ended;
    signal.throwIfAborted();
    const added = once(this.archive, 'entry', { signal });
    this.archive.append(jpeg, { name, store: true });
    await added;
    while (this.archive.writableNeedDrain) await once(this.archive, 'drain', { signal });
  }
}
