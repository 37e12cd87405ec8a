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

/** Numbers the distinct values that many rows share, so that a plan judges each only once. */
export class Catalogue {
  #numbers = new Map();

  numberOf(value) {
    const json = JSON.stringify(value);
    if (!this.#numbers.has(json)) this.#numbers.set(json, this.#numbers.size);
    return this.#numbers.get(json);
  }

  toBytes() {
    return sharedJson(`[${[...this.#numbers.keys()]}]`);
  }
}

export const sharedJson = json => sharedCopy(Uint8Array, Buffer.from(json));

export const readSharedJson = bytes => JSON.parse(asBuffer(bytes).toString());
