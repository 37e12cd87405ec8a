import { compactText, isFarFromAddress } from '#rules';
import { importDatedRows } from '../../importing/datedRows.js';
import { recordChange } from '../../platform/changes/recordChange.js';

const COLUMNS = {
  name: 'text',
  towards: 'text',
  direction: 'text',
  lat: 'float8',
  lng: 'float8',
};
const TABLE = {
  table: 'restAreas',
  columns: COLUMNS,
  key: ['name', 'towards', 'direction'],
  noun: { en: 'rest areas', ko: '휴게소' },
};
const BOUND = { up: '상행', down: '하행' };

export async function importRestAreas(trx, { restAreas }, options) {
  await importDatedRows(trx, TABLE, restAreas, options);
  await recordChange(trx, { type: 'reload', what: 'places' });
}

export const readRestAreas = db =>
  db.selectFrom('restAreas').selectAll().execute();

/** A rest area as a destination, with the other ways in which drivers write its direction. */
export function restAreaPlace({ name, towards, direction, lat, lng }) {
  const own = [towards && `${towards}방향`, BOUND[direction]].filter(Boolean);
  const bounds =
    direction === 'both'
      ? Object.values(BOUND)
      : [BOUND[direction] ?? []].flat();
  const sides = [
    ...own,
    towards,
    ...bounds.flatMap(side => [side, `${side}선`]),
  ];
  const spellings = [...new Set(sides.filter(Boolean))].flatMap(side => [
    `${name}휴게소 (${side})`,
    `${name} ${side} 휴게소`,
    `${side} ${name}휴게소`,
    `${name} ${side}`,
  ]);
  for (const [short] of bounds) spellings.push(`${name}휴게소 (${short})`);
  const shown = own.length > 0 ? spellings.shift() : `${name}휴게소`;
  return { name: shown, kind: 'restArea', lat, lng, spellings };
}

const KIND_WORDS = /^(?:휴게소?|주유소?|충전소?|lpg)+/;
const BOUND_MARK = /^([상하])(?:행|$|휴게|주유|충전)/;

/** Whether what follows a rest area's name in a station's is that side of it, or else says nothing of a side. */
function fitsSide(after, side, isOnlySide) {
  const rest = after
    .replace(KIND_WORDS, '')
    .replace(/^양방향/, '')
    .replace(KIND_WORDS, '');
  const towards = compactText(side.towards);
  const starts = [rest, rest.replace(/^[상하]행?/, '')];
  if (towards && starts.some(start => start.startsWith(towards))) return true;
  const bound = BOUND_MARK.exec(rest)?.[1];
  return bound
    ? BOUND[side.direction]?.[0] === bound
    : rest === '' && isOnlySide;
}

/**
 * The rest area that a station's name names, or undefined. Its twin across the road is an hour away
 * by car, so where the name leaves the side open there is no answer. A station may use an older, shorter
 * name: 부안 for 부안고려청자.
 */
export function restAreaOf({ name, address }, restAreas) {
  const text = compactText(name);
  const outsideBrackets = compactText(name.replace(/\([^)]*\)/g, ''));
  const found = restAreas.flatMap(area => {
    const whole = compactText(area.name);
    let length = whole.length;
    while (length >= 2 && !outsideBrackets.includes(whole.slice(0, length)))
      length -= 1;
    const start = text.indexOf(whole.slice(0, length));
    // 남성주 is not 성주.
    if (
      length < 2 ||
      /[동서남북]/.test(text[start - 1] ?? '') ||
      isFarFromAddress(address, area)
    )
      return [];
    const isOnlySide = restAreas.every(
      other => other === area || other.name !== area.name,
    );
    if (!fitsSide(text.slice(start + length), area, isOnlySide)) return [];
    return { area, fit: 2 * length + Number(length === whole.length) };
  });
  const [best, second] = found.sort((one, other) => other.fit - one.fit);
  return best?.fit === second?.fit ? undefined : best.area;
}
