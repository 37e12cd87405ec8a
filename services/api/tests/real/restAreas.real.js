// Rest-area stations, as the importers flag them, against carriageways read straight from the road file.
import { join } from 'node:path';
import {
  attachEnd,
  attachStop,
  createQuery,
  describeSpot,
  readGraph,
} from '#roads';
import { straightKm } from '#rules';
import { importRealData } from '../../../../tests/support/nationalData.js';
import { readStations } from '../../../../tests/support/readStations.js';
import { addToList } from '../../../../packages/roads/src/groups.js';
import { readOsm } from '../../../../packages/roads/tests/support/readOsm.js';
import { NATIONAL_ROADS } from '../../../../scripts/dataFolder.js';
import { freshSettings } from '../support/freshSettings.js';

const NEAR_KM = 1;
/** Each trial drive starts and ends this far along the carriageway from the station. */
const RUN_UP_KM = 3;
const MOST_DETOUR_KM = 1.5;

const lengthKm = ({ from, to }) => straightKm(from, to);
const middleOf = ({ from, to }) => ({
  lat: (from.lat + to.lat) / 2,
  lng: (from.lng + to.lng) / 2,
});
const headingOf = ({ from, to }) =>
  (Math.atan2(
    (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180),
    to.lat - from.lat,
  ) *
    180) /
  Math.PI;
const alignment = (one, other) =>
  Math.cos(((headingOf(one) - headingOf(other)) * Math.PI) / 180);

/** `drivesPast(station)` gives one drive along each carriageway near it, as the segments where it starts and ends. */
async function readCarriageways(file) {
  const { nodes, ways } = await readOsm(
    file,
    tags => tags.highway === 'motorway',
  );
  const positions = new Map(
    nodes.map(({ id, lat, lon }) => [id, { lat, lng: lon }]),
  );
  const segments = ways.flatMap(({ refs }) =>
    refs.slice(1).map((ref, index) => ({
      from: positions.get(refs[index]),
      to: positions.get(ref),
    })),
  );
  const touching = { from: new Map(), to: new Map() };
  for (const segment of segments)
    for (const end of ['from', 'to'])
      addToList(touching[end], segment[end], segment);

  function follow(segment, end, opposite, passed) {
    for (let km = 0; km < RUN_UP_KM; km += lengthKm(segment)) {
      const last = segment;
      passed.add(last);
      [segment] = (touching[opposite].get(last[end]) ?? []).toSorted(
        (one, other) => alignment(other, last) - alignment(one, last),
      );
      if (!segment) return last;
    }
    return segment;
  }

  return function drivesPast(station) {
    const kmTo = segment =>
      straightKm(station, middleOf(segment)) - lengthKm(segment) / 2;
    const near = segments.filter(
      segment =>
        Math.abs(segment.from.lat - station.lat) < 0.05 &&
        kmTo(segment) < NEAR_KM,
    );
    const passed = new Set();
    return near
      .sort((one, other) => kmTo(one) - kmTo(other))
      .flatMap(beside =>
        passed.has(beside)
          ? []
          : {
              beside,
              start: follow(beside, 'from', 'to', passed),
              end: follow(beside, 'to', 'from', passed),
            },
      );
  };
}

function causeOf(graph, { spot, detours }) {
  const [{ km }] = detours;
  if (!describeSpot(graph, spot)?.onExpressway)
    return 'too far from any expressway road to belong to one';
  if (km < MOST_DETOUR_KM) return 'its roads serve both carriageways';
  if (km < 3)
    return 'its access road is long, or it stands at a toll gate or on an interchange';
  return 'no mapped road leads from it back to the carriageway it was reached from';
}

test('95% of rest-area stations are reached from one carriageway with a detour under 1.5 km', async () => {
  const folder = process.env.REAL_DATA_DIR;
  const { settings, discard } = await freshSettings({ embedded: true });
  const { fuel, charge } = await importRealData(settings.dataDir, folder)
    .then(() => readStations(settings))
    .finally(discard);
  const graph = await readGraph(process.env.REAL_GRAPH_FILE);
  const query = createQuery(graph);
  const drivesPast = await readCarriageways(join(folder, NATIONAL_ROADS));

  function detourKm(spot, drive) {
    const [start, end] = [drive.start, drive.end].map(segment =>
      attachEnd(graph, { ...middleOf(segment), heading: headingOf(segment) }),
    );
    const through =
      query.from('fastest', start, [spot]).metres[0] +
      query.to('fastest', end, [spot]).metres[0];
    return (through - (query.route('fastest', start, end)?.metres ?? 0)) / 1000;
  }

  const restAreas = [...fuel, ...charge].filter(({ isHighway }) => isHighway);
  const trials = restAreas
    .map(station => {
      const spot = attachStop(graph, station);
      const detours = drivesPast(station).map(drive => ({
        beside: drive.beside,
        km: detourKm(spot, drive),
      }));
      return {
        station,
        spot,
        detours: detours.sort((one, other) => one.km - other.km),
      };
    })
    .filter(({ detours }) => detours.length > 0);
  const missed = trials.filter(
    ({ detours: [best, ...others] }) =>
      best.km >= MOST_DETOUR_KM ||
      others.some(
        ({ beside, km }) =>
          km < MOST_DETOUR_KM && alignment(beside, best.beside) < -0.5,
      ),
  );

  const reached = trials.length - missed.length;
  process.stdout.write(
    [
      `Rest-area stations: ${restAreas.length}; with an expressway within ${NEAR_KM} km: ${trials.length}; reached: ${reached}. The rest:`,
      ...missed.map(
        trial =>
          `  ${trial.station.name} (${trial.detours[0].km.toFixed(1)} km): ${causeOf(graph, trial)}`,
      ),
      '',
    ].join('\n'),
  );
  expect(trials.length).toBeGreaterThan(500);
  expect(reached / trials.length).toBeGreaterThanOrEqual(0.95);
});
