/** Only a browser is likely to have a keyboard of its own. */
export function useTypedKeys(_onKey: (key: string) => void): void {}
