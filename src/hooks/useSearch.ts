import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 250;

interface Search {
  /** The `search` prop of a list or a header. */
  search: { value: string; onChange: (text: string) => void; placeholder: string };
  /** The trimmed text once typing pauses, or undefined when there is none. */
  term: string | undefined;
}

export function useSearch(placeholder: string): Search {
  const [text, setText] = useState('');
  const [term, setTerm] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setTerm(text.trim() || undefined), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return { search: { value: text, onChange: setText, placeholder }, term };
}
