import { koreanHour, MINUTE_MS } from '#rules';
import { between, chance, noise, wholeBetween } from './noise.js';

const NATIONAL_WON = { gasoline: 1665, premium: 1905, diesel: 1545, lpg: 1010 };

const wave = (day, periodDays, ...keys) =>
  Math.sin(2 * Math.PI * (day / periodDays + noise(...keys)));

function priceWon({ id, markupWon }, fuelType, day) {
  const market = 45 * wave(day, 290, 'crude') + 16 * wave(day, 67, fuelType);
  const scale = fuelType === 'lpg' ? 0.5 : 1;
  const own = markupWon + between(-6, 6, id, fuelType, day);
  return Math.round(NATIONAL_WON[fuelType] + scale * (market + own));
}

/** A station's prices on each day in a range, day 0 being when the world was made. It reprices every few days. */
export function* dailyPrices(station, firstDay, lastDay) {
  const everyDays = wholeBetween(2, 9, station.id, 'every');
  const shift = wholeBetween(0, everyDays - 1, station.id, 'shift');
  let prices;
  for (let day = firstDay; day <= lastDay; day++) {
    const setOn = Math.floor((day + shift) / everyDays) * everyDays - shift;
    if (!prices || setOn === day)
      prices = Object.fromEntries(
        station.fuelTypes.map(type => [type, priceWon(station, type, setOn)]),
      );
    yield { day, prices };
  }
}

/** A charger's status at epoch ms `time`. Visits last the station's dwell time and follow its congestion. */
export function chargerStatus(
  { id, avgDwellMin, hourlyBusy },
  chargerId,
  time,
) {
  if (chance(0.04, id, chargerId, 'broken')) return 'maintenance';
  if (chance(0.02, id, chargerId, 'silent')) return 'unknown';
  const visitMs = avgDwellMin * MINUTE_MS;
  const shift = noise(id, chargerId, 'shift');
  const visit = Math.floor(time / visitMs + shift);
  const busyPercent = hourlyBusy[koreanHour((visit - shift) * visitMs)];
  return chance(busyPercent / 100, id, chargerId, visit)
    ? 'charging'
    : 'available';
}
