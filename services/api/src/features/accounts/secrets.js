import { randomBytes } from 'node:crypto';

/** A random secret, made on first use. It lives in the database, so every API process shares it. */
export async function sharedSecret(db, name) {
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return value;
}

export async function replaceSecret(trx, name) {
  await trx.deleteFrom('secrets').where('name', '=', name).execute();
  await sharedSecret(trx, name);
}
