import type { Services } from '../services';
import type { CoupleMilestone } from '../space/ledger';
import { toIso } from '../values';

export function announceMilestones({ notices }: Services, milestones: CoupleMilestone[]): void {
  for (const { memberIds, coupleId, kind, value, reachedAt } of milestones)
    notices.tell(memberIds, coupleId, { type: 'milestone', milestone: { kind, value, reachedAt: toIso(reachedAt) } });
}
