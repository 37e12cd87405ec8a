import { DAY_MS } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { signInRequired } from '../../platform/http/guards.js';
import { hashPassword, passwordMatches } from '../../platform/passwords.js';
import {
  claimUser,
  deleteSubscriptions,
  deleteUser,
  findUser,
  moveReports,
  setCredentials,
} from './repository.js';
import { revoke } from './sessions.js';

const UNIQUE_VIOLATION = '23505';

/** Long past any call under way. After it, the token is that of a guest with nothing stored. */
const GUEST_REVOKED_MS = 30 * DAY_MS;

const asUser = (session, write) => async trx => {
  const user = await claimUser(trx, session);
  if (!user) throw signInRequired();
  return write(trx, user);
};

/** Runs `write(trx, user)` as one transaction on a user's own data. */
export const writeAsUser = (db, session, write) =>
  db.transaction().execute(asUser(session, write));

export function startSession(
  { sessions, settings },
  { email = null, ...ids } = {},
) {
  const { token, userId } = sessions.issue(ids);
  return { token, user: { id: userId, email }, sample: settings.sample };
}

async function erase(trx, { id, email }) {
  const keptUntil = email ? null : new Date(Date.now() + GUEST_REVOKED_MS);
  await revoke(trx, id, { id, keptUntil });
  await deleteUser(trx, id);
}

/** Erases the guest that a phone was until it signed in. Their reports stay, as the account's. */
async function retireGuest({ changes, sessions }, token, accountId) {
  const session = sessions.check(token);
  if (!session) return;
  await changes.commit(async trx => {
    const user = await claimUser(trx, session);
    if (!user || user.email) return;
    await moveReports(trx, user.id, accountId);
    await erase(trx, user);
  });
}

export async function signIn(service, { email, password, guestToken }, caller) {
  const user = await findUser(service.db, 'email', email);
  if (!(await passwordMatches(password, user?.passwordHash, caller)))
    throw new ApiError(401, 'wrongCredentials', {
      en: 'The email or password is wrong.',
      ko: '이메일 또는 비밀번호가 올바르지 않습니다.',
    });
  await retireGuest(service, guestToken, user.id);
  return startSession(service, { userId: user.id, email });
}

/** Whose session this is now. A guest may have become an account in a call whose reply was lost. */
export async function describeSession(service, session) {
  const user = await findUser(service.db, 'id', session.userId);
  return startSession(service, { ...session, email: user?.email });
}

/** The guest becomes the account, in the same session. Repeating it after a lost reply is harmless. */
export async function createAccount(
  service,
  session,
  { email, password },
  caller,
) {
  const passwordHash = await hashPassword(password, caller);
  const hadOne = await writeAsUser(service.db, session, async (trx, user) => {
    if (!user.email)
      await setCredentials(trx, user.id, { email, passwordHash });
    return Boolean(user.email);
  }).catch(error => {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    const wording = {
      en: 'An account with this email exists. Sign in to it.',
      ko: '이미 가입된 이메일입니다. 로그인하세요.',
    };
    throw new ApiError(409, 'emailTaken', wording, { field: 'email' });
  });

  if (hadOne) {
    const user = await findUser(service.db, 'id', session.userId);
    const isRepeat =
      user?.email === email &&
      (await passwordMatches(password, user.passwordHash, caller));
    if (!isRepeat)
      throw new ApiError(409, 'hasAccount', {
        en: 'You are already signed in to an account.',
        ko: '이미 계정에 로그인되어 있습니다.',
      });
  }
  return startSession(service, { ...session, email });
}

export const deleteAccount = ({ changes }, session) =>
  changes.commit(asUser(session, erase));

/** A guest who signs out can never return, so their data goes too. */
export const signOut = ({ changes }, session) =>
  changes.commit(
    asUser(session, async (trx, user) => {
      if (!user.email) return erase(trx, user);
      await deleteSubscriptions(trx, session);
      await revoke(trx, user.id, { id: session.sessionId, accountId: user.id });
    }),
  );
