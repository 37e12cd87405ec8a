import { createHash } from 'node:crypto';

/** An id for a row that its publisher gives none, the same at every import. */
export const stableId = (prefix, ...facts) =>
  prefix +
  createHash('sha256').update(JSON.stringify(facts)).digest('hex').slice(0, 16);
