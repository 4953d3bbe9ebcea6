/** Reports the page's address, now and whenever its fragment changes. Returns the function that stops it. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  const report = (): void => onLink(window.location.href);
  report();
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}

export function forgetOpenedLink(): void {
  window.history.replaceState(window.history.state, '', '/');
}
