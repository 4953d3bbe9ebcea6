/** Only a browser can leave the app past the navigator; see the web twin. */
export const useUnloadGuard: (active: boolean) => void = () => undefined;
