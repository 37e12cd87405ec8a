import { ApiError } from './ApiError.js';

// Connection failures, PostgreSQL's classes 08 and 57P, and node-postgres's own uncoded errors.
const DATABASE_DOWN_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|08|57P|53300)/;
const DATABASE_DOWN_TEXT = /Connection terminated|not queryable|to connect$/;

// PostgreSQL's disk_full, and the file system's own.
const DISK_FULL_CODE = /^(53100|ENOSPC|EDQUOT)$/;

const DISK_FULL = new ApiError(
  503,
  'databaseUnavailable',
  {
    en: "The server's disk is full, so nothing was saved.",
    ko: '서버의 디스크가 가득 차 저장하지 못했습니다.',
  },
  { retryAfterS: 60 },
);

export const languageOf = request =>
  request.acceptsLanguages('en', 'ko') || 'en';

export function unknownRoute() {
  throw new ApiError(404, 'notFound', {
    en: 'There is no such call.',
    ko: '없는 요청입니다.',
  });
}

function asRefusal(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413)
    return new ApiError(413, 'tooLarge', {
      en: `The request is over the limit of ${error.limit} bytes.`,
      ko: `요청이 한도(${error.limit}바이트)를 넘습니다.`,
    });
  // Express's own messages quote the input, so they are not passed on.
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status, 'unreadable', {
      en: 'The request cannot be read. A body must be a JSON object in UTF-8.',
      ko: '요청을 읽을 수 없습니다. 본문은 UTF-8 JSON 객체여야 합니다.',
    });
  if (DISK_FULL_CODE.test(error.code)) return DISK_FULL;
  if (
    DATABASE_DOWN_CODE.test(error.code) ||
    DATABASE_DOWN_TEXT.test(error.message)
  )
    return new ApiError(
      503,
      'databaseUnavailable',
      {
        en: 'The database is not answering. Try again shortly.',
        ko: '데이터베이스가 응답하지 않습니다. 잠시 후 다시 시도하세요.',
      },
      { retryAfterS: 2 },
    );
  return null;
}

const OUR_FAULT = new ApiError(500, 'serverError', {
  en: 'Something went wrong on the server. Try again shortly.',
  ko: '서버에 문제가 생겼습니다. 잠시 후 다시 시도하세요.',
});

/** A fault's message may quote a position, so every decimal number is taken out of it. */
const withoutPositions = text => text.replace(/\b\d{1,3}\.\d{2,}\b/g, '#');

export const errorHandler = log => (error, request, response, _next) => {
  const refusal = asRefusal(error);
  if (!refusal || refusal === DISK_FULL)
    log.error('A call failed', {
      call: `${request.method} ${request.route?.path}`,
      stack: withoutPositions(String(error.stack ?? error)),
    });
  if (response.headersSent) return response.destroy();

  const failure = refusal ?? OUR_FAULT;
  if (failure.retryAfterS) response.set('Retry-After', failure.retryAfterS);
  response.status(failure.status).json(failure.toReply(languageOf(request)));
};
