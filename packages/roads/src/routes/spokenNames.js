// What a Korean driver calls a road.
import { CLASS_MASK, MOTORWAY, PRIMARY, ROAD_CLASSES } from '../layout.js';
import { isRoadName, readTitle, roadKey } from '../streets.js';

/** The numbers of 국도. The short 56, 58, 67, 79, 82 and 88 are left out: most roads that bear them are a province's or a city's. */
const NATIONAL_NUMBER = /^([1-7]|1[3-57-9]|[23]\d|4[02-8]|59|75|77|87)$/;
const PROVINCIAL_NUMBER = /^\d{3,4}$/;
/** A city's fast roads go by their names, whatever numbers they bear. */
const KNOWN_BY_NAME = /(간선도?로|순환도?로|고속화?도?로|자유로|강변북로)$/;

function spokenNamesOf({ name, ref }, roadClass) {
  const key = roadKey(name);
  // Korean names are written with no spaces; others need theirs.
  const street = /[가-힣]/.test(key) ? (isRoadName(key) ? key : '') : name;
  const numbers = ref.split(';').map(number => number.trim());
  const isNumbered =
    roadClass !== MOTORWAY && roadClass <= PRIMARY && !KNOWN_BY_NAME.test(key);
  const national = isNumbered
    ? numbers.filter(number => NATIONAL_NUMBER.test(number))
    : [];
  if (national.length > 0)
    return { street, names: national.map(number => `국도 ${number}호선`) };
  if (street) return { street, names: [street] };
  const provincial = numbers.filter(
    number => !name && roadClass !== MOTORWAY && PROVINCIAL_NUMBER.test(number),
  );
  return { street, names: provincial.map(number => `지방도 ${number}호선`) };
}

const known = new WeakMap();

/**
 * A function from an edge's title and flags to `{ street, names }`. There are several names where numbered routes share
 * a road, and none for a nameless road, or a bridge or tunnel that the map names in its road's place.
 */
export function spokenNames(graph) {
  if (!known.has(graph)) known.set(graph, new Map());
  const byKey = known.get(graph);
  return (title, flags) => {
    const roadClass = flags & CLASS_MASK;
    const key = title * ROAD_CLASSES.length + roadClass;
    if (!byKey.has(key))
      byKey.set(key, spokenNamesOf(readTitle(graph, title), roadClass));
    return byKey.get(key);
  };
}
