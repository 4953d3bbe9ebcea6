import type { Http } from '@/services/api/http';
import { toProblem } from '@/services/api/problem';

/** A record that is already gone counts as removed: that is what a retry finds after a lost reply. */
export async function removeRecord(http: Http, url: string): Promise<void> {
  try {
    await http.request({ url, method: 'DELETE' });
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind !== 'refused' || problem.code !== 'not_found') throw problem;
  }
}
