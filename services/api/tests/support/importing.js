import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { DECLARED } from '#api/features/index.js';
import { job } from '#api/importing/readJob.js';
import { reportIn } from '#api/importing/report.js';
import { commitImport, runImport } from '#api/importing/runImport.js';
import { recordChange } from '#api/platform/changes/recordChange.js';
import { startTestService } from './testService.js';

const IMPORTED_TABLES = `fuel_stations, fuel_prices, fuel_price_months, fuel_positions,
  fuel_keyed_positions, fuel_estimates, sanctions, listed_parts, charge_stations, chargers, charge_usage,
  subsidy_regions, subsidy_statuses, subsidy_models, model_figures, roaming_names, recalls, feeds, data_ages, held_rows,
  fuel_price_files, list_rows, toll_rates, toll_gates, toll_fares`;

export const csv = rows =>
  stringify(rows, {
    header: true,
    record_delimiter: 'windows',
    quoted_match: /\n/,
  });

/** Invented rows of Opinet's 현재_판매가격(주유소). */
export const fuelRow = (number, changes) => ({
  고유번호: `A${String(number).padStart(7, '0')}`,
  지역: '서울 중구',
  상호: `한빛${number}주유소`,
  주소: `서울 중구 가상로 ${number}`,
  상표: 'SK에너지',
  셀프여부: '셀프',
  고급휘발유: 0,
  휘발유: 1700,
  경유: 1600,
  실내등유: 0,
  ...changes,
});

export const many = (count, make) =>
  Array.from({ length: count }, (_, at) => make(at + 1));

/** Invented rows of getChargerInfo. */
export const chargerRow = (number, changes) => ({
  statNm: `한빛${number}충전소`,
  statId: `ME${String(number).padStart(6, '0')}`,
  chgerId: '01',
  chgerType: '04',
  addr: '서울특별시 중구 가상로 1',
  useTime: '24시간 이용가능',
  lat: '37.5',
  lng: '127.0',
  busiId: 'ME',
  bnm: '환경부',
  stat: '2',
  statUpdDt: '20250101090000',
  lastTsdt: '',
  lastTedt: '',
  output: '100',
  kind: 'A0',
  kindDetail: 'A001',
  parkingFree: 'Y',
  limitYn: 'N',
  limitDetail: '',
  delYn: 'N',
  trafficYn: 'N',
  ...changes,
});

export const chargerReply = (item, totalCount = item.length) =>
  JSON.stringify({ resultCode: '00', totalCount, items: { item } });

export const gatewayError = (code, text = 'SERVICE ERROR') =>
  `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>${text}</errMsg><returnReasonCode>${code}</returnReasonCode></cmmMsgHeader></OpenAPI_ServiceResponse>`;

/** Writes contents as files that last until the test file ends, and reads them with no database. */
export function setUpFiles() {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'evfuel-files-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  let written = 0;
  const write = content => {
    const name = `file${++written}.csv`;
    writeFileSync(path.join(folder, name), content);
    return { path: path.join(folder, name), name };
  };
  const readAsIs = (
    kind,
    content,
    { asOf = '2025-03-02T00:00:00.000Z' } = {},
  ) =>
    job(
      {
        kind,
        reader: String(DECLARED.importKinds[kind].reader),
        files: [content].flat().map(write),
        asOf,
      },
      () => {},
    );
  async function read(...given) {
    const { report, ...data } = await readAsIs(...given);
    return { ...data, report: reportIn(report, 'en') };
  }
  return { folder, write, read, readAsIs };
}

/** One service for a test file, emptied of imported data before each test. */
export function setUpImports(options) {
  const api = setUpFiles();
  beforeAll(async () => {
    Object.assign(api, await startTestService(options));
    api.db = api.service.db;
    api.driver = await api.guest();
    api.service.changes.subscribe(change => api.changes.push(change));
  });
  afterAll(() => api.close());

  api.empty = () =>
    api.service.changes.commit(async trx => {
      await sql.raw(`truncate ${IMPORTED_TABLES} cascade`).execute(trx);
      await trx.deleteFrom('feeRates').where('operator', '<>', 'ME').execute();
      await trx
        .updateTable('chargerSync')
        .set({ confirmedAt: null, sampledAt: null, listedAt: null })
        .execute();
      for (const what of ['fuel', 'chargers', 'fees', 'models', 'held'])
        await recordChange(trx, { type: 'reload', what });
    });
  beforeEach(() => {
    api.changes = [];
    return api.empty();
  });

  /** The whole import, with its reader process. */
  api.run = (kind, content, given) =>
    runImport(api.service, kind, [content].flat().map(api.write), given);

  /** The same reader and saver within this process, which is far quicker. */
  api.import = async (
    kind,
    content,
    { asOf = new Date().toISOString(), ...given } = {},
  ) => {
    const { report, ...data } = await api.readAsIs(kind, content, { asOf });
    const { save } = DECLARED.importKinds[kind];
    report.asOf ??= asOf;
    await commitImport(api.service, report, trx =>
      save(trx, data, {
        settings: api.service.settings,
        ...given,
        asOf: report.asOf,
        report,
      }),
    );
    for (const follow of DECLARED.afterImport)
      await follow(api.service, { kind, report, onProgress() {} });
    return reportIn(report, given.language ?? 'en');
  };

  /** The console's tables, with no HTTP. */
  const tableOf = name => api.service.consoleTables[name];
  api.rowsOf = async (name, query) =>
    (
      await tableOf(name).list(
        api.db,
        { page: 1, q: '', language: 'en', ...query },
        api.service.mirror,
        api.service,
      )
    ).rows;
  api.save = (name, id, input) =>
    api.service.changes.commit(trx =>
      tableOf(name).save(trx, id && String(id), input, 'kim', api.service),
    );
  api.remove = (name, id) =>
    api.service.changes.commit(trx => tableOf(name).remove(trx, String(id)));
  api.held = () => api.rowsOf('held');
  api.settle = ({ id }, confirmed) => api.save('held', id, { confirmed });

  api.changesOf = type => api.changes.filter(change => change.type === type);
  api.fuelStations = () =>
    api.db.selectFrom('fuelStationDetails').selectAll().orderBy('id').execute();
  return api;
}
