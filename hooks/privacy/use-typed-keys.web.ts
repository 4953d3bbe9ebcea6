import { useEffect } from 'react';

export function useTypedKeys(onKey: (key: string) => void): void {
  useEffect(() => {
    function hear({ key, repeat, ctrlKey, metaKey, altKey }: KeyboardEvent): void {
      if (!repeat && !ctrlKey && !metaKey && !altKey) onKey(key);
    }
    window.addEventListener('keydown', hear);
    return () => window.removeEventListener('keydown', hear);
  }, [onKey]);
}
