export function watchNetwork(onChange) {
  const listening = new AbortController();
  for (const event of ['online', 'offline'])
    window.addEventListener(event, () => onChange(navigator.onLine), {
      signal: listening.signal,
    });
  return () => listening.abort();
}
