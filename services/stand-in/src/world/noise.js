const SEED = 20260801;

/**
 * A number in [0, 1) that depends on its keys alone. With no generator state, any day's price can be
 * worked out by itself, and a new town does not reshuffle the others.
 */
export function noise(...keys) {
  const text = keys.join('|');
  let hash = SEED;
  for (let i = 0; i < text.length; i++) {
    hash = Math.imul(hash ^ text.charCodeAt(i), 0x9e3779b1);
    hash ^= hash >>> 15;
  }
  hash = Math.imul(hash, 0x85ebca6b);
  return ((hash ^ (hash >>> 13)) >>> 0) / 2 ** 32;
}

export const between = (low, high, ...keys) =>
  low + (high - low) * noise(...keys);

export const wholeBetween = (low, high, ...keys) =>
  Math.floor(between(low, high + 1, ...keys));

export const oneOf = (choices, ...keys) =>
  choices[wholeBetween(0, choices.length - 1, ...keys)];

export const chance = (probability, ...keys) => noise(...keys) < probability;
