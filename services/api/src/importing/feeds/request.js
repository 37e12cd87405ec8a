import { ImportError } from '../ImportError.js';

/** Why a request failed, in words that never hold its URL, where a key may be. */
export function requestFailure(name, error) {
  if (error instanceof ImportError) return error;
  const timedOut = error.name === 'TimeoutError';
  const cause = timedOut
    ? 'no answer in time'
    : (error.cause?.code ?? error.code ?? error.name);
  return Object.assign(
    new ImportError(`${name} cannot be fetched (${cause}).`),
    {
      reason: timedOut ? 'timeout' : 'network',
    },
  );
}

export const statusFailure = (name, status) =>
  Object.assign(new ImportError(`${name} answered HTTP ${status}.`), {
    reason:
      { 401: 'key', 403: 'key', 504: 'timeout' }[status] ??
      (status >= 500 ? 'network' : undefined),
  });
