import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

/** Reports the link that opened the app, and each later one. Returns the function that stops it. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  const first = getLinkingURL();
  if (first) onLink(first);
  clearInitialURL();
  const subscription = addEventListener('url', ({ url }) => onLink(url));
  return () => subscription.remove();
}
