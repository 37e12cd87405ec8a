import { navigationLink } from '@/device/navigationLinks';

const destination = { name: '부산역', lat: 35.1151, lng: 129.0415 };
const stop = { name: 'A&B 주유소#1', lat: 36.5, lng: 127.25 };
const trip = { stops: [stop], destination };
const manyStops = Array.from({ length: 7 }, (_, at) => ({
  name: `S${at}`,
  lat: 30 + at,
  lng: 127,
}));

const paramsOf = ({ url }) =>
  Object.fromEntries(new URLSearchParams(url.split('?')[1]));

test('Naver Map gets the stop as its first via point, with names kept as text', () => {
  const link = navigationLink('naver', trip, { appId: 'kr.example.app' });
  expect(link.url).toMatch(/^nmap:\/\/route\/car\?[^#\s]+$/);
  expect(paramsOf(link)).toEqual({
    dlat: '35.1151',
    dlng: '129.0415',
    dname: '부산역',
    v1lat: '36.5',
    v1lng: '127.25',
    v1name: 'A&B 주유소#1',
    appname: 'kr.example.app',
  });
});

test('Kakao Map numbers its via points from the second', () => {
  expect(
    navigationLink('kakao', {
      origin: { lat: 37.5, lng: 127 },
      stops: [stop, manyStops[0]],
      destination,
    }).url,
  ).toBe(
    'kakaomap://route?sp=37.5,127&vp=36.5,127.25&vp2=30,127&ep=35.1151,129.0415&by=car',
  );
});

test('TMAP has no via points, so it is sent to the stop', () => {
  const link = navigationLink('tmap', trip);
  expect(link.goal).toBe(stop);
  expect(link.url).toMatch(/^tmap:\/\/route\?/);
  expect(paramsOf(link)).toEqual({
    goalname: stop.name,
    goalx: '127.25',
    goaly: '36.5',
    rGoName: stop.name,
    rGoX: '127.25',
    rGoY: '36.5',
  });
});

test.each(['18.4', '18.10', '26.0.1'])(
  'Apple Maps on iOS %s gets waypoints',
  version => {
    expect(navigationLink('apple', trip, { osVersion: version }).url).toBe(
      'https://maps.apple.com/directions?destination=35.1151,129.0415&waypoint=36.5,127.25&mode=driving',
    );
  },
);

test.each(['17.7', '18.3.2', '18'])(
  'Apple Maps on iOS %s is sent to the stop',
  version => {
    expect(navigationLink('apple', trip, { osVersion: version }).url).toBe(
      'https://maps.apple.com/?daddr=36.5,127.25&dirflg=d',
    );
  },
);

test.each(['naver', 'kakao', 'tmap', 'apple'])(
  '%s goes straight to a station with no stop',
  id => {
    const link = navigationLink(
      id,
      { destination },
      { osVersion: '18.4', appId: 'app' },
    );
    expect(link.goal).toBe(destination);
    expect(link.url).toContain('129.0415');
    expect(link.url).not.toMatch(/v1|vp|waypoint|undefined/);
  },
);

test('with more stops than via points, guidance ends at a stop and skips none', () => {
  const link = navigationLink('naver', { stops: manyStops, destination });
  expect(paramsOf(link)).toMatchObject({
    v1name: 'S0',
    v5name: 'S4',
    dname: 'S5',
  });
  expect(link.url).not.toContain('v6');
});

describe('shape points', () => {
  const shapes = [1, 2, 3].map(lat => ({ lat, lng: 127, isShaping: true }));
  const latsIn = link =>
    Object.entries(paramsOf(link))
      .filter(([key]) => /^v\dlat$/.test(key))
      .map(([, lat]) => Number(lat));

  test('go between the stops, in the order driven', () => {
    const stops = [shapes[0], stop, shapes[1]];
    const link = navigationLink('naver', { stops, destination });
    expect(latsIn(link)).toEqual([1, stop.lat, 2]);
    expect(link).toMatchObject({ goal: destination, keepsRoads: true });
    expect(link.url).not.toContain('undefined&');
  });

  test('give way to stops, the farthest first', () => {
    const stops = [...shapes, ...manyStops.slice(0, 4)];
    const link = navigationLink('naver', { stops, destination });
    expect(latsIn(link)).toEqual([1, 30, 31, 32, 33]);
    expect(link).toMatchObject({ goal: destination, keepsRoads: false });
  });

  test('are never where an app with no via points is sent', () => {
    const link = navigationLink('tmap', {
      stops: [...shapes, stop],
      destination,
    });
    expect(link).toMatchObject({ goal: stop, keepsRoads: false });
  });
});

describe('a place with no exact position', () => {
  const address = '전남 순천시 노을로 181 (조곡동)';
  const estimated = { ...stop, address, approximate: true };

  test.each([
    ['naver', 'query'],
    ['kakao', 'q'],
    ['tmap', 'name'],
    ['apple', 'q'],
  ])('%s looks up its address', (app, key) => {
    const { searchUrl } = navigationLink(app, {
      stops: [estimated],
      destination,
    });
    expect(paramsOf({ url: searchUrl })[key]).toBe('전남 순천시 노을로 181');
    const unplaced = { ...stop, address, lat: null, lng: null };
    expect(navigationLink(app, { destination: unplaced }).url).toBe(searchUrl);
  });

  test('later in the trip, it carries its address in its name', () => {
    const link = navigationLink('naver', {
      stops: [manyStops[0], estimated],
      destination,
    });
    expect(link.searchUrl).toBeUndefined();
    expect(paramsOf(link).v2name).toBe(`${stop.name} (${address})`);
  });

  test('at a rest area, it is looked up by its name', () => {
    const restArea = { ...estimated, address: '전남 곡성군 가상고속도로 7' };
    const { searchUrl } = navigationLink('kakao', { destination: restArea });
    expect(paramsOf({ url: searchUrl }).q).toBe(stop.name);
  });
});
