const SETTLEMENTS = [
  'city',
  'town',
  'borough',
  'suburb',
  'quarter',
  'village',
  'neighbourhood',
  'hamlet',
  'island',
];

/** [key, values, kind]; the first match wins. A settlement's kind is its own `place` value. */
const KINDS = [
  ['place', SETTLEMENTS],
  ['railway', ['station', 'halt'], 'station'],
  ['aeroway', ['aerodrome'], 'airport'],
  ['highway', ['services', 'rest_area'], 'restArea'],
  ['highway', ['motorway_junction'], 'interchange'],
  ['barrier', ['toll_booth'], 'toll_booth'],
  [
    'amenity',
    [
      'bus_station',
      'ferry_terminal',
      'hospital',
      'marketplace',
      'townhall',
      'university',
      'college',
    ],
    'landmark',
  ],
  [
    'tourism',
    ['attraction', 'museum', 'theme_park', 'zoo', 'aquarium', 'resort'],
    'landmark',
  ],
  ['leisure', ['park', 'stadium', 'golf_course', 'water_park'], 'landmark'],
  ['historic', ['castle', 'palace', 'monument'], 'landmark'],
  ['natural', ['beach', 'peak'], 'landmark'],
  ['shop', ['mall', 'department_store'], 'landmark'],
  ['shop', ['supermarket', 'wholesale', 'doityourself', 'furniture'], 'shop'],
  ['tourism', ['hotel'], 'hotel'],
  ['tourism', ['camp_site', 'caravan_site'], 'camp_site'],
  ['amenity', ['school'], 'school'],
  ['amenity', ['parking'], 'parking'],
  ['landuse', ['residential'], 'apartments'],
  ['building', ['apartments'], 'apartments'],
];

/** OpenStreetMap's own limit, which a file made elsewhere need not keep. */
const LONGEST_NAME = 255;

/** One block of a complex, or a car park called so, is no destination, and an extract has a hundred thousand. */
const SAYS_NO_PLACE = /^(.*\d ?동|.동|[\d-]+|(공영|지하)? ?주차장)$/;

export const nameOf = tags =>
  (tags['name:ko'] ?? tags.name)?.slice(0, LONGEST_NAME);

/** `{ name, kind }` for a node or way that a driver might head for; else undefined. */
export function namedPlace(tags) {
  const name = nameOf(tags);
  const match =
    name && KINDS.find(([key, values]) => values.includes(tags[key]));
  if (!match) return undefined;
  const [key, , kind = tags.place] = match;
  return key !== 'place' && SAYS_NO_PLACE.test(name)
    ? undefined
    : { name, kind };
}

/** `{ street, number }` for a node or building with a street address; else undefined. */
export function streetAddress(tags) {
  const { 'addr:street': street, 'addr:housenumber': number } = tags;
  return street && number ? { street, number } : undefined;
}
