import { useEffect, useState } from 'react';

/** Epoch ms, with a new render every `everyMs`, so that what is on screen ages. */
export function useNow(everyMs = 30_000) {
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(ticks => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return Date.now();
}
