import { weeksOf } from './month-grid';

test.each([
  ['2027-10', 31, 5, 6],
  ['2027-03', 31, 1, 5],
  ['2028-02', 29, 2, 5],
  ['2026-02', 28, 0, 4],
])('%s has %i dates, starts on weekday %i and takes %i weeks', (month, length, weekday, weekCount) => {
  const weeks = weeksOf(month);

  expect(new Set(weeks.flat().filter(Boolean)).size).toBe(length);
  expect(weeks[0]!.indexOf(`${month}-01`)).toBe(weekday);
  expect(weeks.map((week) => week.length)).toEqual(Array(weekCount).fill(7));
});
