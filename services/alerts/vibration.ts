import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { reportError } from '../crash-reports';

function impact(buzzMs: number): void {
  const firm = buzzMs < 100 ? ImpactFeedbackStyle.Medium : ImpactFeedbackStyle.Heavy;
  impactAsync(buzzMs < 50 ? ImpactFeedbackStyle.Light : firm).catch(reportError);
}

let scheduled: ReturnType<typeof setTimeout>[] = [];

/** iOS can't buzz for a given time, so each buzz becomes an impact, and a longer one a heavier. */
export function vibrate(pattern: readonly number[]): void {
  scheduled.forEach((timer) => clearTimeout(timer));
  scheduled = [];
  let elapsed = 0;
  pattern.forEach((duration, index) => {
    if (index % 2 === 1) scheduled.push(setTimeout(() => impact(duration), elapsed));
    elapsed += duration;
  });
}
