/**
 * Turns a random UUID into version 7, which begins with the time. Taps that arrive together then share a page of the
 * server's index of client ids, in place of writing one each.
 */
export function orderedByTime(randomUuid: string): string {
  const time = Math.max(0, Date.now()).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUuid.slice(15)}`;
}
