import { CLOSE_CODE, type ServerFrame } from '@couples/contract/frames';
import { WebSocket } from 'ws';

const FRAME_BURST = 400;
const FRAMES_PER_SECOND = 50;
const MAX_UNREAD_BYTES = 1024 * 1024;

export const BEAT_MS = 5000;
/** A silent socket is pinged after this many beats, and dropped after as many again. */
const BEATS_TO_PING = { foreground: 4, background: 9 };

/** A socket that can't be flooded, can't pile up frames that it never reads, and is dropped when it falls silent. */
export class GuardedSocket {
  /** Each ping wakes a sleeping phone's radio. */
  inBackground = false;
  private allowance = FRAME_BURST;
  private refilledAt = 0;
  private silentBeats = 0;
  private pauses = 0;
  private heard: (() => void) | undefined;

  constructor(private readonly socket: WebSocket) {}

  get isOpen(): boolean {
    return this.socket.readyState === WebSocket.OPEN;
  }

  /** Counts an incoming frame, and says whether to read it. */
  admit(): boolean {
    this.silentBeats = 0;
    const now = Date.now();
    const earned = Math.floor(((now - this.refilledAt) * FRAMES_PER_SECOND) / 1000);
    if (earned !== 0) {
      // Never less than before, be it from a clock set back or from receipts that are still expected.
      this.allowance = Math.max(this.allowance, Math.min(FRAME_BURST, this.allowance + earned));
      this.refilledAt = now;
    }
    this.allowance -= 1;
    if (this.allowance < 0) this.close(CLOSE_CODE.overLimit, 'Too many frames');
    return this.isOpen;
  }

  /** A backlog of any length may be acknowledged one tap at a time, with a receipt and a mark. */
  expectReceipts(count: number): void {
    this.allowance += 2 * count;
  }

  send(frame: ServerFrame, written?: () => void): void {
    if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) this.socket.terminate();
    this.socket.send(JSON.stringify(frame), written);
  }

  /** Calls back when all that was sent so far has reached the other end. */
  onceHeard(heard: () => void): void {
    this.heard = heard;
    this.socket.ping();
  }

  notePong(): void {
    this.admit();
    this.heard?.();
  }

  /** What the other end goes on sending waits with it, and not in our memory. */
  async pauseUntil(done: Promise<unknown>): Promise<void> {
    this.pauses += 1;
    this.socket.pause();
    await done;
    if (--this.pauses === 0) this.socket.resume();
  }

  /** Beats are counted, not timed, so that neither a busy server nor a changed clock drops anyone. */
  beat(): void {
    this.silentBeats += 1;
    const beatsToPing = BEATS_TO_PING[this.inBackground ? 'background' : 'foreground'];
    if (this.silentBeats >= 2 * beatsToPing) this.socket.terminate();
    else if (this.silentBeats === beatsToPing) this.socket.ping();
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }

  terminate(): void {
    this.socket.terminate();
  }
}
