import { isAlive, type Streak } from '@/contract/streak';

export type Outlook =
  | 'counted'
  | 'queued'
  | 'unknown'
  | 'yourTurn'
  | 'theirTurn'
  | 'open'
  | 'atRisk'
  | 'start'
  | 'yoursToStart'
  | 'theirsToStart';

/** `queued`: a tap or message waits on this device. `late`: it is past the time for a reminder. */
export function outlookOf(streak: Streak, { queued, late }: { queued: boolean; late: boolean }): Outlook {
  const { youToday, partnerToday } = streak;
  const alive = isAlive(streak);
  if (youToday && partnerToday) return 'counted';
  if (youToday) return alive ? 'theirTurn' : 'theirsToStart';
  if (queued) return 'queued';
  if (streak.assumed) return 'unknown';
  if (partnerToday) return alive ? 'yourTurn' : 'yoursToStart';
  if (!alive) return 'start';
  return late ? 'atRisk' : 'open';
}
