// The operator's session, `{ token, name, sample, expired? }`. It lasts as long as the browser tab.
const KEY = 'evfuel.operator';
const listeners = new Set();
let session = JSON.parse(sessionStorage.getItem(KEY));

export const currentSession = () => session;

export function setSession(next) {
  session = next;
  sessionStorage.setItem(KEY, JSON.stringify(next));
  listeners.forEach(listener => listener());
}

export function onSessionChange(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
