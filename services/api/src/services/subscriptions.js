import { writeRows } from '../database/bulk.js';
import { writeAsUser } from './accounts.js';

const REGION = { userId: 'uuid', regionCode: 'text' };
const MODEL = {
  userId: 'uuid',
  position: 'int',
  modelCode: 'text',
  modelName: 'text',
};

/** Replaces the regions and car models that a user hears about. Only later events alert. */
export const replaceSubscriptions = (db, userId, { subsidyRegions, models }) =>
  writeAsUser(db, userId, async trx => {
    const regionCodes = [...new Set(subsidyRegions)];
    for (const table of ['subsidySubscriptions', 'modelSubscriptions'])
      await trx.deleteFrom(table).where('userId', '=', userId).execute();
    await writeRows(
      trx,
      'subsidySubscriptions',
      REGION,
      regionCodes.map(regionCode => ({ userId, regionCode })),
    );
    await writeRows(
      trx,
      'modelSubscriptions',
      MODEL,
      models.map(({ modelCode, modelName }, position) => ({
        userId,
        position,
        modelCode: modelCode || null,
        modelName,
      })),
    );
    return { subsidyRegions: regionCodes, models };
  });
