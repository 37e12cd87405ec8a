import {
  hasFastConnector,
  plugsIn,
  usesFuel,
  vehicleFiguresSchema,
  vehicleRangePct,
} from '#rules';
import { isSet } from '@/utils/isSet';

/** The kinds of station at which a vehicle can stop. */
export const stopKindsOf = vehicle =>
  [usesFuel(vehicle) && 'fuel', plugsIn(vehicle) && 'charge'].filter(Boolean);

/** 'fast' or 'any'. A car with no fast connector has no choice. */
export const speedFor = (vehicle, chosen) =>
  plugsIn(vehicle) && hasFastConnector(vehicle) ? (chosen ?? 'fast') : 'any';

/** The station filters that are set and that apply to this vehicle. */
export const filtersFor = (vehicle, limits) =>
  Object.fromEntries(
    stopKindsOf(vehicle)
      .flatMap(kind => Object.entries(limits[kind]))
      .filter(([, value]) => isSet(value)),
  );

/** The fields of a plan request that the driver's speed and limits decide. */
export const requestLimits = (vehicle, { speed, limits }) => ({
  filters: {
    ...filtersFor(vehicle, limits),
    ...(speedFor(vehicle, speed) === 'fast' && { speed: 'fast' }),
  },
  maxAddedMin: limits.maxAddedMin ?? undefined,
});

export const planRequest = ({ vehicle, origin, draft, levels, card }) => ({
  origin,
  destination: draft.destination,
  ...levels,
  vehicle: vehicleFiguresSchema.cast(vehicle, { stripUnknown: true }),
  rangePct: vehicleRangePct(vehicle, Date.now()),
  card: (plugsIn(vehicle) && card) || undefined,
  ...requestLimits(vehicle, draft),
});

/** The `{ levelPct, targetPct }` that a stop of this kind counts from. */
export const levelsFor = (request, kind) =>
  (kind === 'charge' && request.battery) || request;

export const placeKey = ({ lat, lng }) => `${lat},${lng}`;
