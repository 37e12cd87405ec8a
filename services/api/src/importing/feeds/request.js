import { ImportError } from '../ImportError.js';

const NO_ANSWER = { en: 'no answer in time', ko: '응답 시간 초과' };
const BROKE_OFF = { en: 'the connection broke off', ko: '연결이 중간에 끊김' };
const NO_HOST = {
  en: 'its host name is not found',
  ko: '호스트 이름을 찾을 수 없음',
};

const CAUSES = {
  UND_ERR_SOCKET: BROKE_OFF,
  UND_ERR_RES_CONTENT_LENGTH_MISMATCH: BROKE_OFF,
  ECONNRESET: BROKE_OFF,
  EPIPE: BROKE_OFF,
  ECONNREFUSED: { en: 'the connection was refused', ko: '연결이 거부됨' },
  ENOTFOUND: NO_HOST,
  EAI_AGAIN: NO_HOST,
  ETIMEDOUT: NO_ANSWER,
  UND_ERR_CONNECT_TIMEOUT: NO_ANSWER,
  UND_ERR_HEADERS_TIMEOUT: NO_ANSWER,
  UND_ERR_BODY_TIMEOUT: NO_ANSWER,
};

/** Why a request failed, in words that never hold its URL, where a key may be. */
export function requestFailure(name, error) {
  if (error instanceof ImportError) return error;
  const timedOut = error.name === 'TimeoutError';
  const code = error.cause?.code ?? error.code ?? error.name;
  const { en, ko } = timedOut
    ? NO_ANSWER
    : (CAUSES[code] ?? {
        en: `the connection failed: ${code}`,
        ko: `연결 실패: ${code}`,
      });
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
