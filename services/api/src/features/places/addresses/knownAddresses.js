import { isFarFromAddress, parseAddress } from '#rules';
import { addToList } from '../lists.js';

/** What an address is filed under: its road, or a lot's 동 or 리. */
export const streetOf = ({ road, lot }) => road ?? lot.split(' ').at(-1);

/** Files something that has an `address`, `lat` and `lng` in a Map by street, as the Locator takes it. */
export function fileAddress(byStreet, site) {
  const { address, lat, lng } = site;
  const parsed = parseAddress(address);
  if (!parsed || isFarFromAddress(address, site)) return;
  const { number, areas } = parsed;
  const street = streetOf(parsed);
  addToList(byStreet, street, { street, number, areas, lat, lng });
}

/** 152 of `152-3` and of `산152`. */
export const mainNumberOf = ({ number }) => Number(/\d+/.exec(number)[0]);
