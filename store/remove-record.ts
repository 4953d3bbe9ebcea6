import { toProblem } from '@/services/api/problem';

/** A record that is already gone counts as removed: that is what a retry finds after a lost reply. */
export async function removeRecord(removal: Promise<void>): Promise<void> {
  try {
    await removal;
  } catch (error) {
    const problem = toProblem(error);
    if (problem.kind !== 'refused' || problem.code !== 'not_found') throw problem;
  }
}
