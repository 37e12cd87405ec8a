// Sets a reply's option beside the oracle. It throws where the reply is wrong, and reports what a test may count.
import assert from 'node:assert/strict';
import {
  admittedByCost,
  leastWeight,
  PAST_CAP,
  weighOption,
} from './bruteForce.js';
import { chargeOffers, isOpen, straightKm } from './plainRules.js';
import { plainTrip, weightingsFor } from './plainTrip.js';

export const visitsOf = option =>
  option.stop ? [option, ...option.furtherStops] : [];

/** The plain trip on the roads that an option took. */
export function tripOf(world, request, option) {
  const trip = weightingsFor(world, request, option.kind)
    .map(weightings => plainTrip(world, request, weightings))
    .find(
      ({ directs }) =>
        Math.abs(
          directs.reduce((sum, { km }) => sum + km, 0) - option.directKm,
        ) < 0.001,
    );
  assert.ok(trip, 'its direct route is none that the option may take');
  return trip;
}

/** What the weights need to know of the stations as a whole. */
function marketOf({ stations, now }, trip) {
  const { request, car } = trip;
  const prices = stations.fuel
    .map(({ prices }) => prices[request.vehicle.fuelType])
    .filter(Boolean);
  const usable = (car.isElectric ? stations.charge : [])
    .filter(
      station =>
        !request.avoidStationIds?.includes(station.id) && isOpen(station, now),
    )
    .map(station => ({
      station,
      spot: trip.spotOf(station),
      heightM: trip.heightOf(station),
      offers: chargeOffers(station, request, {
        now,
        departAt: now,
        rates: stations.rates,
      }),
    }));
  const findBackupPct = (stop, offer) => {
    const sites = usable.filter(({ station, offers }) => {
      const km = straightKm(station, stop.station);
      return (
        km > 0.3 &&
        km <= 50 &&
        offers.some(({ speed }) => speed === 'fast' || offer.speed === 'slow')
      );
    });
    const [nearest] = trip
      .drives(stop.section, stop, sites)
      .map((drive, at) => ({
        ...drive,
        climbM: sites[at].heightM - stop.heightM,
      }))
      .sort((a, b) => a.km - b.km);
    return nearest?.km < Infinity
      ? car.usedPct(nearest, Math.max(0, nearest.climbM)) / 0.9
      : Infinity;
  };
  return {
    typicalWon: car.isElectric
      ? 350
      : prices.reduce((sum, won) => sum + won, 0) / prices.length,
    backupPctOf: (stop, offer) =>
      (stop[`${offer.speed}BackupPct`] ??= findBackupPct(stop, offer)),
  };
}

/** Where the spec's cost chooses, the stop must be the first that it admits. Gives whether it did choose. */
export function checkByCost(trip, option) {
  const admitted = admittedByCost(trip);
  if (admitted.length === 0) {
    // The cost may still choose among slow chargers, where no fast one will do.
    assert.ok(
      option.chosenBy !== 'cost' || option.chargerSpeed === 'slow',
      'no stop makes the trip on the amount',
    );
    return false;
  }
  const isOnCarriageway = ({ staysOnHighway, costWon }) =>
    staysOnHighway && costWon !== null;
  const { id, costWon } =
    (option.kind === 'highway' && admitted.find(isOnCarriageway)) ||
    admitted[0];
  assert.deepEqual(
    {
      chosenBy: option.chosenBy,
      id: option.stopStationId,
      costWon: option.costWon,
      stops: option.stopCount,
    },
    { chosenBy: 'cost', id, costWon, stops: 1 },
  );
  return true;
}

/**
 * Where the total chooses, the option's levels must be those of its own trip. Gives by how many won it is over the least
 * weight, which is over PAST_CAP for a violation that was avoidable, and that as a share of the trip's total.
 */
export function compareByTotal(world, trip, option) {
  const market = marketOf(world, trip);
  const least = leastWeight(trip, market);
  if (!option.canFinish)
    return {
      overWon: least === Infinity ? 0 : Infinity,
      overShare: least === Infinity ? 0 : 1,
    };
  const { weight, arrivalPcts } = weighOption(trip, market, option);
  const told = [
    ...visitsOf(option).map(visit => visit.arriveLevelPct),
    option.destinationLevelPct,
  ];
  arrivalPcts.forEach((pct, at) =>
    assert.ok(
      Math.abs(pct - told[at]) < 0.2,
      `it arrives on ${pct}%, not ${told[at]}%`,
    ),
  );
  const overWon = weight - least;
  return {
    overWon,
    overShare:
      overWon / Math.abs(((least + PAST_CAP / 2) % PAST_CAP) - PAST_CAP / 2),
  };
}
