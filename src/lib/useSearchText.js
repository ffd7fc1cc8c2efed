import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** `text` follows each keystroke. `query` is the trimmed text once typing pauses, or undefined. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState();
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim() || undefined), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return { text, setText, query };
}
