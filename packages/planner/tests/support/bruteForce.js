// The two ways of choosing stops, by trying everything. Levels are percents, and a weight is won plus violations.
import {
  chargeMinutes,
  koreanClock,
  straightKm,
  waitMinutes,
} from './plainRules.js';
import { walk } from './plainTrip.js';

/** Each violation outweighs all the lesser ones, and all of them any total. */
export const PAST_CAP = 1e8;
const [UNWANTED_TOLL, BELOW_ARRIVE_LEVEL, BELOW_RESERVE, SLOW_CHARGER] = [
  1e9, 1e10, 1e11, 1e12,
];

const WON_PER_MINUTE = { cheapest: 20, balanced: 170, quickest: 2000 };

const sumOf = (parts, figure) =>
  parts.reduce((sum, part) => sum + part[figure], 0);

function termsOf({ request }) {
  const reservePct = request.reservePct ?? 10;
  const minuteWon = WON_PER_MINUTE[request.prefer ?? 'balanced'];
  return {
    reservePct,
    arrivePct: Math.max(reservePct, request.arrivePct ?? 0),
    minuteWon,
    comfortWon: Math.max(170, minuteWon),
  };
}

const isOnOffer = (stop, offer) => offer.isFree || stop.stayMin > 0;

/** How a stop stands as the first: `{ pct, shortPct }`, or null if it is not eligible. */
function asFirst(trip, stop, offer) {
  const { request, car } = trip;
  const { pct, lowestPct, isBare } = walk(
    trip.across(null, stop),
    request.levelPct,
  );
  if (
    !isBare ||
    !stop.isWithinEntered ||
    !stop.isOpen ||
    !isOnOffer(stop, offer)
  )
    return null;
  const hour = koreanClock(stop.firstAt).getUTCHours();
  const mayFail =
    car.isElectric ||
    stop.station.approximate ||
    (!stop.station.isHighway && (hour >= 22 || hour < 6));
  let { reservePct } = termsOf(trip);
  if (request.targetPct)
    reservePct = mayFail ? Math.min(reservePct, request.levelPct / 2) : 0;
  return { pct, shortPct: reservePct - lowestPct };
}

const firstWaitMin = (stop, offer) =>
  waitMinutes(stop.station, offer) *
  (offer.isFree ? Math.min(1, stop.firstMin / 30) : 1);

function finishes(trip, stop, leavePct, slackPct = 1e-9) {
  const { reservePct, arrivePct } = termsOf(trip);
  const { pct, lowestPct } = walk(trip.across(stop, null), leavePct + slackPct);
  return lowestPct >= reservePct && pct >= arrivePct;
}

/** The stops that the spec's way admits, in order, as `{ id, costWon, delayMin, staysOnHighway }`. None if the total chooses. */
export function admittedByCost(trip) {
  const { request, car } = trip;
  const { amountPct, capacity, economy } = car;
  if (!amountPct || (request.prefer ?? 'balanced') !== 'balanced') return [];
  if (
    walk(trip.across(null, null), request.levelPct + amountPct).pct <
    termsOf(trip).arrivePct
  )
    return [];
  const eligible = trip.stops.flatMap(stop =>
    stop.offers.flatMap(offer => {
      const first = !offer.isFallback && asFirst(trip, stop, offer);
      if (!first) return [];
      const leavePct = first.pct + amountPct;
      const detourKm = Math.max(0, Math.round(1000 * stop.addedKm) / 1000);
      return {
        id: stop.station.id,
        staysOnHighway: stop.staysOnHighway,
        costWon:
          offer.unitPriceWon &&
          Math.round(
            ((amountPct * capacity) / 100 + detourKm / economy) *
              offer.unitPriceWon,
          ),
        addedMin: Math.max(0, Math.round(10 * stop.addedMin)),
        gainMin: Math.max(0, -stop.addedMin),
        free: offer.free,
        delayMin:
          stop.addedMin +
          firstWaitMin(stop, offer) +
          chargeMinutes(
            request.vehicle,
            offer,
            first.pct,
            Math.min(100, leavePct),
          ),
        isSafe: first.shortPct <= 1e-9,
        finishes:
          leavePct <= 100 + 1e-9 &&
          !stop.isTolledAgainstWish() &&
          finishes(trip, stop, leavePct),
      };
    }),
  );
  const safe = eligible.some(({ isSafe }) => isSafe)
    ? eligible.filter(({ isSafe }) => isSafe)
    : eligible;
  const limitMin = car.isElectric
    ? 15 + Math.min(...safe.map(({ delayMin }) => delayMin))
    : Infinity;
  const ownRoadLimitMin =
    15 + Math.min(...safe.map(({ delayMin, gainMin }) => delayMin + gainMin));
  return safe
    .filter(each => each.finishes && each.delayMin <= limitMin)
    .map(each => ({ ...each, limitMin, ownRoadLimitMin }))
    .sort(
      (a, b) =>
        (a.costWon ?? 1e9) - (b.costWon ?? 1e9) ||
        a.addedMin - b.addedMin ||
        b.free - a.free ||
        (a.id < b.id ? -1 : 1),
    );
}

/** What each part of a trip weighs. A level may be `slackPct` off, where it was read from a reply. */
function scalesOf(trip, { typicalWon, backupPctOf }, slackPct) {
  const { request, car } = trip;
  const { reservePct, arrivePct, minuteWon, comfortWon } = termsOf(trip);
  const wonPerPct = offer => ((offer.unitPriceWon ?? 500) * car.capacity) / 100;
  const direct = trip.across(null, null);
  const pctPerKm =
    car.usedPct(
      { km: sumOf(direct, 'km'), expresswayKm: sumOf(direct, 'expresswayKm') },
      0,
    ) / sumOf(direct, 'km');
  const shortfall = (pct, slack = slackPct) => {
    const mildPct = Math.min(pct, reservePct / 2);
    return pct > slack
      ? BELOW_RESERVE + comfortWon * (mildPct + 10 * (pct - mildPct))
      : 0;
  };
  const call = (stop, offer, waitMin) =>
    minuteWon * (5 + waitMin) +
    Math.max(0, stop.addedTollWon()) +
    (stop.isTolledAgainstWish() ? UNWANTED_TOLL : 0) +
    (offer.isFallback ? SLOW_CHARGER : 0);
  const drive = (parts, leavePct) => {
    const { pct, lowestPct } = walk(parts, leavePct);
    const isAllowed =
      lowestPct >= reservePct - slackPct ||
      walk(parts, leavePct + 10 * slackPct).isBare;
    return {
      pct,
      weight: isAllowed
        ? minuteWon * sumOf(parts, 'minutes') +
          shortfall(reservePct - lowestPct)
        : Infinity,
    };
  };
  return {
    drive,
    fill: (offer, pct) =>
      wonPerPct(offer) * pct +
      minuteWon * chargeMinutes(request.vehicle, offer, 0, pct),
    pastCap: pct =>
      pct > car.capPct + slackPct
        ? PAST_CAP + 3 * comfortWon * (pct - car.capPct)
        : 0,
    noBackup: (stop, offer, pct) =>
      car.isElectric && pct + slackPct / 10 < backupPctOf(stop, offer)
        ? 15 * comfortWon
        : 0,
    closeStops: parts =>
      sumOf(parts, 'km') < 30 && !parts.some(({ via }) => via?.stayMin)
        ? 15 * comfortWon
        : 0,
    firstCall: (stop, offer, first) =>
      minuteWon * (stop.firstMin - stop.stayMin) +
      shortfall(first.shortPct, 1e-9) +
      call(stop, offer, firstWaitMin(stop, offer)),
    laterCall(stop, offer) {
      const isBusyInReach =
        !isOnOffer(stop, offer) &&
        stop.isWithinEntered &&
        walk(trip.across(null, stop), request.levelPct).isBare;
      return (
        call(stop, offer, waitMinutes(stop.station, offer)) +
        Math.max(0, -stop.addedKm * pctPerKm * wonPerPct(offer)) +
        Math.max(0, -stop.addedMin * minuteWon) +
        (isBusyInReach ? 15 * comfortWon : 0)
      );
    },
    finish(stop, leavePct) {
      const { pct, weight } = drive(trip.across(stop, null), leavePct);
      const shortPct = arrivePct - Math.max(pct, reservePct);
      return (
        weight +
        (shortPct > slackPct
          ? BELOW_ARRIVE_LEVEL + 10 * comfortWon * shortPct
          : 0)
      );
    },
    /** What an only stop is credited with. */
    credit: (stop, leavePct) =>
      Math.min(0, stop.addedTollWon()) -
      (finishes(trip, stop, leavePct, -2 * slackPct)
        ? ((walk(trip.across(stop, null), leavePct).pct - arrivePct) *
            typicalWon *
            car.capacity) /
          100
        : 0),
  };
}

/** The lowest level, up to 100, on which the trip can be finished from a stop. */
function enoughPct(trip, stop) {
  let [low, high] = [0, 100];
  while (high - low > 1e-10) {
    const middle = (low + high) / 2;
    if (finishes(trip, stop, middle, 0)) high = middle;
    else low = middle;
  }
  return high;
}

function partsBetween(trip, from, stops) {
  const drives = trip.drives(from.section, from, stops);
  return stops.map((to, at) => {
    if (to.section !== from.section)
      return to.section > from.section && trip.across(from, to);
    const isAhead =
      to.there.km > from.there.km && to.onward.km < from.onward.km;
    return (
      isAhead &&
      drives[at].km < Infinity &&
      straightKm(from.station, to.station) > 0.3 && [drives[at]]
    );
  });
}

/** The least weight of any trip with a stop: forward over every station, every offer and every whole percent. */
export function leastWeight(trip, market) {
  const { car } = trip;
  const scales = scalesOf(trip, market, 1e-9);
  const stops = trip.stops
    .filter(({ isOpen }) => isOpen)
    .sort((a, b) => a.section - b.section || a.there.km - b.there.km);
  // For each offer, by the least level that it must leave with: the least weight on arriving, less the filling that is spared.
  const arrivals = stops.map(stop =>
    stop.offers.map(offer => ({
      offer,
      callWeight: scales.laterCall(stop, offer),
      fills: Array.from({ length: 102 }, (_, pct) =>
        scales.fill(offer, Math.min(100, pct)),
      ),
      weights: Array(101).fill(Infinity),
    })),
  );
  const arrive = (stop, { offer, fills, weights }, pct, buyPct, weight) => {
    const whole = Math.floor(pct);
    const spared =
      fills[whole] + (pct - whole) * (fills[whole + 1] - fills[whole]);
    const total =
      weight +
      scales.noBackup(stop, offer, pct) -
      spared +
      (pct + buyPct > 100 + 1e-9 ? PAST_CAP : 0);
    const place = Math.min(100, Math.ceil(pct + buyPct - 1e-9));
    weights[place] = Math.min(weights[place], total);
    return total;
  };

  let least = Infinity;
  stops.forEach((stop, from) => {
    const enough = enoughPct(trip, stop);
    const last = (offer, pct) =>
      scales.fill(offer, pct) + scales.pastCap(pct) + scales.finish(stop, pct);
    const leaving = Array(101).fill(Infinity);
    for (const arrival of arrivals[from]) {
      const { offer, fills, weights } = arrival;
      weights.forEach((weight, pct) => {
        if (weight < least)
          least = Math.min(least, weight + last(offer, Math.max(pct, enough)));
      });
      const first = asFirst(trip, stop, offer);
      if (first && first.pct <= 99) {
        const isEnough =
          car.amountPct > 0 &&
          first.pct + car.amountPct <= 100 &&
          finishes(trip, stop, first.pct + car.amountPct);
        const buyPct = isEnough
          ? car.amountPct
          : Math.max(car.amountPct, car.leastPct);
        const weight = arrive(
          stop,
          arrival,
          first.pct,
          buyPct,
          scales.firstCall(stop, offer, first),
        );
        const leavePct = Math.min(100, Math.max(first.pct + buyPct, enough));
        least = Math.min(
          least,
          weight + last(offer, leavePct) + scales.credit(stop, leavePct),
        );
      }
      for (
        let pct = 0, sofar = Infinity;
        pct < enough || (pct === 100 && enough === 100);
        pct++
      ) {
        sofar = Math.min(sofar, weights[pct]);
        leaving[pct] = Math.min(
          leaving[pct],
          sofar + fills[pct] + scales.pastCap(pct),
        );
      }
    }
    if (leaving.every(weight => weight === Infinity)) return;
    partsBetween(trip, stop, stops).forEach((parts, to) => {
      const closeWeight = parts && scales.closeStops(parts);
      for (let leavePct = 100; parts && leavePct >= 0; leavePct--) {
        if (leaving[leavePct] === Infinity) continue;
        const { pct, weight } = scales.drive(parts, leavePct);
        if (weight === Infinity) break;
        for (const arrival of arrivals[to])
          arrive(
            stops[to],
            arrival,
            pct,
            car.leastPct,
            leaving[leavePct] + weight + closeWeight + arrival.callWeight,
          );
      }
    });
  });
  return least;
}

/** The weight of a reply's own trip, and the level at which it reaches each stop and the destination. */
export function weighOption(trip, market, option) {
  const { car, request } = trip;
  const scales = scalesOf(trip, market, 0.06);
  const visits = [option, ...option.furtherStops];
  const arrivalPcts = [];
  let [weight, from, leavePct] = [0, null, request.levelPct];
  for (const visit of visits) {
    const stop = trip.stops.find(
      ({ station, section }) =>
        station.id === visit.stopStationId && section === visit.section,
    );
    const offer = stop.offers
      .filter(
        each =>
          each.unitPriceWon === visit.unitPriceWon &&
          each.ratedKw === visit.chargerKw,
      )
      .reduce((best, each) => (each.isFree && !best.isFree ? each : best));
    let pct;
    if (from) {
      const [parts] = partsBetween(trip, from, [stop]);
      const driven = scales.drive(parts, leavePct);
      ({ pct } = driven);
      weight +=
        driven.weight +
        scales.closeStops(parts) +
        scales.laterCall(stop, offer);
    } else {
      const first = asFirst(trip, stop, offer);
      ({ pct } = first);
      weight += scales.firstCall(stop, offer, first);
    }
    const buyPct = (100 * visit.buyAmount) / car.capacity;
    const leastPct = from
      ? car.leastPct
      : Math.max(
          car.amountPct,
          visits.length > 1 || !car.amountPct ? car.leastPct : 0,
        );
    leavePct = pct + buyPct;
    weight +=
      scales.fill(offer, leavePct) -
      scales.fill(offer, pct) +
      scales.pastCap(leavePct) +
      scales.noBackup(stop, offer, pct);
    if (buyPct < leastPct - 0.06) weight += PAST_CAP;
    arrivalPcts.push(pct);
    from = stop;
  }
  return {
    weight:
      weight +
      scales.finish(from, leavePct) +
      (visits.length === 1 ? scales.credit(from, leavePct) : 0),
    arrivalPcts: [...arrivalPcts, walk(trip.across(from, null), leavePct).pct],
  };
}
