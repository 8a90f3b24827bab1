import { useState } from 'react';

import { useDebouncedValue } from './useDebouncedValue';

/** `typedText` is a search field's value. `searchText` is that value, trimmed and debounced. */
export function useSearchText() {
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  return { typedText, setTypedText, searchText };
}
