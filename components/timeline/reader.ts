import type { Day } from '@/contract/days';

/** Who is looking at a timeline. One object for all rows, so that none of them subscribes to anything. */
export type Reader = {
  userId: string | undefined;
  partnerName: string;
  timeZone: string;
  today: Day;
  readOnly: boolean;
};
