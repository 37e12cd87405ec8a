import { text } from 'node:stream/consumers';
import { operatorAccountSchema } from '#rules';
import {
  generatePassword,
  removeOperator,
  setOperatorPassword,
} from '../features/operator/index.js';
import { validated } from '../platform/http/validated.js';
import { onServerOrStore } from './onServerOrStore.js';

export async function run(givenName, { passwordStdin, remove }) {
  const { name, password } = validated(operatorAccountSchema, {
    name: givenName,
    password: passwordStdin
      ? (await text(process.stdin)).replace(/\r?\n$/, '')
      : generatePassword(),
  });
  const removed = await onServerOrStore({
    async onServer(call) {
      const path = `/operator/accounts/${encodeURIComponent(name)}`;
      if (remove) return (await (await call('DELETE', path)).json()).removed;
      await call('PUT', path, { json: { password } });
    },
    onStore: ({ db }) =>
      remove
        ? removeOperator(db, name)
        : setOperatorPassword(db, name, password),
  });

  if (remove && !removed) throw new Error(`There is no operator "${name}".`);
  if (remove) console.log(`Removed the operator "${name}".`);
  else if (passwordStdin)
    console.log(`"${name}" can sign in at /console with that password.`);
  else
    console.log(
      `"${name}" can sign in at /console with the password ${password}`,
    );
}
