import { randomUUID } from 'node:crypto';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const CLAIM = /^(?<pid>\d+)_(?<at>\d+)_(?<boot>[\w-]*?)_(?<host>.*)_[\w-]{36}$/;

/** Names this run of the machine, on Linux. The time of boot would not do: it moves when the clock is set. */
export const BOOT_ID =
  process.platform === 'linux'
    ? readFileSync('/proc/sys/kernel/random/boot_id', 'utf8').trim()
    : '';

/** Whether the process that had id `pid` at epoch ms `at` still runs. Ids are reused after a restart. */
export function isStillRunning(pid, at, boot = BOOT_ID) {
  if (boot !== BOOT_ID) return false;
  if (pid === process.pid) return at >= Math.floor(performance.timeOrigin);
  try {
    return process.kill(pid, 0);
  } catch ({ code }) {
    return code === 'EPERM';
  }
}

/**
 * Claims DATA_DIR for this process, or throws. Each contender writes its own claim before it reads
 * the others, so two can never both win. Returns how to give it up.
 *
 * proper-lockfile judges a lock by its age: it refuses a restart just after a kill, and hands the
 * lock of a process that was paused for 11 s to a second one, which would corrupt the database.
 */
export function lockDataDir(dataDir) {
  const claims = path.join(dataDir, 'lock');
  mkdirSync(claims, { recursive: true, mode: 0o700 });
  const own = [
    process.pid,
    Date.now(),
    BOOT_ID,
    os.hostname(),
    randomUUID(),
  ].join('_');
  const withdraw = name => rmSync(path.join(claims, name), { force: true });
  writeFileSync(path.join(claims, own), '');

  for (const name of readdirSync(claims)) {
    const claim = CLAIM.exec(name)?.groups;
    if (!claim || name === own) continue;
    const { pid, at, boot, host } = claim;
    if (
      host === os.hostname() &&
      !isStillRunning(Number(pid), Number(at), boot)
    ) {
      withdraw(name);
      continue;
    }
    withdraw(own);
    throw Object.assign(
      new Error(
        `${dataDir} is in use by process ${pid} on ${host}. The embedded database takes one process: ` +
          `stop that one, or set another DATA_DIR. If it is gone, delete ${claims}.`,
      ),
      { code: 'dataDirInUse' },
    );
  }
  return () => withdraw(own);
}
