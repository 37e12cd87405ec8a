import { koreanHour, MINUTE_MS } from '#rules';
import { between, chance, noise, wholeBetween } from './noise.js';

const NATIONAL_WON = { gasoline: 1665, premium: 1905, diesel: 1545, lpg: 1010 };

const wave = (day, periodDays, ...keys) =>
  Math.sin(2 * Math.PI * (day / periodDays + noise(...keys)));

/** A station's price on `day`, counted from the day when the world was made. It reprices every few days. */
export function priceWon({ id, markupWon }, fuelType, day) {
  const everyDays = wholeBetween(2, 9, id, 'every');
  const shift = wholeBetween(0, everyDays - 1, id, 'shift');
  const setOn = Math.floor((day + shift) / everyDays) * everyDays - shift;
  const market =
    45 * wave(setOn, 290, 'crude') + 16 * wave(setOn, 67, fuelType);
  const scale = fuelType === 'lpg' ? 0.5 : 1;
  const own = markupWon + between(-6, 6, id, fuelType, setOn);
  return Math.round(NATIONAL_WON[fuelType] + scale * (market + own));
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
