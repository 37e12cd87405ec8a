import { timingSafeEqual } from 'node:crypto';
import { ApiError } from './ApiError.js';

export const bearerToken = request =>
  /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];

export const signInRequired = why =>
  new ApiError(
    401,
    'signInRequired',
    {
      en: 'Sign in again.',
      ko: '다시 로그인하세요.',
    },
    { why },
  );

/** Lets a driver's token through, and sets `request.session` to `{ userId, sessionId }`. */
export const requireDriver = service => (request, _response, next) => {
  const { check, isOfDeletedUser } = service.sessions;
  const token = bearerToken(request);
  request.session = check(token);
  if (!request.session)
    throw signInRequired(isOfDeletedUser(token) ? 'userDeleted' : undefined);
  next();
};

/** Whether the call comes from an `evfuel` command, which read this server's token in DATA_DIR. */
export function isFromCommand(request) {
  const given = Buffer.from(bearerToken(request) ?? '');
  const expected = Buffer.from(request.app.locals.commandToken);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function requireCommand(request, _response, next) {
  if (!isFromCommand(request)) throw signInRequired();
  next();
}
