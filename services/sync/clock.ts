export type TimeSource = {
  /** The phone's clock, which its owner or the network can set at any time. */
  wall(): number;
  /** Never set back, but starts anew with the app and may stand still while the phone sleeps. */
  steady(): number;
};

/** A moment by every clock at hand, so that its age can be worked out whichever of them changes. */
export type Stamp = { wall: number; steady: number; offset: number; run: number };

const SYSTEM_TIME: TimeSource = { wall: () => Date.now(), steady: () => performance.now() };

/** Two readings of the server's clock differ by this much on a slow link. */
const NOISE_MS = 5000;

/** The server's time, as far as this device can tell. */
export class Clock {
  /** The server's clock minus the phone's, at the last contact. */
  offset = 0;
  private steadyOffset: number | null = null;
  private readonly run = Math.random();

  constructor(private readonly time: TimeSource = SYSTEM_TIME) {}

  sync(serverTime: string): void {
    this.offset = Date.parse(serverTime) - this.time.wall();
    this.steadyOffset = Date.parse(serverTime) - this.time.steady();
  }

  /** Never ahead of the server, since its reading was already old on arrival. */
  serverNow(): number {
    return this.steadyOffset === null ? this.time.wall() + this.offset : this.time.steady() + this.steadyOffset;
  }

  stamp(): Stamp {
    return { wall: this.time.wall(), steady: this.time.steady(), offset: this.offset, run: this.run };
  }

  /**
   * If the phone's clock was set before the stamp, its own count is right; if after, the server's is. The wrong one
   * is either less than the time known to have passed, or the longer of the two.
   */
  ageOf(stamp: Stamp): number {
    const atLeast = stamp.run === this.run ? this.time.steady() - stamp.steady : 0;
    const byPhone = this.time.wall() - stamp.wall;
    const byServer = this.serverNow() - (stamp.wall + stamp.offset);
    const counts = Math.abs(byPhone - byServer) < NOISE_MS ? [byPhone] : [byPhone, byServer];
    const possible = counts.filter((age) => age > atLeast - NOISE_MS);
    return Math.max(atLeast, possible.length > 0 ? Math.min(...possible) : 0);
  }
}
