import { needConfirming } from '../../importing/held.js';
import { describeDoubt } from '../../importing/positions.js';
import { mustExist } from '../../platform/database/mustExist.js';
import { PAGE_SIZE, paged, wordsOf } from '../../platform/database/paging.js';
import { markEdited } from './positionImporter.js';
import { saveFuelPositions } from './positions.js';

// From memory: the database takes half a second to place every station, and this is searched while typing.
export function listFuelStations(_db, { page, q, all }, { fuel }) {
  const words = wordsOf(q);
  const found = [
    ...fuel.unplaced,
    ...fuel.stations.filter(({ approximate }) => all || approximate),
  ]
    .filter(({ id, name, address }) => {
      const text = `${id} ${name} ${address}`.toLowerCase();
      return words.every(word => text.includes(word));
    })
    .sort(
      (a, b) => (a.lat !== null) - (b.lat !== null) || (a.id < b.id ? -1 : 1),
    );
  return paged(found.length, page, first =>
    found
      .slice(first, first + PAGE_SIZE)
      .map(({ id, name, brandName, address, lat, lng, approximate }) => ({
        id,
        name,
        brandName,
        address,
        lat,
        lng,
        approximate,
      })),
  );
}

export async function placeStation(trx, stationId, { confirm, ...position }) {
  await mustExist(trx, 'fuelStations', stationId);
  const { address } = await trx
    .selectFrom('fuelStations')
    .select('address')
    .where('id', '=', stationId)
    .executeTakeFirst();
  needConfirming(describeDoubt(position, address), { confirm });
  await saveFuelPositions(trx, [{ stationId, ...position }], {
    asOf: new Date(),
  });
  await markEdited(trx, stationId);
}
