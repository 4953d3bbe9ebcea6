import { Platform } from 'react-native';

/** From one touch's start to the next's. Nobody sees something new and aims at it sooner. */
const DOUBLE_TAP_MS = 500;
/** How far apart the two halves of a double tap can land. */
const DRIFT = { finger: 24, mouse: 4 };

type Touch = { x: number; y: number; at: number; by: keyof typeof DRIFT };

let unclaimed: Touch | null = null;
let lastPress: (Touch & { control: unknown }) | null = null;

/** `at` is the system's own stamp, which holds however late a busy phone gets round to the touch. */
function noteTouch(touch: Touch): void {
  unclaimed = touch;
}

type Located<Rest> = { nativeEvent: { pageX: number; pageY: number } & Rest };

/** For the view around the whole app, which hears of every touch, in dialogs too. */
export const TOUCH_WATCHER = Platform.select({
  web: {
    onPointerDown: ({ nativeEvent: event, timeStamp }: Located<{ pointerType: string }> & { timeStamp: number }) =>
      noteTouch({
        x: event.pageX,
        y: event.pageY,
        at: timeStamp,
        by: event.pointerType === 'mouse' ? 'mouse' : 'finger',
      }),
    onKeyDownCapture: forgetLastPress,
  } as object,
  default: {
    onTouchStart: ({ nativeEvent: event }: Located<{ timestamp: number }>) =>
      noteTouch({ x: event.pageX, y: event.pageY, at: event.timestamp, by: 'finger' }),
  },
});

/**
 * False for the second half of a double tap that began on another control: a dialog, a new screen or a shifted row
 * has come under the finger. Presses of one control all count, as do those of a keyboard or a screen reader.
 */
export function isPressMeantFor(control: unknown): boolean {
  const touch = unclaimed;
  unclaimed = null;
  if (touch && lastPress && lastPress.control !== control) {
    const drift = Math.hypot(touch.x - lastPress.x, touch.y - lastPress.y);
    if (touch.at - lastPress.at < DOUBLE_TAP_MS && drift <= DRIFT[touch.by]) return false;
  }
  lastPress = touch && { ...touch, control };
  return true;
}

/** Two presses with typing between them are no double tap. */
export function forgetLastPress(): void {
  lastPress = null;
}
