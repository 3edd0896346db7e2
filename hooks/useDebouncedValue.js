import { useEffect, useState } from 'react';

import { getAdapters } from '../adapters/registry';

/** Returns `value` once it has stayed the same for `delayMs`, and the earlier value until then. */
export default function useDebouncedValue(value, delayMs) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(
    () => getAdapters().clock.startTimer(() => setDebouncedValue(value), delayMs),
    [value, delayMs],
  );
  return debouncedValue;
}
