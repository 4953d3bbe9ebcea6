import { axisTop, monthsAround } from './chart-scale';

test.each([
  [0, 2],
  [1, 2],
  [7, 8],
  [10, 10],
  [11, 12],
  [437, 500],
  [1000, 1000],
  [12_001, 14_000],
])('an axis for %i ends at %i', (highest, top) => {
  expect(axisTop(highest)).toBe(top);
});

test('the chart shows the latest six months until an earlier one is chosen', () => {
  const latest = ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01', '2027-02'];

  expect(monthsAround('2027-02', '2027-02')).toEqual(latest);
  expect(monthsAround('2026-09', '2027-02')).toEqual(latest);
  expect(monthsAround('2026-08', '2027-02')).toEqual(
    ['03', '04', '05', '06', '07', '08'].map((month) => `2026-${month}`),
  );
});
