import type { Device } from './device';
import type { Tap } from '../../contract/records';

const repeated = (ids: string[]) => ids.filter((id, index) => ids.indexOf(id) !== index);

/** Holds what one device pressed against what the server stored for it, oldest first, and what its partner played. */
export function audit({ presses, partner, violations }: Device, stored: Tap[]): string[] {
  const storedIds = stored.map(({ clientId }) => clientId);
  const expected = presses
    .filter(({ clientId, saved }) => saved || storedIds.includes(clientId))
    .map(({ clientId }) => clientId);
  const found = [...violations];
  for (const [verb, ids] of Object.entries({ stored: storedIds, played: partner.played })) {
    const faults = [
      ...expected.filter((id) => !ids.includes(id)).map((id) => `Never ${verb}: ${id}`),
      ...repeated(ids).map((id) => `Twice ${verb}: ${id}`),
      ...ids.filter((id) => !expected.includes(id)).map((id) => `Not pressed, yet ${verb}: ${id}`),
    ];
    const misplaced = ids.find((id, index) => id !== expected[index]);
    found.push(...(faults.length === 0 && misplaced ? [`Out of order when ${verb}: ${misplaced}`] : faults));
  }
  return [...found, ...stored.filter((tap) => !tap.deliveredAt).map(({ clientId }) => `Never Delivered: ${clientId}`)];
}
