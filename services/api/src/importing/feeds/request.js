import { ImportError } from '../ImportError.js';

const NO_ANSWER = { en: 'no answer in time', ko: '응답 시간 초과' };

/** Why a request failed, in words that never hold its URL, where a key may be. */
export function requestFailure(name, error) {
  if (error instanceof ImportError) return error;
  const timedOut = error.name === 'TimeoutError';
  const code = error.cause?.code ?? error.code ?? error.name;
  const { en, ko } = timedOut ? NO_ANSWER : { en: code, ko: code };
  return new ImportError(
    {
      en: `${name} cannot be fetched (${en}).`,
      ko: `${name}: 가져올 수 없습니다(${ko}).`,
    },
    { reason: timedOut ? 'timeout' : 'transient' },
  );
}

const REASONS = { 401: 'key', 403: 'key', 429: 'transient', 504: 'timeout' };

export const statusFailure = (name, status) =>
  new ImportError(
    {
      en: `${name} answered HTTP ${status}.`,
      ko: `${name}: HTTP ${status} 응답을 받았습니다.`,
    },
    { reason: REASONS[status] ?? (status >= 500 ? 'transient' : undefined) },
  );
