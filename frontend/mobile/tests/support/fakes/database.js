import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { phone } from '../phone';

// Real SQLite, in a folder that stands for the phone's storage.
let folder;
let connections = [];

phone.onWipe(() => {
  for (const connection of connections) connection.close();
  if (folder) fs.rmSync(folder, { recursive: true });
  [folder, connections] = [undefined, []];
});

export async function openDatabase(name) {
  folder ??= fs.mkdtempSync(path.join(os.tmpdir(), 'evfuel-phone-'));
  connections.push(open({ name, location: folder }));
  return connections.at(-1);
}
