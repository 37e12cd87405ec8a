import fc from 'fast-check';
import { indexStations, MAX_MARKERS } from '@/screens/Home/clusters.mjs';
import { describeViewport } from '@/device/StationMap/viewport';

const share = fc.integer({ min: 0, max: 10_000 }).map(step => step / 10_000);
const inSeoul = fc.record({
  lat: share.map(part => 37.45 + part * 0.2),
  lng: share.map(part => 126.85 + part * 0.3),
});

/** Every station that tapping these markers can lead to, by zooming in or through a list. */
const stationsBehind = (index, groups) =>
  groups.flatMap(group =>
    group.station ? [group.station] : index.open(group).stations,
  );

/** A marker's box on the screen, in dp: a price pin as MarkerFace draws it, or a cluster's bubble. */
function boxOf({ station, lat, lng }, view, widthDp) {
  const dpPerDegree = widthDp / view.lngSpan;
  const x = lng * dpPerDegree;
  const y = (-lat * dpPerDegree) / Math.cos((view.lat * Math.PI) / 180);
  return station
    ? { left: x - 36, right: x + 36, top: y - 32, bottom: y }
    : { left: x - 21, right: x + 21, top: y - 21, bottom: y + 21 };
}

const covers = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

test('at any pan and zoom the markers are bounded, cover no other, and lead to every station in view', () => {
  const scene = fc.record({
    points: fc.array(inSeoul, { minLength: 1, maxLength: 1500, size: 'max' }),
    centre: inSeoul,
    lngSpan: fc.constantFrom(0.001, 0.01, 0.05, 0.2, 0.5, 8),
    widthDp: fc.constantFrom(320, 390, 1200),
  });
  fc.assert(
    fc.property(scene, ({ points, centre, lngSpan, widthDp }) => {
      const stations = points.map((point, id) => ({ id, ...point }));
      const view = describeViewport(
        { ...centre, lngSpan, latSpan: lngSpan },
        widthDp,
      );
      const index = indexStations(stations, stations[0]);
      const groups = index.groupsIn(view);
      const reachable = new Set(stationsBehind(index, groups));
      const inView = stations.filter(
        ({ lat, lng }) =>
          lat >= view.south &&
          lat <= view.north &&
          lng >= view.west &&
          lng <= view.east,
      );
      expect(groups.length).toBeLessThanOrEqual(MAX_MARKERS);
      const boxes = groups.map(group => boxOf(group, view, widthDp));
      expect(
        boxes.filter(a => boxes.some(b => a !== b && covers(a, b))),
      ).toEqual([]);
      expect(inView.filter(station => !reachable.has(station))).toEqual([]);
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('stations at one spot are offered as a list, and those a street apart as a zoom', () => {
  const spot = { lat: 37.5, lng: 127 };
  const open = (stations, featured) => {
    const index = indexStations(stations, featured);
    const [cluster] = index.groupsIn(
      describeViewport({ ...spot, latSpan: 0.1, lngSpan: 0.1 }, 390),
    );
    return index.open(cluster);
  };
  const twins = [
    { id: 'a', ...spot },
    { id: 'b', ...spot },
  ];
  expect(open(twins, twins[0])).toEqual({ stations: twins, partingZoom: null });
  expect(
    open([twins[0], { id: 'c', lat: 37.502, lng: 127 }]).partingZoom,
  ).toBeGreaterThan(12);
});
