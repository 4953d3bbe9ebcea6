import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The longest name that is allowed, with nowhere to break it. */
export const LONG_NAME = 'Wilhelmina_Maximiliana_Wormwoo';

const SMALL_PHONE = { width: 320, height: 568 };
const LARGE_TEXT = 1.5;

/** What a phone's text size setting does. Icons, lone emoji and the tab bar keep their size there too. */
function scaleText(factor: number) {
  const worded = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')].filter(
    (element) => element.matches('input, textarea') || /[\p{L}\p{N}]/u.test(element.textContent ?? ''),
  );
  const scalable = worded.filter((element) => !element.closest('[role="tablist"]:has([aria-hidden])'));
  const sizes = scalable.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.dataset.unscaled = JSON.stringify([element.style.fontSize, element.style.lineHeight]);
    element.style.fontSize = `${fontSize * factor}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * factor}px`;
  }
}

function unscaleText() {
  for (const element of document.querySelectorAll<HTMLElement>('[data-unscaled]')) {
    [element.style.fontSize, element.style.lineHeight] = JSON.parse(element.dataset.unscaled!);
    delete element.dataset.unscaled;
  }
}

/** Returns the way back to the usual size. */
export async function enlargeText(page: Page) {
  await page.evaluate(scaleText, LARGE_TEXT);
  return () => page.evaluate(unscaleText);
}

/** Visible words and controls that stick out of the screen's sides or their own box, sideways scrollers aside. */
function findOverflow() {
  const scrollsSideways = (element: Element | null): boolean =>
    !!element &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea, button')]
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && !scrollsSideways(element),
    )
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const spills = element.scrollWidth > element.clientWidth + 1 && getComputedStyle(element).overflowX === 'visible';
      return left < -1 || right > window.innerWidth + 1 || spills;
    })
    .map((element) => element.textContent || element.outerHTML.slice(0, 120));
}

async function settle(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    const finite = document.getAnimations().filter((each) => each.effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finite.map((each) => each.finished));
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  });
}

/**
 * Checks what is on screen: no serious axe finding in light or dark, and no overflow at 320 px with large text.
 * With SHOTS_DIR set, it also saves a picture of each variant there, to be looked at.
 */
export async function audit(page: Page, name: string) {
  const usualSize = page.viewportSize()!;
  async function show(variant: string) {
    await settle(page);
    if (process.env.SHOTS_DIR) await page.screenshot({ path: `${process.env.SHOTS_DIR}/${name}.${variant}.png` });
  }

  await page.mouse.move(0, 0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.setViewportSize(usualSize);
    await page.emulateMedia({ colorScheme });
    await show(`${colorScheme}-usual`);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`));
    expect.soft(serious, `axe on ${name}, ${colorScheme}`).toEqual([]);
    await page.setViewportSize(SMALL_PHONE);
    await show(`${colorScheme}-small`);
  }

  const restoreText = await enlargeText(page);
  await show('light-small-large-text');
  expect.soft(await page.evaluate(findOverflow), `overflow on ${name}`).toEqual([]);
  await restoreText();
  await page.setViewportSize(usualSize);
}
