import { KM_PER_DEGREE, provinceCalled, straightKm } from '#rules';
import { addToList, remembering } from '../lists.js';
import { nearestFinder } from '../nearest.js';
import { isArea, levelOf } from '../placeKinds.js';
import { metresBetween } from './flatMap.js';
import { boxOf } from './namesakes.js';

const SUFFIX = /(?<=..)[시군구읍면동리]$/;
const LOCAL = /[읍면동리가]$/;
/** 역삼1동 and 역삼2동 share the addresses of 역삼동. */
const NUMBERED_PART = /(?<=..)제?\d[\d·.,]*가?(?=동$)/;
/** How far from every listed centre of a district one of its villages may be. */
const VILLAGE_WITHIN_KM = 8;
const FAR_METRES = 25_000;
const CELLS_PER_DEGREE = KM_PER_DEGREE * 3;

const isListed = ({ region }) => region != null;

const isTown = area => isListed(area) && levelOf(area).name === 'town';

function wordsFor({ name, region }) {
  const [top, ...rest] = `${region} ${name}`.trim().split(' ');
  const province = provinceCalled(top) ?? top;
  return new Set([
    province,
    // Since the two merged, Gwangju's addresses may start like 전남's.
    ...(province === '광주' ? ['전남'] : []),
    // Some lists write a city and its borough as one word.
    ...rest.flatMap(word => word.split(/(?<=..시)(?=.+구$)/)),
    name.replace(NUMBERED_PART, ''),
  ]);
}

/** 1 well within `reach`, a half at it, and next to nothing at twice that. */
const within = (metres, reach) => 1 / (1 + (metres / reach) ** 4);

/**
 * The areas that addresses name. No borders are known, only centres: those of an administrative list, which
 * have a `region`, and those of a map.
 */
export class Areas {
  #listed = new Map();
  #byStem = new Map();
  #byRegion = new Map();
  #mapped = new Map();
  #toAnyTown;

  constructor(places) {
    const areas = places.filter(isArea);
    for (const area of areas) {
      if (!isListed(area)) addToList(this.#mapped, area.name, area);
      else addToList(this.#byRegion, area.region, area);
      for (const word of isListed(area) ? wordsFor(area) : []) {
        addToList(this.#listed, word, area);
        addToList(this.#byStem, word.replace(SUFFIX, ''), area);
      }
    }
    const townNear = nearestFinder(areas.filter(isTown));
    const fromCell = remembering(cell => {
      const middle = {
        lat: (cell >> 16) / CELLS_PER_DEGREE,
        lng: (cell & 0xffff) / CELLS_PER_DEGREE,
      };
      const [town] = townNear(middle);
      return town ? 1000 * straightKm(middle, town) : FAR_METRES;
    });
    const step = degrees => Math.round(degrees * CELLS_PER_DEGREE);
    this.#toAnyTown = ({ lat, lng }) => fromCell((step(lat) << 16) + step(lng));
  }

  lists = word => this.#listed.has(word);

  #centresOf(word, outer) {
    const alike = this.#byStem.get(word.replace(SUFFIX, '')) ?? [];
    // A borough that is newer than the list, such as 영종구, lies in the district of the town that it is named after.
    const around = () =>
      new Set(alike.flatMap(({ region }) => this.#byRegion.get(region)));
    const named =
      this.#listed.get(word) ?? (word.endsWith('구') ? [...around()] : alike);
    const inside = outer && new Set(outer);
    const listed = named.filter(centre => !outer || inside.has(centre));
    if (listed.length > 0 && !LOCAL.test(word)) return listed;
    const reachKm = centre =>
      outer.length > 1 ? VILLAGE_WITHIN_KM : levelOf(centre).reachKm;
    const mapped = (this.#mapped.get(word) ?? []).filter(
      place =>
        !outer ||
        outer.some(centre => straightKm(centre, place) < reachKm(centre)),
    );
    return [...listed, ...mapped];
  }

  /**
   * The narrowest `district` (a province, city, county or borough) and `local` area (읍, 면, 동 or 리) that the
   * words name, each `{ name, centres }` if there is one, and the `box` around the wider. Unknown words are passed over.
   */
  find(words) {
    const area = {};
    for (const name of words) {
      const outer = (area.local ?? area.district)?.centres;
      const centres = this.#centresOf(name, outer);
      if (centres.length > 0)
        area[LOCAL.test(name) ? 'local' : 'district'] = { name, centres };
    }
    const { centres } = area.district ?? area.local ?? {};
    const [lat, lng] = ['lat', 'lng'].map(axis => centres?.map(at => at[axis]));
    area.box = centres && boxOf({ lat, lng });
    return area;
  }

  /**
   * Gives how likely, from 0 to 1, a point of `map` is to be in an area. `sites` are further points known to be in it.
   * A point belongs to the area of the nearest listed centre, give or take. That fails for a 동, since lists
   * and addresses divide a city differently, so there and where no towns are listed only distance counts.
   */
  membership({ name, centres }, map, sites) {
    const points = [...centres.map(map.toPoint), ...sites];
    const hasBorders = !/[동가]$/.test(name) && centres.some(isTown);
    const localReach = /[읍면]$/.test(name) ? 6000 : 2000;
    const reach = LOCAL.test(name) ? localReach : FAR_METRES;
    return point => {
      let metres = Infinity;
      for (const centre of points)
        metres = Math.min(metres, metresBetween(centre, point));
      if (!hasBorders) return within(metres, reach);
      if (metres > FAR_METRES) return 0;
      const toAny = this.#toAnyTown(map.toPosition(point));
      return within(Math.max(0, metres - toAny), 1000 + 0.6 * toAny);
    };
  }
}
