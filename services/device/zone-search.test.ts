import { profileSchema } from '@/contract/requests';

import { searchZones } from './zone-search';

test.each([
  [' são  PAULO ', 'America/Sao_Paulo', 'Brazil'],
  ['America/New_York', 'America/New_York', 'United States'],
  ['oslo', 'Europe/Oslo', 'Norway'],
  ['berl', 'Europe/Berlin', 'Germany'],
  ['Zürich', 'Europe/Zurich', 'Switzerland'],
  ['japan', 'Asia/Tokyo', 'Japan'],
  ['mexico', 'America/Mexico_City', 'Mexico'],
  ['Delhi', 'Asia/Kolkata', 'India'],
  ['New Delhi', 'Asia/Kolkata', 'India'],
  ['India', 'Asia/Kolkata', 'India'],
  ['Calcutta', 'Asia/Kolkata', 'India'],
  ['Kiev', 'Europe/Kyiv', 'Ukraine'],
  ['USA', 'America/New_York', 'United States'],
  ['U.S.', 'America/New_York', 'United States'],
  ['San Francisco', 'America/Los_Angeles', 'United States'],
  ['UK', 'Europe/London', 'United Kingdom'],
  ['London, England', 'Europe/London', 'United Kingdom'],
  ['Spain', 'Europe/Madrid', 'Spain'],
  ['China', 'Asia/Shanghai', 'China'],
  ['Brazil', 'America/Sao_Paulo', 'Brazil'],
  ['Russia', 'Europe/Moscow', 'Russia'],
  ['Melbourne', 'Australia/Sydney', 'Australia'],
  ['utc', 'UTC', undefined],
])('searching for "%s" finds %s first', (query, id, country) => {
  const [first] = searchZones(query);
  expect([first?.id, first?.country]).toEqual([id, country]);
});

test('an empty search lists every zone, and a profile accepts each', () => {
  const zones = searchZones('');
  expect(zones.length).toBeGreaterThan(300);
  expect(zones.filter(({ id }) => !profileSchema.shape.timeZone.safeParse(id).success)).toEqual([]);
});
