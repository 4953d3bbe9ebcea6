const BACKOFF = { firstMs: 500, longestMs: 15_000 };
const ROUND_TRIPS_ALLOWED = 4;
const LONGEST_ROUND_TRIP_MS = 15_000;

/** Tries again after a wait that grows with each failure, or after the wait that the server names. */
export class Backoff {
  failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  failed(retryAfterMs?: number): void {
    const ceiling = Math.min(BACKOFF.firstMs * 2 ** this.failures, BACKOFF.longestMs);
    this.failures += 1;
    this.cancel();
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.retry();
      },
      retryAfterMs ?? ceiling * (0.5 + Math.random() / 2),
    );
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  reset(): void {
    this.cancel();
    this.failures = 0;
  }
}

/** How long an answer may take on this link. A fixed wait would never see one on a link that is slower than it. */
export class Patience {
  private roundTripMs = 0;

  allow(usualMs: number): number {
    return Math.max(usualMs, ROUND_TRIPS_ALLOWED * this.roundTripMs);
  }

  measured(roundTripMs: number): void {
    this.roundTripMs = Math.min(Math.round(roundTripMs), LONGEST_ROUND_TRIP_MS);
  }

  /** The next wait is twice as long. */
  ranOut(waitedMs: number): void {
    this.measured((2 * waitedMs) / ROUND_TRIPS_ALLOWED);
  }
}
