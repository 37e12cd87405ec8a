import { isInland } from '#api/importing/land.js';
import { straightKm } from '#rules';
import { headingOf, moved, nearestTo, partWay, RIGHT } from './geometry.js';
import { between, chance, oneOf } from './noise.js';

// Creatures and people of folk tales, so that no station is taken for a real one.
const NAMES = `
  달토끼 도깨비 해태 구미호 흥부 놀부 별주부 콩쥐 팥쥐 심청 홍길동 전우치 견우 직녀 옥토끼 불가사리
  삼족오 우렁각시 혹부리 금도끼 은도끼 곶감 해님 달님 나무꾼 선녀 온달 평강 바리 용궁 이무기 산신령
  요술맷돌 박씨 제비 두꺼비 청개구리 반쪽이 주먹이 방망이`
  .trim()
  .split(/\s+/);

const KERB_KM = 0.02;
const REST_AREA_NAME_PREFIXES = ['', '큰', '작은'];

/**
 * Where one kind of station stands: `{ setting, name, address, town, lat, lng }`. `density` gives the
 * stations in each size of town, and the chance of one by each interchange and national road.
 */
export function placeSites(network, kind, density) {
  const sites = [];
  function addBeside([from, to], setting, share, nameFor) {
    const kerb = headingOf(from, to) + RIGHT;
    const point = moved(partWay(from, to, share), kerb, KERB_KM);
    if (!isInland(point)) return;
    const town = nearestTo(point, network.towns);
    const number = sites.length + 1;
    const turn = sites.filter(site => site.town === town).length;
    const first = Math.floor(between(0, NAMES.length, kind, town.area));
    const word = NAMES[(first + turn) % NAMES.length];
    const round = Math.floor(turn / NAMES.length);
    sites.push({
      setting,
      name:
        nameFor?.() ?? `${town.label} ${round ? `제${round + 1}` : ''}${word}`,
      address: `${town.area} 샘플로 ${number}`,
      town,
      lat: Number(point.lat.toFixed(6)),
      lng: Number(point.lng.toFixed(6)),
    });
  }
  const anywhere = () => between(0.2, 0.8, kind, 'along', sites.length);

  const twins = [...new Set(network.restAreas.map(({ twinKey }) => twinKey))];
  for (const { street, twinKey, towards } of network.restAreas) {
    const index = twins.indexOf(twinKey);
    const prefix = REST_AREA_NAME_PREFIXES[Math.floor(index / NAMES.length)];
    const name = `${prefix}${NAMES[index % NAMES.length]}휴게소(${towards}방향)`;
    addBeside(street, 'restArea', kind === 'fuel' ? 0.75 : 0.3, () => name);
  }
  for (const town of network.towns) {
    // The first few stand near the centre, where a nearby search starts.
    const central = town.streets.filter(([from]) => straightKm(from, town) < 2);
    for (let count = 0; count < density[town.size]; count++) {
      const streets = count < density[town.size] / 4 ? central : town.streets;
      addBeside(oneOf(streets, kind, town.area, count), 'town', anywhere());
    }
  }
  network.accessRoads.forEach((street, index) => {
    if (chance(density.interchange, kind, 'interchange', index))
      addBeside(street, 'interchange', anywhere());
  });
  network.nationalRoads.forEach((nodes, index) => {
    if (!chance(density.roadside, kind, 'roadside', index)) return;
    const at = Math.floor(anywhere() * (nodes.length - 1));
    addBeside(nodes.slice(at, at + 2), 'roadside', 0.5);
  });
  return sites;
}
