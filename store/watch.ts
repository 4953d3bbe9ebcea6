import type { AppStore, RootState } from '.';

export type Stop = () => void;

/** Calls `react` now and whenever the selected value changes. What it returns is undone before the next call. */
export function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  react: (value: Value) => Stop | void,
): Stop {
  let value = select(store.getState());
  let undo: Stop | void;
  const unsubscribe = store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    undo?.();
    undo = react(next);
  });
  undo = react(value);
  return () => {
    unsubscribe();
    undo?.();
  };
}

/** With no timer, since a sleeping phone runs none. */
export function until(store: AppStore, holds: (state: RootState) => boolean): Promise<void> {
  let stop: Stop;
  return new Promise<void>((resolve) => {
    stop = watch(store, holds, (held) => void (held && resolve()));
  }).then(() => stop());
}

export function after(delayMs: number, action: () => void): Stop {
  const timer = setTimeout(action, delayMs);
  return () => clearTimeout(timer);
}
