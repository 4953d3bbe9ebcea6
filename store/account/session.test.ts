import { sessionSlice, streakChanged } from './session';

const day = { best: 3, lapsed: false, dayEndsAt: '2027-01-02T00:00:00.000Z' };
const bothTapped = { ...day, current: 3, youToday: true, partnerToday: true };

function after(streak) {
  const state = { account: { me: { couple: { streak: bothTapped } } } };
  return sessionSlice.reducer(state, streakChanged(streak)).account.me.couple.streak;
}

test('a streak from earlier in the day does not replace a later one', () => {
  expect(after({ ...day, current: 2, youToday: true, partnerToday: false })).toEqual(bothTapped);
});

test("the next day's streak does", () => {
  const nextDay = { ...bothTapped, partnerToday: false, dayEndsAt: '2027-01-03T00:00:00.000Z' };
  expect(after(nextDay)).toEqual(nextDay);
});
