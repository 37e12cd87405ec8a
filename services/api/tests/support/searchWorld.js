// The places and roads that the tests of search look for.
import { straightKm } from '#rules';

export const PLACES = [
  ['부산광역시', 'metropolis', 35.17, 129.04, ''],
  ['부산', 'city', 35.18, 129.07],
  ['중구', 'borough', 35.1, 129.03, '부산광역시'],
  ['중구', 'borough', 35.86, 128.6, '대구광역시'],
  ['부산면', 'town', 34.72, 126.9, '전라남도 장흥군'],
  ['보성군', 'county', 34.77, 127.08, '전라남도'],
  ['충청북도', 'province', 36.8, 127.7, ''],
  ['고성군', 'county', 38.38, 128.47, '강원도'],
  ['고성군', 'county', 38.38, 128.47001, '강원특별자치도'],
  ['고성군', 'county', 34.97, 128.32, '경상남도'],
  ['순천시', 'city', 34.95, 127.48, '전라남도'],
  ['조곡동', 'neighbourhood', 34.95, 127.5, '전라남도 순천시'],
  ['순천', 'station', 34.946, 127.503],
  ['순천역앞 정류장', 'bus_station', 34.945, 127.5],
  ['인천광역시', 'metropolis', 37.9, 126.1, ''],
  ['인천국제공항', 'airport', 37.46, 126.44],
  ['나루 TG', 'toll_booth', 36.4, 127.2],
  ['달걀마을 (Egg Village)', 'attraction', 36.5, 127.5],
  ['달걀마을 (Egg Village)', 'attraction', 36.501, 127.5],
  ['샛골면', 'town', 37.61, 128.44, '강원특별자치도 새별군'],
  ['샛골리', 'village', 35.88, 127.49],
  ['달빛원 스키장', 'attraction', 37.19, 128.82],
  ['달빛마루공원', 'park', 34.95, 127.501],
  ['달빛원추리공원', 'park', 34.95, 127.502],
  ['새봄대학교병원', 'hospital', 34.951, 127.5],
  ['순천새봄의원', 'hospital', 35.87, 128.6],
  ['새봄의원', 'hospital', 34.952, 127.5],
  ['50', 'attraction', 34.95, 127.5, '전라남도 노을로'],
  ...[...'가나다라마바사아'].map(first => [
    `${first}온리조트`,
    'hotel',
    36,
    127,
  ]),
].map(([name, kind, lat, lng, region]) => ({ name, kind, lat, lng, region }));

/** Metres east and north of the west end of 노을로 in 순천, whose numbers start at its east end. */
const onSunsetRoad = (east, north = 0) => ({
  lat: 34.94 + north / 111_195,
  lon: 127.48 + east / 91_153,
});
export const metresFrom = (place, east, north) => {
  const { lat, lon } = onSunsetRoad(east, north);
  return 1000 * straightKm(place, { lat, lng: lon });
};

export const ROADS = {
  nodes: [
    { id: 1, lat: 34.95, lon: 127.5 },
    { id: 2, lat: 34.96, lon: 127.5 },
    ...[0, 1000, 3000].map((east, at) => ({
      id: 3 + at,
      ...onSunsetRoad(east),
    })),
    { id: 9, ...onSunsetRoad(2500) },
    { id: 10, ...onSunsetRoad(2500, -200) },
    { id: 6, ...onSunsetRoad(1000, 400) },
    { id: 11, lat: 34.96, lon: 127.51 },
    { id: 7, lat: 35.86, lon: 128.6 },
    { id: 8, lat: 35.87, lon: 128.6 },
  ],
  ways: [
    { id: 1, refs: [1, 2], tags: { highway: 'primary', name: '갈대밭로' } },
    { id: 2, refs: [3, 4, 9, 5], tags: { highway: 'primary', name: '노을로' } },
    {
      id: 5,
      refs: [9, 10],
      tags: { highway: 'residential', name: '노을로51번길' },
    },
    {
      id: 3,
      refs: [4, 6],
      tags: { highway: 'residential', name: '노을로200번길' },
    },
    { id: 6, refs: [2, 11], tags: { highway: 'primary', name: '5·7만세로' } },
    { id: 4, refs: [7, 8], tags: { highway: 'primary', name: '노을로' } },
  ],
};
