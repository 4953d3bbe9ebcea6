export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(name);
}

export async function writeSecret(name: string, value: string): Promise<void> {
  localStorage.setItem(name, value);
}

export async function removeSecret(name: string): Promise<void> {
  localStorage.removeItem(name);
}

export function onSecretChange(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
