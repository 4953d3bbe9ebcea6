// Read at once, since navigation soon puts a screen's own path in its place. It would leave the fragment there.
let opened: string | null = window.location.href;
window.history.replaceState(window.history.state, '', opened.split('#')[0]);

/** Reports the address that opened the page. Any later link loads the page anew. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  if (opened) onLink(opened);
  opened = null;
  return () => undefined;
}
