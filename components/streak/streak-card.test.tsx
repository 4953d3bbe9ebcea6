import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { streakSchema, turnOver } from '@/contract/streak';
import { ownerChanged, sessionSlice } from '@/store/account/session';
import { connectionSlice } from '@/store/space/connection';
import { spaceSlice } from '@/store/space/space';

import { DayEnds } from './day-ends';
import { StreakCard } from './streak-card';

jest.mock('@/services/device/time-zones', () => ({
  ...jest.requireActual('@/services/device/time-zones'),
  deviceTimeZone: () => 'America/Los_Angeles',
}));
afterEach(() => jest.useRealTimers());

/** A Berlin couple's Wednesday, on a device in Los Angeles whose profile still says Seoul. */
async function show(localTime, state, element = <StreakCard short={false} />) {
  const now = Date.parse(`2027-01-${localTime}-08:00`);
  jest.useFakeTimers({ now });
  const open = { current: 15, best: 15, lapsed: false, youToday: false, partnerToday: false, week: 'bbbypb-' };
  const streak = streakSchema.parse({ ...open, dayEndsAt: '2027-01-13T23:00:00.000Z', ...state });
  const timeZone = 'Europe/Berlin';
  const couple = {
    timeZone,
    pairedAt: '2026-12-01',
    partner: { displayName: 'Ana', timeZone },
    streak: turnOver(streak, now, timeZone),
  };
  const store = configureStore({
    reducer: { session: sessionSlice.reducer, connection: connectionSlice.reducer, space: spaceSlice.reducer },
  });
  store.dispatch(ownerChanged({ account: { me: { user: { timeZone: 'Asia/Seoul' }, couple }, clockOffset: 0 } }));
  render(<Provider store={store}>{element}</Provider>);
  // Icons load their font.
  await act(async () => undefined);
}

test.each([
  ['Today counts. The next day starts at 3:00 PM today.', '13T09:00', { youToday: true, partnerToday: true }],
  ['Your turn. Tap by 3:00 PM tomorrow to make it 16.', '12T18:00', { partnerToday: true }],
  ['1 h 30 min left. Your turn. Tap by 3:00 PM today to make it 16.', '13T13:30', { partnerToday: true }],
  ["It's safe. Their tap by 3:00 PM today makes it 16.", '13T14:50', { youToday: true }],
  ['A tap from either of you by 3:00 PM today keeps it.', '13T09:00', {}],
  ['10 min left. A tap from either of you keeps it.', '13T14:50', {}],
  ['Mended by a late tap. A tap from either of you by 3:00 PM today keeps it.', '13T09:00', { mended: true }],
  [
    'A day was missed: Tuesday in Berlin. Both tap by 3:00 PM today to start a streak.',
    '13T09:00',
    { lapsed: true, silentDay: '2027-01-12' },
  ],
  ['Not up to date yet. The day ends at 3:00 PM today.', '15T09:00', { youToday: true }],
])('the card says "%s"', async (words, localTime, state) => {
  await show(localTime, state);
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('the week is told in words too, and a day that the device has not heard about is unknown', async () => {
  await show('14T09:00', {});
  const days =
    'Sunday: only you. Monday: only Ana. Tuesday: both of you. Wednesday: not known yet. Thursday: not known yet';
  expect(screen.getByLabelText(days, { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('Ana: not known yet')).toBeOnTheScreen();
});

test('a new couple is told when the day ends for each of them', async () => {
  await show('13T09:00', {}, <DayEnds />);
  expect(screen.getByText('Your day together ends at 3:00 PM for you and 12:00 AM for Ana.')).toBeOnTheScreen();
});
