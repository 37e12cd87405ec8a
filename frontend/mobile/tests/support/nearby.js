import { SEOUL } from './samples';

/** What the backend lists around Seoul, cheapest first, for a test to hold the screens to. */
export async function fuelStationsByPrice(
  app,
  { fuelType = 'gasoline', ...query } = {},
) {
  const { stations } = await app.get('/stations/fuel', {
    ...SEOUL,
    radius: 5,
    ...query,
  });
  return stations
    .filter(({ prices }) => prices[fuelType])
    .sort(
      (a, b) =>
        a.prices[fuelType] - b.prices[fuelType] || a.distanceKm - b.distanceKm,
    );
}

export async function chargeStationsByPrice(app, query) {
  const { stations } = await app.get('/stations/charge', {
    ...SEOUL,
    radius: 5,
    connectors: 'dcCombo,acSlow',
    ...query,
  });
  return stations.sort(
    (a, b) =>
      (a.wonPerKWh ?? 1e6) - (b.wonPerKWh ?? 1e6) ||
      a.distanceKm - b.distanceKm,
  );
}
