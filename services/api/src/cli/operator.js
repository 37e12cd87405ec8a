import { text } from 'node:stream/consumers';
import { operatorAccountSchema } from '#rules';
import {
  generatePassword,
  removeOperator,
  setOperatorPassword,
} from '../features/operator/index.js';
import { readSettings } from '../platform/config/settings.js';
import { validated } from '../platform/http/validated.js';
import { findRunningServer } from '../platform/runningServer.js';
import { openStore } from '../platform/store.js';

async function askServer({ url, token }, { name, password }, remove) {
  const response = await fetch(
    `${url}/operator/accounts/${encodeURIComponent(name)}`,
    {
      method: remove ? 'DELETE' : 'PUT',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ password }),
    },
  );
  if (!response.ok) throw new Error((await response.json()).error.message);
  return remove && (await response.json()).removed;
}

async function writeDirectly(settings, { name, password }, remove) {
  const { db, close } = await openStore(settings);
  const written = remove
    ? removeOperator(db, name)
    : setOperatorPassword(db, name, password);
  return written.finally(close);
}

export async function run(givenName, { passwordStdin, remove }) {
  const account = validated(operatorAccountSchema, {
    name: givenName,
    password: passwordStdin
      ? (await text(process.stdin)).replace(/\r?\n$/, '')
      : generatePassword(),
  });
  const settings = readSettings();
  const server = findRunningServer(settings);
  const removed = await (server
    ? askServer(server, account, remove)
    : writeDirectly(settings, account, remove));

  if (remove && !removed)
    throw new Error(`There is no operator "${account.name}".`);
  if (remove) console.log(`Removed the operator "${account.name}".`);
  else if (passwordStdin)
    console.log(
      `"${account.name}" can sign in at /console with that password.`,
    );
  else
    console.log(
      `"${account.name}" can sign in at /console with the password ${account.password}`,
    );
}
