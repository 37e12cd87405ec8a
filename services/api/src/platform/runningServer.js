// A server leaves its address in DATA_DIR, so that a command can hand it work.
import {
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { BOOT_ID, isStillRunning } from './database/dataDirLock.js';

const fileIn = dataDir => path.join(dataDir, 'server.json');

const readAnnouncement = file =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;

/** Returns how to take the announcement back. */
export function announceServer(dataDir, url, token) {
  const file = fileIn(dataDir);
  const draft = `${file}.${process.pid}`;
  const announcement = {
    url,
    token,
    pid: process.pid,
    at: Date.now(),
    boot: BOOT_ID,
  };
  writeFileSync(draft, JSON.stringify(announcement), {
    mode: 0o600,
    flush: true,
  });
  renameSync(draft, file);
  return () => {
    if (readAnnouncement(file)?.token === token) rmSync(file);
  };
}

/** `{ url, token }` of the server that runs on DATA_DIR, or null. `requireCommand` takes the token. */
export function findRunningServer({ dataDir }) {
  const found = readAnnouncement(fileIn(dataDir));
  return found && isStillRunning(found.pid, found.at, found.boot)
    ? { url: found.url, token: found.token }
    : null;
}
