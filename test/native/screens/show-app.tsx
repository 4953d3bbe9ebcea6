import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '@/app/root';

import { type App, launchApp } from '../app';
import { cleanUp } from '../clean-up';

configure({ asyncUtilTimeout: 20_000 });

/** Mounts the whole app, as app/launch.ts does. */
export async function showApp({ store }: App) {
  // The real server's frames arrive when they will, outside any act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const view = render(<Root store={store} />);
  cleanUp(view.unmount);
  await act(async () => undefined);
}

/** Kills the app, and shows a new one on the same phone. */
export async function restartApp({ stop }: App) {
  screen.unmount();
  stop();
  const next = await launchApp();
  await showApp(next);
  return next;
}

export const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

/** Of several with that name, the last is the one on top: a dialog's. */
export async function press(name: string | RegExp) {
  const target = (await screen.findAllByRole('button', { name })).at(-1)!;
  await act(async () => fireEvent.press(target));
}

export async function openTab(name: string) {
  fireEvent.press(await screen.findByText(name));
}

export async function typeInto(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
