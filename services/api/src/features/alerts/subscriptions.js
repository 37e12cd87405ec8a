import { CONNECTORS } from '#rules';
import { writeRows } from '../../platform/database/bulk.js';
import { deleteSubscriptions } from '../accounts/index.js';

const SESSION = { userId: 'uuid', sessionId: 'uuid' };
const REGION = { ...SESSION, regionCode: 'text' };
const MODEL = {
  ...SESSION,
  position: 'int',
  modelCode: 'text',
  modelName: 'text',
  year: 'int',
  powertrain: 'text',
  fuelType: 'text',
};
const CHARGERS = { ...SESSION, connectors: 'text[]' };

export async function replaceSubscriptions(
  trx,
  session,
  { subsidyRegions, models, connectors = [] },
) {
  const regions = [...new Set(subsidyRegions)].map(regionCode => ({
    ...session,
    regionCode,
  }));
  const cars = models.map((car, position) => ({
    ...car,
    ...session,
    position,
    modelCode: car.modelCode || null,
  }));
  await deleteSubscriptions(trx, session);
  await writeRows(trx, 'subsidySubscriptions', REGION, regions);
  await writeRows(trx, 'modelSubscriptions', MODEL, cars);
  // In one order, so that sessions with the same connectors share an alert.
  const ordered = CONNECTORS.filter(each => connectors.includes(each));
  await writeRows(trx, 'chargerSubscriptions', CHARGERS, [
    { ...session, connectors: ordered },
  ]);
}
