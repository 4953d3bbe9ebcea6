// Read at once, since navigation soon puts a screen's own address in its place.
let first: string | null = window.location.href;

/** Reports the address that opened the page, and each later change of fragment. Returns the function that stops it. */
export function watchOpenedLinks(onLink: (url: string) => void): () => void {
  if (first) onLink(first);
  first = null;
  const report = ({ newURL }: HashChangeEvent): void => onLink(newURL);
  window.addEventListener('hashchange', report);
  return () => window.removeEventListener('hashchange', report);
}
