import { t } from 'i18next';

import { formatDay } from './use-days';
import { relativeDates } from './use-relative-dates';

const { when, stamp, age, deadline } = relativeDates(Date.parse('2027-01-20T16:00-07:00'), 'America/Vancouver');

test.each([
  ['today at 3:00 PM', when, '2027-01-20T15:00'],
  ['tomorrow at 12:30 AM', when, '2027-01-21T00:30'],
  ['Jan 5 at 3:00 PM', when, '2027-01-05T15:00'],
  ['Dec 31, 2026 at 3:00 PM', when, '2026-12-31T15:00'],
  ['1:09 PM', stamp, '2027-01-20T13:09'],
  ['yesterday at 1:09 PM', stamp, '2027-01-19T13:09'],
  ['just now', age, '2027-01-20T16:01'],
  ['20 min ago', age, '2027-01-20T15:40'],
  ['15 h ago', age, '2027-01-20T01:00'],
  ['yesterday at 2:40 PM', age, '2027-01-19T14:40'],
  ['2 days ago', age, '2027-01-18T23:00'],
  ['5:00 PM today', deadline, '2027-01-20T17:00'],
  ['midnight today', deadline, '2027-01-21T00:00'],
  ['3:00 PM tomorrow', deadline, '2027-01-21T15:00'],
])('at 4 PM in Vancouver, by its current rules, a time reads "%s"', (words, describe, instant) => {
  expect(describe(`${instant}-07:00`).replace(/\s/g, ' ')).toBe(words);
});

test('a day of another year names it', () => {
  expect(formatDay('2027-01-05', 'weekdayDate', '2027-03-01')).toBe('Tuesday, January 5');
  expect(formatDay('2026-01-05', 'weekdayDate', '2027-03-01')).toBe('Monday, January 5, 2026');
});

test('a right-to-left name is isolated from the sentence around it, and no other name is touched', () => {
  expect(t('streak.today.acted', { name: 'نور' })).toBe('\u200e\u2068نور\u2069: tapped today');
  expect(t('streak.today.acted', { name: 'Zoë 李 🦊' })).toBe('Zoë 李 🦊: tapped today');
});
