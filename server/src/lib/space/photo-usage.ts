import type { Space } from './access';

/** The bytes of photos in all the viewer's spaces, past ones too, so that pairing again gives no fresh room. */
export async function photoBytesOf({ sql, viewer }: Space): Promise<number> {
  const [used] = await sql.rows<{ bytes: number | null }>(
    'SELECT SUM(bytes) AS bytes FROM Membership JOIN Photo ON Photo.coupleId = Membership.coupleId WHERE userId = ?',
    [viewer.id],
  );
  return used?.bytes ?? 0;
}
