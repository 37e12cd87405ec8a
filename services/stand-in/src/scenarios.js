import { randomUUID } from 'node:crypto';
import { saveChargerStatuses } from '#api/features/chargers/index.js';
import { saveFuelPrices, saveSanctions } from '#api/features/fuel/index.js';
import { publishInboxItem } from '#api/features/inbox/index.js';
import { saveRecalls } from '#api/features/recalls/index.js';
import { saveSubsidyStatuses } from '#api/features/subsidies/index.js';
import { recordChange } from '#api/platform/changes/recordChange.js';
import { ApiError } from '#api/platform/http/ApiError.js';
import {
  choiceField,
  FUEL_TYPES,
  groupField,
  idField,
  inboxItemSchema,
  REQUIRED,
  requiredNumberField,
  subsidyStatusSchema,
  textField,
  WHOLE_NUMBER,
} from '#rules';
import { sampleRecall } from './world/announcements.js';
import { readWorldState, writeWorldState } from './worldState.js';

const stationSchema = groupField({ stationId: idField().required(REQUIRED) });

async function rowsOrRefusal(trx, table, column, value) {
  const rows = await trx
    .selectFrom(table)
    .selectAll()
    .where(column, '=', value)
    .execute();
  if (rows.length > 0) return rows;
  throw new ApiError(
    404,
    'notFound',
    `The sample world has no "${value}" of that kind.`,
  );
}

async function pin(trx, change) {
  const state = await readWorldState(trx);
  change(state);
  await writeWorldState(trx, state);
}

const everyChargerBecomes = status => ({
  schema: stationSchema,
  async apply(trx, { stationId }, asOf) {
    const chargers = await rowsOrRefusal(
      trx,
      'chargers',
      'stationId',
      stationId,
    );
    await pin(trx, state => (state.pinnedStatus[stationId] = status));
    const moves = chargers.map(({ id }) => ({
      stationId,
      chargerId: id,
      status,
    }));
    await saveChargerStatuses(trx, moves, { asOf });
  },
});

/** Takes away a fuel station's given position, and may leave it as an estimate. */
const positionBecomes = ({ isEstimated }) => ({
  schema: stationSchema,
  async apply(trx, { stationId }) {
    const [{ name, address }] = await rowsOrRefusal(
      trx,
      'fuelStations',
      'id',
      stationId,
    );
    const [{ lat, lng }] = await rowsOrRefusal(
      trx,
      'fuelStationPlaces',
      'id',
      stationId,
    );
    await trx
      .updateTable('fuelPositions')
      .set({ lat: null, lng: null })
      .where('stationId', '=', stationId)
      .execute();
    await trx
      .deleteFrom('fuelEstimates')
      .where('stationId', '=', stationId)
      .execute();
    if (isEstimated)
      await trx
        .insertInto('fuelEstimates')
        .values({ stationId, name, address, chargeStations: 0, lat, lng })
        .execute();
    await recordChange(trx, { type: 'reload', what: 'fuel' });
  },
});

/** The controls that change data: each has a `schema` and `apply(trx, input, asOf)`, whose result is the reply. */
export const SCENARIOS = {
  'lose-position': positionBecomes({ isEstimated: false }),
  'estimate-position': positionBecomes({ isEstimated: true }),
  'fuel-price': {
    schema: stationSchema.shape({
      fuelType: choiceField(FUEL_TYPES).required(REQUIRED),
      won: requiredNumberField({ min: 0, max: 9999 }).integer(WHOLE_NUMBER),
    }),
    async apply(trx, { stationId, fuelType, won }, asOf) {
      await rowsOrRefusal(trx, 'fuelStations', 'id', stationId);
      const prices = { [fuelType]: won };
      await pin(
        trx,
        ({ pinnedWon }) =>
          (pinnedWon[stationId] = { ...pinnedWon[stationId], ...prices }),
      );
      await saveFuelPrices(trx, [{ stationId, prices }], { asOf });
    },
  },

  sanction: {
    schema: stationSchema,
    async apply(trx, { stationId }, asOf) {
      const [{ name, address }] = await rowsOrRefusal(
        trx,
        'fuelStations',
        'id',
        stationId,
      );
      const violation = '[샘플 Sample] 품질 부적합';
      await saveSanctions(trx, [{ stationId, name, address, violation }], {
        asOf,
      });
    },
  },

  'fill-station': everyChargerBecomes('charging'),
  'free-station': everyChargerBecomes('available'),

  subsidy: {
    schema: subsidyStatusSchema.shape({
      regionCode: idField().required(REQUIRED),
    }),
    async apply(trx, { regionCode, status, remaining }, asOf) {
      await rowsOrRefusal(trx, 'subsidyRegions', 'code', regionCode);
      const units = remaining ?? (status === 'closed' ? 0 : 100);
      await saveSubsidyStatuses(
        trx,
        [{ regionCode, status, remaining: units }],
        { asOf },
      );
    },
  },

  recall: {
    schema: groupField({
      modelName: textField(200).required(REQUIRED),
      title: textField(100),
    }),
    async apply(trx, { modelName, title }, asOf) {
      const id = `sample-recall-${randomUUID()}`;
      const recall = sampleRecall({
        id,
        maker: '샘플모터스',
        title: title || '제동등 소프트웨어 오류',
        defect: '일부 차량의 부품이 설계대로 작동하지 않을 수 있습니다.',
        modelNames: [modelName],
        time: asOf,
      });
      await saveRecalls(trx, [recall], { asOf });
      return { id, title: recall.title };
    },
  },

  inbox: {
    schema: inboxItemSchema,
    apply: (trx, item) => publishInboxItem(trx, item),
  },
};
