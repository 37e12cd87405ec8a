// A trip's roads, stops and energy, written again from the docs with none of the planner's or #rules' code. It routes
// every station of the corridor. Its hills must be too gentle for a summit to matter.
import {
  attachEnd,
  attachStop,
  describeSpot,
  heightAt,
  NO_SPOT,
  roadHeightAt,
} from '#roads';
import {
  chargeOffers,
  corridorOf,
  fuelOffers,
  isOpen,
  koreanClock,
} from './plainRules.js';
import { priceDrive } from './sectionTolls.js';

const MINUTE = 60_000;

function carOf(
  { vehicle, levelPct, targetPct, rangePct, cruiseKmh = 105 },
  departAt,
) {
  const isElectric = vehicle.powertrain === 'EV';
  const [capacity, economy] = isElectric
    ? [vehicle.batteryKWh, vehicle.kmPerKWh]
    : [vehicle.tankL, vehicle.kmPerL];
  const seasonPct = [80, 80, 90, 100, 100, 100, 100, 100, 100, 100, 90, 80][
    koreanClock(departAt).getUTCMonth()
  ];
  const share = (rangePct ?? (isElectric ? seasonPct : 100)) / 100;
  return {
    isElectric,
    capacity,
    economy,
    amountPct: targetPct ? targetPct - levelPct : 0,
    capPct: isElectric ? Math.max(80, targetPct ?? 0) : 100,
    leastPct: isElectric ? 10 : 1000 / capacity,
    usedPct({ km, expresswayKm }, climbM) {
      if (!isElectric) return (100 * km) / economy / share / capacity;
      const fast = Math.max(0.9, 0.47 + cruiseKmh ** 2 / 18_000);
      const liftKWh = ((1100 + 16 * capacity) * 9.81 * climbM) / 3.6e6;
      const kWh =
        (fast * expresswayKm + 0.9 * (km - expresswayKm)) / economy / share +
        (climbM > 0 ? liftKWh / 0.9 : liftKWh * 0.8);
      return (100 * kWh) / capacity;
    },
  };
}

const spotsByStation = new WeakMap();

/** One request on one weighting for each section. `world` is `{ graph, query, tolls, stations, now }`. */
export function plainTrip(world, asked, weightings) {
  const isMetAtVia = asked.via?.some(
    ({ leavePct }) => leavePct >= asked.targetPct,
  );
  const request = isMetAtVia ? { ...asked, targetPct: undefined } : asked;
  const { graph, query, stations, now } = world;
  const { via = [], cruiseKmh = 105, levelPct } = request;
  const departAt = request.departAt ? Date.parse(request.departAt) : now;
  const car = carOf(request, departAt);
  const heightOf = ({ lat, lng }) =>
    heightAt(stations.heights ?? null, lat, lng);
  const ends = [request.origin, ...via, request.destination].map(end => ({
    ...end,
    spot: attachEnd(graph, end),
    heightM: roadHeightAt(
      graph,
      stations.heights ?? null,
      attachEnd(graph, end),
    ),
  }));
  const spotOf = station => {
    if (!spotsByStation.has(station))
      spotsByStation.set(station, attachStop(graph, station));
    return spotsByStation.get(station);
  };

  function drives(section, root, places, measure = 'from') {
    const found = query[measure](
      weightings[section],
      root.spot,
      places.map(({ spot }) => spot),
    );
    return places.map((place, at) => {
      const km = found.metres[at] / 1000;
      const expresswayKm = km - found.offExpresswayMetres[at] / 1000;
      const climbM =
        (measure === 'to' ? -1 : 1) * (place.heightM - root.heightM);
      const minutes =
        found.seconds[at] / 60 +
        ((60 * expresswayKm) / 95) * (105 / cruiseKmh - 1);
      return {
        km,
        expresswayKm,
        minutes,
        usedPct: car.usedPct({ km, expresswayKm }, climbM),
      };
    });
  }
  const directs = weightings.map(
    (_, at) => drives(at, ends[at], [ends[at + 1]])[0],
  );

  /** The drives from a stop or the origin to a stop or the destination of a later section, each with the via point before it. */
  function across(from, to) {
    const [first, last] = [from?.section ?? 0, to?.section ?? via.length];
    const parts = [];
    for (let at = first; at <= last; at++) {
      const drive =
        (at === first && from?.onward) ||
        (at === last && to?.there) ||
        directs[at];
      parts.push({ ...drive, via: at > first ? ends[at] : undefined });
    }
    return parts;
  }

  function stopsOf(section) {
    const [start, end] = ends.slice(section);
    const weighting = weightings[section];
    const direct = directs[section];
    const isInCorridor = corridorOf(
      query.route(weighting, start.spot, end.spot).path,
    );
    const offersOf = car.isElectric ? chargeOffers : fuelOffers;
    const places = (car.isElectric ? stations.charge : stations.fuel)
      .filter(
        station =>
          !request.avoidStationIds?.includes(station.id) &&
          isInCorridor(station),
      )
      .map(station => ({
        station,
        section,
        spot: spotOf(station),
        heightM: heightOf(station),
        offers: offersOf(station, request, {
          now,
          departAt,
          rates: stations.rates,
        }),
      }))
      .filter(({ spot, offers }) => spot !== NO_SPOT && offers.length > 0);
    const [theres, onwards] = [
      drives(section, start, places),
      drives(section, end, places, 'to'),
    ];
    const tollOf = (spots, staysOnHighway) =>
      priceDrive(world, spots, {
        vehicle: request.vehicle,
        departAt,
        weighting,
        staysOnHighway,
      }).tollWon;
    const directTollWon = tollOf([start.spot, end.spot]);

    return places.flatMap((place, at) => {
      const [there, onward] = [theres[at], onwards[at]];
      const addedKm = there.km + onward.km - direct.km;
      const addedMin = there.minutes + onward.minutes - direct.minutes;
      if (
        !(addedKm < Infinity) ||
        Math.round(10 * addedMin) / 10 > request.maxAddedMin
      )
        return [];
      const streetKm =
        addedKm -
        (there.expresswayKm + onward.expresswayKm - direct.expresswayKm);
      const staysOnHighway =
        addedKm < 1.5 &&
        direct.expresswayKm > 0 &&
        streetKm <= (place.station.isHighway ? 0.5 : 0.05) &&
        describeSpot(graph, place.spot).onExpressway;
      const stop = {
        ...place,
        there,
        onward,
        addedKm,
        addedMin,
        staysOnHighway,
      };
      const parts = across(null, stop);
      const total = figureOf =>
        parts.reduce((sum, part) => sum + figureOf(part), 0);
      const stayMin = total(part => part.via?.stayMin ?? 0);
      const firstAt =
        departAt + MINUTE * (total(part => part.minutes) + stayMin);
      const isFilledBefore = parts.some(part => part.via?.leavePct);
      const firstKm = total(part => part.km);
      let tollWon;
      return Object.assign(stop, {
        isTolledAgainstWish: () =>
          weighting === 'tollFree' && stop.addedTollWon() > 0,
        stayMin,
        firstAt,
        firstMin: (firstAt - departAt) / MINUTE,
        isOpen: isOpen(place.station, firstAt),
        isWithinEntered:
          isFilledBefore ||
          firstKm <= (0.9 * levelPct * car.capacity * car.economy) / 100,
        addedTollWon: () =>
          (tollWon ??=
            tollOf([start.spot, place.spot, end.spot], staysOnHighway) -
            directTollWon),
      });
    });
  }

  let stops;
  return {
    request,
    car,
    ends,
    directs,
    drives,
    across,
    spotOf,
    heightOf,
    get stops() {
      return (stops ??= weightings.flatMap((_, section) => stopsOf(section)));
    },
  };
}

/** Drives `parts` from a level: the level at the end, the lowest at any arrival, and whether the 90% rule held. */
export function walk(parts, leavePct) {
  let [pct, fullPct, lowestPct, isBare] = [leavePct, leavePct, Infinity, true];
  for (const { via, usedPct } of parts) {
    if (via?.leavePct) {
      fullPct =
        via.leavePct > pct ? via.leavePct : Math.min(fullPct, via.leavePct);
      pct = Math.max(pct, via.leavePct);
    }
    pct = Math.min(100, pct - usedPct);
    lowestPct = Math.min(lowestPct, pct);
    isBare &&= pct >= 0.1 * fullPct - 1e-9;
  }
  return { pct, lowestPct, isBare };
}

/** The weightings of each route that an option may take. */
export function weightingsFor(world, request, kind) {
  const count = 1 + (request.via?.length ?? 0);
  const names =
    kind === 'highway'
      ? ['fastest', 'expressway']
      : request.avoidTolls
        ? ['tollFree']
        : ['fastest', 'thrifty'];
  const [first, ...others] = names.map(
    name => plainTrip(world, request, Array(count).fill(name)).directs,
  );
  let routes = [[]];
  for (let at = 0; at < count; at++) {
    const differs = directs =>
      directs[at].km !== first[at].km ||
      directs[at].minutes !== first[at].minutes;
    const choices = others.some(differs) ? names : names.slice(0, 1);
    routes = routes.flatMap(route => choices.map(name => [...route, name]));
  }
  return routes;
}
