import { isFarFromAddress } from '#rules';
import { mayBeLand } from './land.js';
import { composed } from './wording.js';

const AT_SEA = {
  en: 'the position is at sea, or outside South Korea',
  ko: '위치가 바다이거나 국내가 아님',
};
const FAR_AWAY = {
  en: 'the position is outside the province of its address',
  ko: '위치가 주소의 시도를 벗어남',
};

/** The check that every position passes before a plan or the map uses it. Gives why it fails, as a wording. */
export function doubtPosition(position, ...addresses) {
  if (addresses.some(text => text && isFarFromAddress(text, position)))
    return FAR_AWAY;
  return mayBeLand(position) ? undefined : AT_SEA;
}

/** The same, with the position and the address that an operator needs to judge it. */
export function describeDoubt(position, address) {
  const doubt = doubtPosition(position, address);
  const facts = [`${position.lat}, ${position.lng}`, address].filter(Boolean);
  return doubt && composed(say => `${say(doubt)} (${facts.join('; ')})`);
}
