import { log } from './log';

/** One row that can't be read must not hide the rest. The log names it, and holds nothing of its content. */
export function unlessDamaged<Value>(id: string, read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    log.warn({ id }, 'Left out a damaged row');
    return undefined;
  }
}
