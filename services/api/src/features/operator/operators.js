import { createHash, randomBytes } from 'node:crypto';
import { HOUR_MS } from '#rules';
import { hashPassword, passwordMatches } from '../../platform/passwords.js';

const SESSION_MS = 12 * HOUR_MS;

const hashOf = token => createHash('sha256').update(token).digest('hex');

export const generatePassword = () => randomBytes(15).toString('base64url');

/** Creates the operator or replaces their password, which signs them out everywhere. */
export async function setOperatorPassword(db, name, password) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    await removeOperator(trx, name);
    await trx.insertInto('operators').values({ name, passwordHash }).execute();
  });
}

/** Whether there was such an operator. */
export const removeOperator = async (db, name) =>
  Boolean(
    await db
      .deleteFrom('operators')
      .where('name', '=', name)
      .returning('name')
      .executeTakeFirst(),
  );

/** A new session's token, or null for a wrong name or password. */
export async function startOperatorSession(db, { name, password }) {
  const operator = await db
    .selectFrom('operators')
    .select('passwordHash')
    .where('name', '=', name)
    .executeTakeFirst();
  if (!(await passwordMatches(password, operator?.passwordHash))) return null;

  await db
    .deleteFrom('operatorSessions')
    .where('expiresAt', '<', new Date())
    .execute();
  const token = randomBytes(32).toString('base64url');
  // A password that was replaced while it was being checked starts no session.
  const started = await db
    .insertInto('operatorSessions')
    .columns(['operator', 'tokenHash', 'expiresAt'])
    .expression(({ selectFrom, val }) =>
      selectFrom('operators')
        .select([
          'name',
          val(hashOf(token)).as('tokenHash'),
          val(new Date(Date.now() + SESSION_MS)).as('expiresAt'),
        ])
        .where('name', '=', name)
        .where('passwordHash', '=', operator.passwordHash),
    )
    .returning('operator')
    .executeTakeFirst();
  return started ? token : null;
}

/** The name of the operator who holds this token, if it is good. */
export async function operatorWithToken(db, token) {
  const session = await db
    .selectFrom('operatorSessions')
    .select('operator')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', new Date())
    .executeTakeFirst();
  return session?.operator;
}

export const endOperatorSession = (db, token) =>
  db
    .deleteFrom('operatorSessions')
    .where('tokenHash', '=', hashOf(token))
    .execute();
