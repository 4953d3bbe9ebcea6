import type { Day, Month } from '@couples/contract/days';

import { placeholders } from '../database/sql';
import type { Space } from './access';
import type { DayCounts } from './activity';

const QUARTER_HOUR_MS = 900_000;

export function findDayCounts({ sql, coupleId, memberIds }: Space, first: Day, after: Day): Promise<DayCounts[]> {
  return sql.rows(
    `SELECT * FROM DayActivity WHERE coupleId = ? AND userId IN ${placeholders(memberIds)} AND day >= ? AND day < ? ORDER BY day`,
    [coupleId, ...memberIds, first, after],
  );
}

export function countTapsByMonth({ sql, coupleId }: Space): Promise<{ month: Month; userId: string; taps: number }[]> {
  return sql.rows(
    `SELECT SUBSTR(day, 1, 7) AS month, userId, SUM(taps) AS taps FROM DayActivity WHERE coupleId = ?
     GROUP BY month, userId`,
    [coupleId],
  );
}

/** Every zone's hours begin on a quarter hour, so these can be told in any viewer's time. */
export async function countTapsByQuarterHour(
  { sql, coupleId, memberIds }: Space,
  since: number,
  until: number,
): Promise<{ at: number; taps: number }[]> {
  const rows = await sql.rows<{ slot: number; taps: number }>(
    `SELECT ${sql.dialect.floor(`sentAt / ${QUARTER_HOUR_MS}`)} AS slot, COUNT(*) AS taps FROM Tap
     WHERE coupleId = ? AND senderId IN ${placeholders(memberIds)} AND sentAt >= ? AND sentAt < ? GROUP BY slot ORDER BY slot`,
    [coupleId, ...memberIds, since, until],
  );
  return rows.map(({ slot, taps }) => ({ at: slot * QUARTER_HOUR_MS, taps }));
}
