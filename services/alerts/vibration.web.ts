/** A browser's pattern starts with a buzz, not a wait. Safari and Firefox have no vibration. */
export function vibrate(pattern: readonly number[]): void {
  if ('vibrate' in navigator) navigator.vibrate(pattern.slice(1));
}
