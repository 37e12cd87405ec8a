// Drives a battery along a reply's drawn line a metre at a time. It runs none of the project's code: it reads the
// original height tiles itself, and takes from the road graph only which lines are expressways, tunnels and bridges.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import polyline from '@googlemaps/polyline-codec';
import { UNITS_PER_DEGREE } from '../../../../roads/src/geometry.js';
import {
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  OFF_GROUND,
} from '../../../../roads/src/layout.js';

const M_PER_DEGREE = 111_195;
const SAMPLES_PER_DEGREE = 1200;
/** The tiles go in steps of 20 m and show the hillside, not the road, so a rise or a fall is read over this length. */
const SLOPE_M = 500;

const metresBetween = ([lat, lng], [toLat, toLng]) =>
  M_PER_DEGREE *
  Math.hypot(toLat - lat, (toLng - lng) * Math.cos((lat * Math.PI) / 180));

function groundOf(folder) {
  const tiles = [];
  const readTile = (south, west) => {
    const file = join(folder, `heights/N${south}E${west}.hgt.gz`);
    return existsSync(file) && gunzipSync(readFileSync(file));
  };
  return (lat, lng) => {
    const [south, west] = [Math.floor(lat), Math.floor(lng)];
    const tile = (tiles[200 * south + west] ??= readTile(south, west));
    const row = Math.round((south + 1 - lat) * SAMPLES_PER_DEGREE);
    const column = Math.round((lng - west) * SAMPLES_PER_DEGREE);
    const at = 2 * (row * (SAMPLES_PER_DEGREE + 1) + column);
    return tile ? Math.max(0, tile.readInt16BE(at)) : 0;
  };
}

/** Gives the flags of the road between two points of a drawn line. */
function roadsOf({ edges, points, pointStart }) {
  const keyOf = (lat, lng) =>
    1e8 * Math.round(1e5 * lat) + Math.round(1e5 * lng);
  const flagsAt = new Map();
  for (let edge = 0; edge + 1 < pointStart.length; edge++) {
    const flags = edges[edge * EDGE_SIZE + FLAGS] & (EXPRESSWAY | OFF_GROUND);
    for (let at = pointStart[edge]; flags && at < pointStart[edge + 1]; at++) {
      const key = keyOf(
        points[2 * at] / UNITS_PER_DEGREE,
        points[2 * at + 1] / UNITS_PER_DEGREE,
      );
      flagsAt.set(key, flagsAt.get(key) | flags);
    }
  }
  return (from, to) => flagsAt.get(keyOf(...from)) & flagsAt.get(keyOf(...to));
}

/** For each metre of a line, whether it is on an expressway and the road's height, and `placeAt(metre)`. */
function survey(line, flagsOf, groundAt) {
  const endM = [0];
  for (let at = 1; at < line.length; at++)
    endM.push(endM[at - 1] + metresBetween(line[at - 1], line[at]));
  const isFast = new Uint8Array(Math.ceil(endM.at(-1)));
  const heightM = new Float32Array(isFast.length).fill(groundAt(...line[0]));
  const places = new Float32Array(2 * isFast.length);
  for (let at = 1, metre = 0, grounded = 0; at < line.length; at++) {
    const [from, to] = [line[at - 1], line[at]];
    const flags = flagsOf(from, to);
    for (; metre < endM[at]; metre++) {
      const share = (metre - endM[at - 1]) / (endM[at] - endM[at - 1]);
      const lat = (places[2 * metre] = from[0] + share * (to[0] - from[0]));
      const lng = (places[2 * metre + 1] = from[1] + share * (to[1] - from[1]));
      isFast[metre] = flags & EXPRESSWAY ? 1 : 0;
      if (flags & OFF_GROUND && metre + 1 < isFast.length) continue;
      // A tunnel or a bridge runs straight between its ends.
      const rise =
        (groundAt(lat, lng) - heightM[grounded]) / (metre - grounded || 1);
      for (; grounded < metre; grounded++)
        heightM[grounded + 1] = heightM[grounded] + rise;
    }
  }
  const placeAt = metre => [places[2 * metre], places[2 * metre + 1]];
  return { isFast, heightM, placeAt };
}

/**
 * Gives `replay(request, plan, option)`, which leaves each stop on the level that the option says. For each leg it has
 * the `toldPct` and the `arrivePct`, the `lowestPct` on the way, how far the line's end is `offM` from the stop, and
 * `everySlope`: the two levels again where each rise costs and each fall gives back, not only their sum.
 */
export function replayer(graph, folder) {
  const [flagsOf, groundAt] = [roadsOf(graph), groundOf(folder)];
  return ({ vehicle, levelPct, destination }, plan, option) => {
    const { isFast, heightM, placeAt } = survey(
      polyline.decode(option.path),
      flagsOf,
      groundAt,
    );
    const { batteryKWh, kmPerKWh } = vehicle;
    const ratedPctPerM = 10 / (batteryKWh * kmPerKWh * plan.rangePct);
    const fast = Math.max(0.9, 0.47 + plan.cruiseKmh ** 2 / 18_000);
    const liftPctPerM = ((1100 + 16 * batteryKWh) * 9.81) / 36_000 / batteryKWh;
    const climbPct = riseM =>
      liftPctPerM * (riseM > 0 ? riseM / 0.9 : riseM * 0.8);

    const stops = option.stop ? [option, ...option.furtherStops] : [];
    const end = {
      stop: destination,
      atKm: option.totalKm,
      arriveLevelPct: option.destinationLevelPct,
    };
    let [metre, leavePct] = [0, levelPct];
    return [...stops, end].map(call => {
      const share = (call.atKm ?? call.toStopKm) / option.totalKm;
      const [start, last] = [metre, Math.floor(share * (isFast.length - 1))];
      const byEnds = { arrivePct: leavePct, lowestPct: leavePct };
      const everySlope = { ...byEnds };
      const reach = (levels, pct) => {
        levels.arrivePct = Math.min(100, pct);
        levels.lowestPct = Math.min(levels.lowestPct, pct);
      };
      let [flatPct, slopesPct, foot] = [leavePct, 0, start];
      while (metre < last) {
        flatPct -= ratedPctPerM * (isFast[metre++] ? fast : 0.9);
        if (metre - foot === SLOPE_M || metre === last) {
          slopesPct += climbPct(heightM[metre] - heightM[foot]);
          foot = metre;
        }
        reach(byEnds, flatPct - climbPct(heightM[metre] - heightM[start]));
        reach(everySlope, flatPct - slopesPct);
      }
      leavePct = call.leaveLevelPct;
      return {
        ...byEnds,
        everySlope,
        toldPct: call.arriveLevelPct,
        offM: metresBetween(placeAt(last), [call.stop.lat, call.stop.lng]),
      };
    });
  };
}
