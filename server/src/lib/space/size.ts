import type { Space } from './access';

/** About how many entries a space has, also a past one, from its change numbers: counting would read them all. */
export async function estimateEntries({ sql, coupleId }: Space): Promise<number> {
  const tables = ['Tap', 'Post', 'Memory'];
  const latest = await sql.rows<{ seq: number | null }>(
    tables.map((table) => `SELECT MAX(seq) AS seq FROM ${table} WHERE coupleId = ?`).join(' UNION ALL '),
    tables.map(() => coupleId),
  );
  return Math.max(...latest.map(({ seq }) => Number(seq)));
}
