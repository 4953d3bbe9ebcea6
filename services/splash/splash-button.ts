// Runs before the app's libraries do, so it may import none of them.
import { HEART_BOX, HEART_PATH } from '@/constants/mark';
import { HOLD_MS, TAP_KIND_LOOK } from '@/constants/tap-kinds';
import { home } from '@/constants/text/home';
import { HEART } from '@/constants/theme';

const PLACE = 'splashButtonPlace';

const button = document.createElement('button');
let released: Promise<void> = Promise.resolve();

/** Has the next launch's splash show a button where this one stands, until the result is called. */
export function offerOnSplash(original: HTMLElement): () => void {
  const stage = new ResizeObserver(() => {
    const { bottom, width } = original.getBoundingClientRect();
    if (width > 0) localStorage.setItem(PLACE, `bottom: ${innerHeight - bottom}px; width: ${width}px`);
  });
  stage.observe(original.parentElement ?? original);
  return () => {
    stage.disconnect();
    localStorage.removeItem(PLACE);
  };
}

function hearTaps(onTap: () => void): void {
  let pressedAt: number | null = null;
  button.onpointerdown = ({ timeStamp }) => {
    pressedAt = timeStamp;
    released = new Promise((resolve) => (button.onpointerup = button.onpointerleave = () => setTimeout(resolve)));
  };
  button.onclick = ({ timeStamp }) => {
    // A hold asks for the other kinds, and must not send this one.
    if (timeStamp - (pressedAt ?? timeStamp) < HOLD_MS) onTap();
    pressedAt = null;
  };
}

/** Resolves once the button is painted, or at once if none is on offer. */
export async function showSplashButton(onTap: () => void): Promise<void> {
  const place = localStorage.getItem(PLACE);
  if (!place || location.pathname !== '/') return;
  // Home offers it again, unless this launch ends somewhere else.
  localStorage.removeItem(PLACE);

  button.id = 'splash-button';
  button.ariaLabel = home.tap.send;
  button.style.cssText = `${place}; background: linear-gradient(158deg, ${TAP_KIND_LOOK.thinking.gradient.join()})`;
  button.innerHTML = `<svg viewBox="${HEART_BOX}"><path d="${HEART_PATH}" fill="${HEART.glyph}"/></svg>`;
  hearTaps(onTap);
  document.body.prepend(button);
  await new Promise((painted) => requestAnimationFrame(() => setTimeout(painted)));
}

/** Under a finger it stays, unseen, until the press has ended. */
export function removeSplashButton(): void {
  button.ariaHidden = 'true';
  void released.then(() => button.remove());
}
