import type { Day } from '@/contract/days';
import type { Viewer } from '@/services/sync/entry';

/** Who is looking at a timeline, and when. One object for all rows, so that none of them subscribes to the store. */
export type Viewpoint = Viewer & { partnerName: string; today: Day; readOnly: boolean };
