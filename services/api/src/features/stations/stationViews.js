// Mirrored stations as the API shows them.
import { currentStatus, isoTime } from '#rules';

export function fuelStationView({ district, confirmedAtMs, ...station }) {
  return station;
}

const chargerViews = (station, now) =>
  station.chargers.map(charger => ({
    id: charger.id,
    speed: charger.speed,
    kw: charger.kw,
    connectors: charger.connectors,
    status: currentStatus(charger, now),
    statusAt: isoTime(charger.statusAt),
    restricted: charger.restricted,
  }));

export const stationView = (station, now) =>
  station.kind === 'fuel'
    ? fuelStationView(station)
    : { ...station, chargers: chargerViews(station, now) };

export const chargersView = (station, now) => ({
  stationId: station.id,
  asOf: isoTime(now),
  chargers: chargerViews(station, now),
});
