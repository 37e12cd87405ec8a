import { areaKind } from './placeKinds.js';

const middleOf = values =>
  values.sort((one, other) => one - other)[values.length >> 1];

/** Cities and districts, each at the middle of its fuel stations, whose `district` is like "부산 중구". */
export function areasOfStations(stations) {
  const groups = new Map();
  const add = (region, name, station) => {
    const key = `${region} ${name}`;
    if (!groups.has(key)) groups.set(key, { region, name, members: [] });
    groups.get(key).members.push(station);
  };
  for (const station of stations) {
    if (!station.district) continue;
    const [province, district] = station.district.split(' ');
    add('', province, station);
    if (district) add(province, district, station);
  }

  return Array.from(groups.values(), ({ region, name, members }) => {
    // Only a metropolitan city is divided straight into 구.
    const hasBoroughs = members.some(({ district }) =>
      /^\S+ \S+구$/.test(district),
    );
    const topKind = hasBoroughs ? 'metropolis' : 'province';
    return {
      name,
      region,
      kind: region ? areaKind(name, true) : topKind,
      lat: middleOf(members.map(({ lat }) => lat)),
      lng: middleOf(members.map(({ lng }) => lng)),
    };
  });
}
