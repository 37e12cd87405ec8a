import { writeRows } from '../../platform/database/bulk.js';
import { deleteSubscriptions } from '../accounts/index.js';

const SESSION = { userId: 'uuid', sessionId: 'uuid' };
const REGION = { ...SESSION, regionCode: 'text' };
const MODEL = {
  ...SESSION,
  position: 'int',
  modelCode: 'text',
  modelName: 'text',
};

export async function replaceSubscriptions(
  trx,
  session,
  { subsidyRegions, models },
) {
  const regions = [...new Set(subsidyRegions)].map(regionCode => ({
    ...session,
    regionCode,
  }));
  const cars = models.map(({ modelCode, modelName }, position) => ({
    ...session,
    position,
    modelCode: modelCode || null,
    modelName,
  }));
  await deleteSubscriptions(trx, session);
  await writeRows(trx, 'subsidySubscriptions', REGION, regions);
  await writeRows(trx, 'modelSubscriptions', MODEL, cars);
}
