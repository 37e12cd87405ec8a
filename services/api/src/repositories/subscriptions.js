import { writeRows } from '../database/bulk.js';

const SESSION = { userId: 'uuid', sessionId: 'uuid' };
const REGION = { ...SESSION, regionCode: 'text' };
const MODEL = {
  ...SESSION,
  position: 'int',
  modelCode: 'text',
  modelName: 'text',
};

export async function deleteSubscriptions(trx, { userId, sessionId }) {
  for (const table of ['subsidySubscriptions', 'modelSubscriptions'])
    await trx
      .deleteFrom(table)
      .where('userId', '=', userId)
      .where('sessionId', '=', sessionId)
      .execute();
}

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
