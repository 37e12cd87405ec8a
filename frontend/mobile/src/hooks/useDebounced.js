import { useEffect, useState } from 'react';

/** `value`, once it has stood still for `waitMs`. */
export function useDebounced(value, waitMs = 200) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), waitMs);
    return () => clearTimeout(timer);
  }, [value, waitMs]);
  return settled;
}
