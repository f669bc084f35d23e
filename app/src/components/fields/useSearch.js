import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 180;

/** Gives the `field` props of a SearchField, and the `search` to ask for once typing pauses. */
export default function useSearch() {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setSearch(typed.trim()), TYPING_PAUSE_MS);

    return () => clearTimeout(timer);
  }, [typed]);

  return { search, field: { value: typed, onChange: setTyped } };
}
