import { TOUCH_WATCHER, forgetLastPress, isPressMeantFor } from './double-tap';

function press(control: string, timestamp: number, pageY = 400) {
  (TOUCH_WATCHER as any).onTouchStart({ nativeEvent: { pageX: 180, pageY, timestamp } });
  return isPressMeantFor(control);
}

beforeEach(() => {
  forgetLastPress();
  press('row', 0);
});

test('what has come under the finger takes neither the second nor the third tap, but the next press', () => {
  expect([press('dialog', 150, 410), press('dialog', 300), press('dialog', 520)]).toEqual([false, false, true]);
});

test('quick presses of one control all count', () => {
  expect([press('row', 80), press('row', 160)]).toEqual([true, true]);
});

test('a quick press counts if it is aimed elsewhere, follows typing, or comes from no finger', () => {
  expect(press('next row', 100, 444)).toBe(true);
  forgetLastPress();
  expect(press('send', 200, 444)).toBe(true);
  expect(isPressMeantFor('by screen reader')).toBe(true);
});
