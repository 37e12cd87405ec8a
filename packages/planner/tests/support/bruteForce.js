// The planning rules once more, written for plainness: ordinary station objects, every station of the
// country looked at, every pair in the corridor routed and every whole percent tried. It shares only the roads with the planner.
import { attachEnd, attachStop, describeSpot, NO_SPOT } from '#roads';
import {
  chargeMinutes,
  chargeOffers,
  corridorOf,
  fuelOffers,
  isOpen,
  koreanClock,
  straightKm,
  waitMinutes,
} from './plainRules.js';

/** A score is won, plus these for what no sum of money excuses. */
export const STOP = 1e8;
const [PAST_CAP, BELOW_ARRIVE, BELOW_RESERVE, SLOW] = [2e9, 4e10, 8e11, 16e12];
const SLACK = 1e-9;

function storesOf(request, departAt) {
  const { vehicle, battery } = request;
  const month = koreanClock(departAt).getUTCMonth() + 1;
  const coldPct = { 11: 90, 12: 80, 1: 80, 2: 80, 3: 90 }[month] ?? 100;
  const isHybrid = vehicle.powertrain === 'PHEV';
  const hasTarget = Boolean(
    request.targetPct ?? (isHybrid && battery?.targetPct),
  );
  const store = (
    kind,
    capacity,
    economy,
    { levelPct, targetPct },
    rangePct,
  ) => {
    if (isHybrid && (hasTarget || kind === 'charge')) targetPct ??= 100;
    return {
      kind,
      capacity,
      economy,
      levelPct,
      targetPct,
      km: (capacity * economy * rangePct) / 10_000,
      capPct: kind === 'fuel' ? 100 : Math.max(80, targetPct ?? 0),
    };
  };
  const stores = [
    vehicle.tankL &&
      store(
        'fuel',
        vehicle.tankL,
        vehicle.kmPerL,
        request,
        isHybrid ? 100 : (request.rangePct ?? 100),
      ),
    vehicle.batteryKWh &&
      store(
        'charge',
        vehicle.batteryKWh,
        vehicle.kmPerKWh,
        (isHybrid && battery) || request,
        request.rangePct ?? coldPct,
      ),
  ];
  return { stores: stores.filter(Boolean), hasTarget };
}

/** The corridor's stations of one kind that have an offer, with their figures by road. */
function stopsAlong(
  { graph, query, stations, request, terms, ends },
  weighting,
  direct,
  kind,
) {
  const offersOf = station =>
    request.avoidStationIds?.includes(station.id)
      ? []
      : (kind === 'fuel' ? fuelOffers : chargeOffers)(station, request, terms);
  const stops = stations[kind]
    .filter(corridorOf(direct.path))
    .flatMap(station => {
      const offers = offersOf(station);
      if (offers.length === 0) return [];
      const spot = attachStop(graph, station);
      const there = query.from(weighting, ends[0], [spot]);
      const onward = query.to(weighting, ends[1], [spot]);
      const through = figure =>
        there[figure][0] + onward[figure][0] - direct[figure];
      const detourKm = Math.max(0, Math.round(through('metres'))) / 1000;
      const addedMin = Math.max(0, Math.round(through('seconds') / 6)) / 10;
      if (!Number.isFinite(detourKm) || addedMin > request.maxAddedMin)
        return [];
      return {
        station,
        spot,
        offers,
        detourKm,
        addedMin,
        toStopKm: Math.round(there.metres[0]) / 1000,
        toStopMin: Math.round(there.seconds[0]) / 60,
        onwardKm: Math.round(onward.metres[0]) / 1000,
        onwardMin: Math.round(onward.seconds[0]) / 60,
        staysOnHighway:
          direct.expresswayMetres > 0 &&
          describeSpot(graph, spot).onExpressway &&
          detourKm < 1.5 &&
          through('offExpresswayMetres') <= (station.isHighway ? 500 : 50),
      };
    });
  return { stops, offersOf };
}

const remembered = work => {
  const known = new Map();
  return key => (known.has(key) ? known : known.set(key, work(key))).get(key);
};

/** Every trip of one option. */
function tripsOf(setting, optionKind, weighting, direct) {
  const { graph, query, stations, request, terms, extraTollAt } = setting;
  const { stores, hasTarget } = storesOf(request, terms.departAt);
  const [main] = stores;
  const directKm = Math.round(direct.metres) / 1000;
  const markets = remembered(kind =>
    stopsAlong(setting, weighting, direct, kind),
  );
  const startKm = stores.reduce(
    (km, store) => km + store.levelPct * store.km,
    0,
  );
  const reserve = request.reservePct ?? 10;
  const wanted = Math.max(reserve, request.arrivePct ?? 0);
  const minuteWon = { cheapest: 20, quickest: 2000 }[request.prefer] ?? 170;
  const avoidWon = minutes => minutes * Math.max(170, minuteWon);
  const isOpenAfter = (station, minutes) =>
    isOpen(station, terms.departAt + 60_000 * minutes);

  const belowWanted = pct =>
    wanted - pct > SLACK ? BELOW_ARRIVE + avoidWon(10) * (wanted - pct) : 0;
  const belowReserve = pct =>
    reserve - pct > SLACK
      ? BELOW_RESERVE +
        avoidWon(reserve - pct + 9 * Math.max(0, reserve / 2 - pct))
      : 0;
  const arrivalScore = (fromKm, km) => {
    const pct = (fromKm - km) / main.km;
    const isAllowed = pct >= reserve - SLACK || km <= 0.9 * fromKm + SLACK;
    return isAllowed ? belowReserve(pct) : Infinity;
  };
  const lastLegScore = (fromKm, km, minutes) =>
    minuteWon * minutes +
    arrivalScore(fromKm, km) +
    belowWanted(Math.max(reserve, (fromKm - km) / main.km));

  const legsFrom = remembered(from => {
    const onward = markets(main.kind).stops.filter(
      to =>
        to.toStopKm > from.toStopKm &&
        to.onwardKm < from.onwardKm &&
        straightKm(from.station, to.station) > 0.3 &&
        isOpenAfter(to.station, to.toStopMin),
    );
    const { metres, seconds } = query.between(
      weighting,
      from.spot,
      onward.map(to => to.spot),
    );
    return onward.map((to, at) => ({
      to,
      km: Math.round(metres[at]) / 1000,
      minutes: Math.round(seconds[at]) / 60,
    }));
  });
  const backupKm = remembered(speed =>
    remembered(stop => {
      const others = stations.charge.filter(
        other =>
          straightKm(stop.station, other) > 0.3 &&
          straightKm(stop.station, other) < 50 &&
          isOpenAfter(other, stop.toStopMin) &&
          markets('charge')
            .offersOf(other)
            .some(offer => speed === 'slow' || offer.speed === 'fast'),
      );
      const spots = others.map(other => attachStop(graph, other));
      return (
        Math.round(
          Math.min(...query.between(weighting, stop.spot, spots).metres),
        ) / 1000
      );
    }),
  );

  /** One call at a stop. `otherKm` is what a plug-in hybrid's other store holds. */
  function callAt(stop, offer, store, otherKm = 0, waitShare = 1) {
    const wonPerPct = ((offer.unitPriceWon ?? 700) * store.capacity) / 100;
    const minutesTo = Array.from({ length: 102 }, (_, pct) =>
      chargeMinutes(request.vehicle, offer, 0, pct),
    );
    const filling = pct => {
      const [below, above] = [minutesTo[pct | 0], minutesTo[(pct | 0) + 1]];
      return (
        wonPerPct * pct + minuteWon * (below + (pct % 1) * (above - below))
      );
    };
    const leaving = pct =>
      filling(pct) +
      (pct > store.capPct + SLACK
        ? PAST_CAP + avoidWon(3) * (pct - store.capPct)
        : 0);
    const rangeKm = pct => otherKm + pct * store.km;
    const stopping =
      (hasTarget ? STOP : 0) +
      (offer.isFallback ? SLOW : 0) +
      minuteWon * (5 + waitShare * waitMinutes(stop.station, offer)) +
      (stop.staysOnHighway ? 0 : (extraTollAt?.(weighting, stop.spot) ?? 0)) +
      (optionKind === 'highway' &&
      direct.expresswayMetres > 0 &&
      !stop.staysOnHighway
        ? avoidWon(90)
        : 0);
    const needsBackup = store.kind === 'charge' && stores.length === 1;
    const enoughPct = (stop.onwardKm + wanted * main.km - otherKm) / store.km;

    const call = {
      enoughPct,
      wonPerPct,
      leastAmongSeveral: pct =>
        Math.max(pct + 1, Math.min(store.capPct, pct + 10)),
      arriving: pct =>
        stopping -
        filling(pct) +
        (needsBackup && backupKm(offer.speed)(stop) > 0.9 * rangeKm(pct)
          ? avoidWon(15)
          : 0),
      finishing(leastPct) {
        const pct = Math.min(100, Math.max(leastPct, enoughPct));
        return (
          leaving(pct) +
          lastLegScore(rangeKm(pct), stop.onwardKm, stop.onwardMin)
        );
      },
      driving: (pct, { km, minutes }) =>
        leaving(pct) +
        minuteWon * minutes +
        (km < 30 ? avoidWon(20) : 0) +
        arrivalScore(rangeKm(pct), km),
      arrivalPct: (pct, { km }) => (rangeKm(pct) - km) / main.km,
      goingOn(pct) {
        let least = Infinity;
        for (const leg of legsFrom(stop)) {
          const driving = call.driving(pct, leg);
          const arrivalPct = call.arrivalPct(pct, leg);
          if (driving === Infinity || arrivalPct > 99) continue;
          for (const next of callsAt(leg.to))
            least = Math.min(
              least,
              driving +
                next.arriving(arrivalPct) +
                next.best(next.leastAmongSeveral(arrivalPct)),
            );
        }
        return least;
      },
      best: (leastPct, leastToGoOn = leastPct) =>
        Math.min(
          call.finishing(leastPct),
          goingOnFrom(Math.ceil(leastToGoOn - SLACK)),
        ),
    };
    const goingOnFrom = remembered(pct =>
      pct > 100 ? Infinity : Math.min(call.goingOn(pct), goingOnFrom(pct + 1)),
    );
    return Object.assign(call, { offer });
  }
  const callsAt = remembered(stop =>
    stop.offers.map(offer => {
      const call = callAt(stop, offer, main);
      const shortcutKm = Math.max(0, directKm - stop.toStopKm - stop.onwardKm);
      const tokenStop =
        (shortcutKm / main.km) * call.wonPerPct +
        (!offer.isFree && stop.toStopKm <= 0.9 * startKm + SLACK
          ? avoidWon(20)
          : 0);
      return { ...call, arriving: pct => tokenStop + call.arriving(pct) };
    }),
  );

  function firstStop(stop, offer, store) {
    const { toStopKm } = stop;
    const battery = stores.find(({ kind }) => kind === 'charge');
    const batteryKm = Math.max(
      0,
      (battery ? battery.levelPct * battery.km : 0) - toStopKm,
    );
    const ownKm =
      store.kind === 'charge' ? batteryKm : startKm - toStopKm - batteryKm;
    const pct = ownKm / store.km;
    const waitShare = Math.min(1, stop.toStopMin / 30);
    const buyPct = store.targetPct ? store.targetPct - store.levelPct : 1;
    const call = callAt(
      stop,
      offer,
      store,
      startKm - toStopKm - ownKm,
      waitShare,
    );
    const amount = (buyPct * store.capacity) / 100;
    const leavePct = Math.max(
      pct + buyPct,
      Math.min(store.capPct, call.enoughPct),
    );
    const arriving = () =>
      minuteWon * stop.toStopMin +
      (hasTarget ? 0 : belowReserve((startKm - toStopKm) / main.km)) +
      call.arriving(pct);
    return {
      ...stop,
      ...offer,
      id: stop.station.id,
      kind: store.kind,
      fits: pct + buyPct <= 100 + SLACK,
      costWon:
        offer.unitPriceWon &&
        Math.round(
          (amount + stop.detourKm / store.economy) * offer.unitPriceWon,
        ),
      delayTenths:
        Math.round(10 * stop.addedMin) +
        Math.round(
          10 *
            (chargeMinutes(request.vehicle, offer, pct, leavePct) +
              waitShare * waitMinutes(stop.station, offer)),
        ),
      endsAlone: !offer.isFallback && call.finishing(pct + buyPct) < STOP,
      score: () =>
        arriving() +
        (store.targetPct
          ? Math.min(call.best(pct + buyPct), call.goingOn(pct + buyPct))
          : call.best(
              pct + buyPct,
              store.kind === 'charge' ? call.leastAmongSeveral(pct) : pct + 1,
            )),

      /** The score of a plan's own stops and levels. */
      replay(visits) {
        let [score, at, here, leastPct] = [
          arriving(),
          stop,
          call,
          pct + buyPct,
        ];
        visits.slice(1).forEach((visit, before) => {
          const shown = visits[before].leaveLevelPct;
          const isLeast =
            before === 0 &&
            store.targetPct &&
            Math.abs(shown - leastPct) < 0.051;
          const leg = legsFrom(at).find(
            ({ to }) => to.station.id === visit.stopStationId,
          );
          const options = isLeast
            ? [leastPct, Math.ceil(leastPct)]
            : [Math.round(shown)];
          const leavePct = options.find(
            each => here.driving(each, leg) < Infinity,
          );
          const arrivalPct = here.arrivalPct(leavePct, leg);
          score += here.driving(leavePct, leg);
          here = callsAt(leg.to).find(({ offer }) => isOfferOf(visit, offer));
          score += here.arriving(arrivalPct);
          [at, leastPct] = [leg.to, here.leastAmongSeveral(arrivalPct)];
        });
        return score + here.finishing(leastPct);
      },
    };
  }

  const firsts = stores
    .filter(store => store.targetPct !== store.levelPct)
    .flatMap(store =>
      markets(store.kind)
        .stops.filter(
          stop =>
            stop.toStopKm <= 0.9 * startKm + SLACK &&
            isOpenAfter(stop.station, stop.toStopMin),
        )
        .flatMap(stop =>
          stop.offers
            .filter(offer => offer.isFree)
            .slice(0, hasTarget ? 1 : undefined)
            .map(offer => firstStop(stop, offer, store)),
        ),
    )
    .filter(first => first.fits);
  const noStopScore = hasTarget
    ? Infinity
    : arrivalScore(startKm, directKm) +
      lastLegScore(startKm, directKm, Math.round(direct.seconds) / 60);
  return {
    kind: optionKind,
    weighting,
    hasTarget,
    directKm,
    firsts,
    noStopScore,
    directWon: (minuteWon * direct.seconds) / 60,
  };
}

/** Highway-first takes the recommended roads where its own are the same, or far slower. */
export const highwayWeighting = (fastest, { seconds, metres }) =>
  seconds > 1.3 * fastest.seconds ||
  (seconds === fastest.seconds && metres === fastest.metres)
    ? 'fastest'
    : 'expressway';

export const isOfferOf = (visit, offer) =>
  offer.unitPriceWon === visit.unitPriceWon &&
  offer.ratedKw === visit.chargerKw &&
  offer.speed === visit.chargerSpeed;

/**
 * For each option: its eligible `firsts`, each of which can `score()` its best trip and `replay` a
 * plan's. `stations` are what `buildWorld` takes. `extraTollAt(weighting, spot)` is optional.
 */
export function bruteForce({ graph, query, stations, now, ...more }, request) {
  const ends = [request.origin, request.destination].map(end =>
    attachEnd(graph, end),
  );
  const fastest = !ends.includes(NO_SPOT) && query.route('fastest', ...ends);
  if (!fastest) return [];
  const expressway = query.route('expressway', ...ends);
  const departAt = request.departAt ? Date.parse(request.departAt) : now;
  const terms = { now, departAt, rates: stations.rates };
  const setting = { graph, query, stations, request, terms, ends, ...more };
  return [
    tripsOf(setting, 'recommended', 'fastest', fastest),
    highwayWeighting(fastest, expressway) === 'fastest'
      ? tripsOf(setting, 'highway', 'fastest', fastest)
      : tripsOf(setting, 'highway', 'expressway', expressway),
  ];
}
