import { rename } from 'node:fs/promises';
import { recordChange } from '../../changes/recordChange.js';

export async function save(trx, { draft }, { settings }) {
  await recordChange(trx, { type: 'reload', what: 'roads' });
  await rename(draft, settings.graphFile);
}
