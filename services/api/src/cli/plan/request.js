import { hasFastConnector, planRequestSchema } from '#rules';
import { validated } from '../../platform/http/validated.js';

const DEFAULT_CONNECTORS = ['dcCombo', 'acSlow'];
const POSITION = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;
const VISIT_TERM = /,\s*(stay|leave)\s*=([^,]*)/g;

/** The flag behind each part of a request, so that a refusal names what the user typed. */
const FLAGS = {
  'origin.heading': '--heading',
  origin: '--from',
  destination: '--to',
  via: '--via',
  levelPct: '--level',
  cruiseKmh: '--cruise',
  'vehicle.fastChargeMin': '--fast-charge',
  targetPct: '--target',
  'battery.levelPct': '--battery-level',
  'battery.targetPct': '--battery-target',
  'vehicle.fuelType': '--fuel',
  'vehicle.tankL': '--tank',
  'vehicle.kmPerL': '--economy',
  'vehicle.batteryKWh': '--battery',
  'vehicle.kmPerKWh': '--efficiency',
  'vehicle.connectors': '--connectors',
  'vehicle.maxDcKw': '--max-dc',
  'vehicle.maxAcKw': '--max-ac',
  departAt: '--depart',
  reservePct: '--reserve',
  arrivePct: '--arrive',
  rangePct: '--range',
  homeWonPerKWh: '--home-price',
  'filters.minKw': '--min-kw',
  maxAddedMin: '--max-added',
  card: '--card',
  'filters.brands': '--brands',
  'filters.operators': '--operators',
  pick: '--pick',
  avoidStationIds: '--avoid',
};

function powertrainOf({
  powertrain,
  fuel,
  tank,
  economy,
  battery,
  efficiency,
}) {
  if (powertrain) return powertrain;
  if (!battery && !efficiency) return 'ICE';
  return fuel || tank || economy ? 'PHEV' : 'EV';
}

function cardOf({ card }) {
  if (!card) return undefined;
  return card === 'ministry'
    ? { type: 'ministry' }
    : { type: 'member', operator: card };
}

/** `{ lat, lng }` for text of that form; undefined for a name. */
export function readPosition(text) {
  const [, lat, lng] = POSITION.exec(text) ?? [];
  return lat && { lat: Number(lat), lng: Number(lng) };
}

/** The places that the flags name, in the order of the trip: `{ text, stayMin, leavePct }`. */
export function placesIn(flags) {
  const places = [flags.from, ...(flags.via ?? []), flags.to].map(typed => {
    const { stay, leave } = Object.fromEntries(
      [...typed.matchAll(VISIT_TERM)].map(([, term, value]) => [term, value]),
    );
    return {
      text: typed.replace(VISIT_TERM, ''),
      stayMin: stay,
      leavePct: leave,
    };
  });
  if (flags.return) places.push(places[0]);
  if (
    [places[0], places.at(-1)].some(
      end => (end.stayMin ?? end.leavePct) !== undefined,
    )
  )
    throw new Error(
      'A stay or a level to leave with goes with --via, or with --to and --return.',
    );
  return places;
}

/** A refusal, worded by the flag behind its field. */
function refusalOf(cause, flags) {
  const [, index, term] = /^via\[(\d+)]\.(stay|leave)?/.exec(cause.field) ?? [];
  const part = Object.keys(FLAGS).find(name => cause.field?.startsWith(name));
  const typed = flags.via?.[index];
  const viaFlag = [typed ? `--via ${typed}` : '--to', term]
    .filter(Boolean)
    .join(': ');
  return new Error(
    cause.message.replace(cause.field, index ? viaFlag : FLAGS[part]),
    { cause },
  );
}

/** The plan request for the command's flags through `places`, or an error that names the bad flag. */
export function requestFrom(flags, places) {
  const connectors = flags.connectors ?? DEFAULT_CONNECTORS;
  const speed =
    flags.speed ?? (hasFastConnector({ connectors }) ? 'fast' : 'any');
  const hasBatteryPair = flags.batteryLevel || flags.batteryTarget;
  const request = {
    origin: { ...places[0], heading: flags.heading },
    via: places.slice(1, -1),
    destination: places.at(-1),
    levelPct: flags.level,
    targetPct: flags.target,
    battery: hasBatteryPair && {
      levelPct: flags.batteryLevel ?? flags.level,
      targetPct: flags.batteryTarget ?? flags.target,
    },
    vehicle: {
      powertrain: powertrainOf(flags),
      fuelType: flags.fuel,
      tankL: flags.tank,
      kmPerL: flags.economy,
      batteryKWh: flags.battery,
      kmPerKWh: flags.efficiency,
      connectors,
      maxDcKw: flags.maxDc,
      maxAcKw: flags.maxAc,
      fastChargeMin: flags.fastCharge,
      isLightCar: flags.lightCar,
    },
    prefer: flags.prefer,
    avoidTolls: flags.avoidTolls,
    cruiseKmh: flags.cruise,
    reservePct: flags.reserve,
    arrivePct: flags.arrive,
    rangePct: flags.range,
    homeWonPerKWh: flags.homePrice,
    departAt: flags.depart,
    card: cardOf(flags),
    filters: {
      speed: speed === 'any' ? undefined : speed,
      minKw: flags.minKw,
      brands: flags.brands,
      self: flags.self,
      operators: flags.operators,
    },
    maxAddedMin: flags.maxAdded,
    pick: { recommended: flags.pick, highway: flags.pick },
    avoidStationIds: flags.avoid,
  };
  try {
    return validated(planRequestSchema, request);
  } catch (cause) {
    throw refusalOf(cause, flags);
  }
}
