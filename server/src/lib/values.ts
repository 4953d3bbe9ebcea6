import { randomBytes } from 'node:crypto';

export { v7 as orderedId } from 'uuid';

/** Short, because every tap repeats two of these in several indexes; lower case, because MySQL ignores case. */
export function randomId(): string {
  return randomBytes(10).toString('hex');
}

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

export function toIsoOrNull(instant: number | null): string | null {
  return instant === null ? null : toIso(instant);
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export function ignore(): void {}
