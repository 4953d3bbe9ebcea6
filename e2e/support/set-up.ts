import { DAY_MS } from '@/contract/days';
import type { Person } from '@/test/support/person';
import type { TestServer } from '@/test/support/server';

export async function newPairingCode(person: Person): Promise<string> {
  return (await person.ok('POST', '/pairing/code')).code;
}

/** Both tap on `days` days in a row. The server's clock is left on the last of them. */
export async function buildStreak(server: TestServer, { ana, ben }: { ana: Person; ben: Person }, days: number) {
  for (let day = 0; day < days; day += 1) {
    if (day > 0) await server.advanceClock(DAY_MS);
    await ana.tap();
    await ben.tap();
  }
}
