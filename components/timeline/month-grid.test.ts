import { weeksOf } from './month-grid';

test.each([
  ['2027-10', 0, 31, 5, 6],
  ['2027-03', 0, 31, 1, 5],
  ['2028-02', 0, 29, 2, 5],
  ['2026-02', 0, 28, 0, 4],
  ['2026-02', 1, 28, 6, 5],
  ['2027-10', 6, 31, 6, 6],
])('%s from weekday %i has %i dates, starts in column %i and takes %i weeks', (month, first, length, column, count) => {
  const weeks = weeksOf(month, first);

  expect(new Set(weeks.flat().filter(Boolean)).size).toBe(length);
  expect(weeks[0]!.indexOf(`${month}-01`)).toBe(column);
  expect(weeks.map((week) => week.length)).toEqual(Array(count).fill(7));
});
