import { useEffect } from 'react';
import { useBlocker } from 'react-router-dom';

/** While `isOn`, asks `question` before Back or a link leaves the page, and has the browser ask before it unloads. */
export function useLeaveGuard(isOn, question) {
  const blocker = useBlocker(isOn);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    // The router first undoes the browser's step back, and must be let finish.
    const asking = setTimeout(() =>
      window.confirm(question) ? blocker.proceed() : blocker.reset(),
    );
    return () => clearTimeout(asking);
  }, [blocker, question]);

  useEffect(() => {
    if (!isOn) return;
    const ask = event => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isOn]);
}
