// From a published row to the fields of a vehicle. What the row does not say is left out.
import { VEHICLE_RANGES } from '#rules';
import { isElectricOnly } from './charging.js';
import { FUELS, splitDrives } from './drives.js';

// The lists have no column for the class. The electric Casper is too long for it.
const LIGHT_CARS =
  /(?<![가-힣a-z])(더뉴|올뉴|뉴)?(모닝|레이|스파크|마티즈|다마스|라보|morning|ray|spark|(캐스퍼|casper)(?!.*(ev|일렉트릭|electric)))(?![가-힣a-z])/i;

/** No plug-in hybrid goes this far on a charge, and no EV has a label this high. */
const ELECTRIC = { leastRangeKm: 150, mostKmPerKWh: 8 };

/** Hydrogen's label is in km/kg, at about 90. */
export const isHydrogen = (name, { fuel, economy }) =>
  /수소|hydrogen|fcev|넥쏘|nexo/i.test(fuel + name) || economy > 60;

const drivesOf = name => splitDrives(name).drives;

function powertrainOf(name, { fuel, economy, rangeKm }) {
  const drives = drivesOf(name);
  if (/^(전기|electric(ity)?)$/i.test(fuel)) return 'EV';
  if (/전기|electric/i.test(fuel) || drives.includes('plugIn')) return 'PHEV';
  if (rangeKm)
    return !fuel &&
      (rangeKm >= ELECTRIC.leastRangeKm || economy < ELECTRIC.mostKmPerKWh)
      ? 'EV'
      : 'PHEV';
  if (!fuel && drives.includes('electric')) return 'EV';
  return drives.includes('hybrid') || /하이브리드/.test(fuel) ? 'HEV' : 'ICE';
}

function fuelTypeOf(name, fuel = '') {
  const fuelsIn = text => drivesOf(text).filter(drive => FUELS.includes(drive));
  return fuelsIn(fuel)[0] ?? fuelsIn(name)[0];
}

/** Those of `figures` that are given, and that a vehicle may have. */
const usable = (name, figures) =>
  Object.fromEntries(
    Object.entries({ ...figures, isLightCar: LIGHT_CARS.test(name) }).filter(
      ([field, value]) => {
        const range = VEHICLE_RANGES[field];
        return value && (!range || (value >= range.min && value <= range.max));
      },
    ),
  );

/** The published file has no column for the fuel, so the name and the range on a charge tell it. */
export function economyFigures(name, label) {
  const powertrain = powertrainOf(name, label);
  if (powertrain === 'EV')
    return usable(name, { powertrain, kmPerKWh: label.economy });
  // A plug-in hybrid's row may give its electric label in place of that for fuel.
  const isForFuel =
    powertrain !== 'PHEV' || label.economy >= ELECTRIC.mostKmPerKWh;
  return usable(name, {
    powertrain,
    fuelType: fuelTypeOf(name, label.fuel),
    kmPerL: isForFuel && label.economy,
  });
}

/** Efficiency is rounded down, so that battery times efficiency is never beyond the official range. */
export const rangeFigures = (
  name,
  { batteryKWh, warmKm, coldKm, peakKw, fastChargeMin },
) =>
  usable(name, {
    powertrain: drivesOf(name).includes('plugIn') ? 'PHEV' : 'EV',
    batteryKWh,
    kmPerKWh: Math.floor((10 * warmKm) / batteryKWh) / 10,
    coldRangePct: Math.round((100 * coldKm) / warmKm),
    maxDcKw: peakKw,
    fastChargeMin,
  });

/** What the name alone tells of a model that has no figures. Every subsidised model is an EV. */
export function namedFigures(name, { isSubsidised }) {
  const drives = drivesOf(name);
  const fuels = drives.filter(drive => FUELS.includes(drive));
  const isElectric = isSubsidised || isElectricOnly(name);
  if (isHydrogen(name, { fuel: '' }) || !(isElectric || drives.length > 0))
    return undefined;
  const powertrain = powertrainOf(name, { fuel: isElectric ? '전기' : '' });
  return usable(name, {
    powertrain,
    fuelType: powertrain !== 'EV' && fuels.length === 1 && fuels[0],
  });
}
