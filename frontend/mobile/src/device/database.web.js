import { openAsync } from '@op-engineering/op-sqlite';
import { i18n } from '@/i18n';

// Long enough for the page that a reload replaces to let go.
const LOCK_WAIT_MS = 2000;

let heldLock;

const lockUntilPageCloses = name =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, lock => {
        resolve(lock);
        return new Promise(() => {});
      })
      .catch(() => reject(new Error(i18n.t('common.otherTab'))));
  });

/** A browser lets one tab hold the file, and op-sqlite cannot try again once it has been refused. */
export async function openDatabase(name) {
  heldLock ??= await lockUntilPageCloses(name);
  return openAsync({ name });
}
