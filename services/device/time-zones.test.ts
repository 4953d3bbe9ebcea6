import { profileSchema } from '@/contract/requests';

import { listZones, searchZones } from './time-zones';

const zones = listZones();

test.each([
  [' são  PAULO ', 'America/Sao_Paulo', 'Brazil'],
  ['America/New_York', 'America/New_York', 'United States of America'],
  ['oslo', 'Europe/Oslo', 'Norway'],
  ['berl', 'Europe/Berlin', 'Germany'],
  ['Zürich', 'Europe/Zurich', 'Switzerland'],
  ['japan', 'Asia/Tokyo', 'Japan'],
  ['mexico', 'America/Mexico_City', 'Mexico'],
  ['utc', 'UTC', undefined],
])('searching for "%s" finds %s first', (query, id, country) => {
  const [first] = searchZones(zones, query);
  expect([first?.id, first?.countries[0]]).toEqual([id, country]);
});

test('an empty search lists every zone, and a profile accepts each', () => {
  expect(searchZones(zones, '').length).toBeGreaterThan(400);
  expect(zones.filter(({ id }) => !profileSchema.shape.timeZone.safeParse(id).success)).toEqual([]);
});
