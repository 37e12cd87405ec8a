/** A typed array that worker threads can share. */
export const sharedArray = (Type, length) =>
  new Type(new SharedArrayBuffer(length * Type.BYTES_PER_ELEMENT));

export function sharedCopy(Type, values) {
  const copy = sharedArray(Type, values.length);
  copy.set(values);
  return copy;
}

export const asBuffer = bytes =>
  Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** 32-bit FNV-1a: lets a worker find a station by id without decoding every id. */
export function hashOfId(id) {
  let hash = 0x811c9dc5;
  for (let at = 0; at < id.length; at++)
    hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}

/** Numbers the distinct records that many rows share, so that a plan judges each only once. */
export class Catalogue {
  records = [];
  /** A map for each field in turn, which is ten times as fast as one keyed by the record's JSON. */
  #tree = new Map();

  numberOf(record) {
    let branch = this.#tree;
    for (const field in record) {
      const key = Array.isArray(record[field])
        ? record[field].join()
        : record[field];
      branch = branch.get(key) ?? branch.set(key, new Map()).get(key);
    }
    if (branch.size === 0) branch.set('number', this.records.push(record) - 1);
    return branch.get('number');
  }
}

export const sharedJson = value =>
  sharedCopy(Uint8Array, Buffer.from(JSON.stringify(value)));

export const readSharedJson = bytes => JSON.parse(asBuffer(bytes).toString());
