import { HOUR_MS, KOREAN_OFFSET_MS, MINUTE_MS } from '#rules';
import { doubtPosition } from '../../importing/positions.js';
import { REPEAT } from '../../importing/report.js';
import {
  BUS_TYPE,
  CONNECTORS_OF_TYPE,
  REST_AREA_KIND,
  SLOW_COMBO_TYPE,
  STATION_TYPE_OF_KIND,
  STATUS_OF_STAT,
} from './chargerCodes.js';

const LONGEST_SESSION_MS = 48 * HOUR_MS;
const ZERO_CODE = '0'.charCodeAt(0);
const CODE = { min: 0, max: 99, whole: true };
const KW = { min: 0, max: 2000 };

// Operators often leave limitYn at N and say it in words. "May be limited" is not a restriction.
const CLOSED_TO_THE_PUBLIC =
  /(거주자|입주[민자]|관계자|직원|임직원|버스|택시|관용차량?)\s*(전용|만|외|이외|에\s*한)|외부(인|차량)\s*([은의]\s*)?((이용|사용|출입|충전)\s*)?(제한|불가|금지)|비개방/;
const NEVER_OPEN = /^(이용|사용)\s*불가$/;

/** Remembers its last answer, since a station's chargers follow one another. */
function createClosedTest() {
  let last = {};
  return (limitDetail = '', useTime = '') => {
    if (limitDetail !== last.limitDetail || useTime !== last.useTime)
      last = {
        limitDetail,
        useTime,
        isClosed:
          NEVER_OPEN.test(useTime) ||
          CLOSED_TO_THE_PUBLIC.test(`${limitDetail}|${useTime}`),
      };
    return last.isClosed;
  };
}
const saysClosed = createClosedTest();

const columns = (...names) => Object.fromEntries(names.map(name => [name, []]));

const STATUS_COLUMNS = columns(
  'statId',
  'chgerId',
  'stat',
  'lastTsdt',
  'lastTedt',
);

const INFO_COLUMNS = {
  ...STATUS_COLUMNS,
  ...columns('statNm', 'chgerType', 'addr', 'useTime', 'lat', 'lng', 'output'),
  ...columns('busiId', 'bnm', 'busiNm', 'kind', 'kindDetail', 'parkingFree'),
  ...columns('limitYn', 'limitDetail', 'delYn'),
};

/** yyyyMMddHHmmss in Korea, as epoch ms. NaN where Excel has rounded it to 2.03E+13. */
function feedTime(cell = '') {
  const digits = cell.length === 14 ? cell : cell.replace(/\.0$|\D/g, '');
  if (!/^\d{14}$/.test(digits)) return NaN;
  const part = at =>
    digits.charCodeAt(at) * 10 + digits.charCodeAt(at + 1) - 11 * ZERO_CODE;
  return (
    Date.UTC(
      part(0) * 100 + part(2),
      part(4) - 1,
      part(6),
      part(8),
      part(10),
      part(12),
    ) - KOREAN_OFFSET_MS
  );
}

// While a car charges, lastTsdt may already be its start, and so later than lastTedt.
function lastSession(row, now) {
  const end = feedTime(row.cell('lastTedt'));
  const length = end - feedTime(row.cell('lastTsdt'));
  return length >= MINUTE_MS &&
    length <= LONGEST_SESSION_MS &&
    end <= now + HOUR_MS
    ? {
        endedAt: end,
        sessionMinutes: length / MINUTE_MS,
      }
    : undefined;
}

function statusIn(row) {
  row.need('statId', 'chgerId');
  const session = lastSession(row, Date.now());
  return {
    // Excel drops the zero of "01".
    chargerId: row.code('chgerId').padStart(2, '0'),
    status: STATUS_OF_STAT[row.number('stat', CODE)] ?? 'unknown',
    endedAt: session?.endedAt,
    sessionMinutes: session?.sessionMinutes,
  };
}

function chargerIn(row) {
  const { chargerId, status, endedAt, sessionMinutes } = statusIn(row);
  row.need('chgerType');
  const type = row.number('chgerType', CODE);
  const connectors = CONNECTORS_OF_TYPE[type];
  if (!connectors)
    row.skip(
      {
        en: 'chgerType is not a known code',
        ko: 'chgerType 값이 모르는 코드임',
      },
      { value: String(type) },
    );
  return {
    id: chargerId,
    kw: row.number('output', KW) || null,
    connectors,
    speed: type === SLOW_COMBO_TYPE ? 'slow' : undefined,
    restricted:
      type === BUS_TYPE ||
      row.flag('limitYn') ||
      saysClosed(row.cell('limitDetail'), row.cell('useTime')),
    removed: row.flag('delYn') ?? false,
    status,
    endedAt,
    sessionMinutes,
  };
}

function stationIn(row, id) {
  row.need('statNm');
  const operator = row.code('busiId') ?? id.slice(0, 2);
  const kindDetail = row.cell('kindDetail')?.toUpperCase();
  const kind = row.cell('kind')?.toUpperCase() ?? kindDetail;
  const isFree = row.flag('parkingFree');
  const address = row.text('addr') ?? '';
  const position = row.coordinates();
  return {
    id,
    name: row.text('statNm'),
    address,
    operator,
    operatorName: row.text('bnm') ?? row.text('busiNm') ?? operator,
    stationType: STATION_TYPE_OF_KIND[kind?.[0]] ?? 'other',
    isHighway: kindDetail === REST_AREA_KIND,
    parkingFee: { true: 'free', false: 'paid' }[isFree] ?? 'unknown',
    hoursText: row.text('useTime') ?? '',
    ...position,
    isDoubted: Boolean(doubtPosition(position, address)),
    chargers: [],
  };
}

/** An operator that appears under several names gets the commonest for all its stations. */
function unifyOperatorNames(stations) {
  const tallies = new Map();
  for (const { operator, operatorName } of stations) {
    if (!tallies.has(operator)) tallies.set(operator, new Map());
    const tally = tallies.get(operator);
    tally.set(operatorName, (tally.get(operatorName) ?? 0) + 1);
  }
  const names = new Map(
    Array.from(tallies, ([operator, tally]) => [
      operator,
      [...tally].sort((a, b) => b[1] - a[1])[0][0],
    ]),
  );
  for (const station of stations)
    station.operatorName = names.get(station.operator);
  return [...names.keys()];
}

/** The two formats of the EvCharger feed, and `collected()`, which gives all that they have taken. */
export function createChargerRows() {
  const stations = new Map();
  const statuses = [];
  const unread = new Set();
  let chargerCount = 0;

  const info = {
    name: 'getChargerInfo',
    columns: INFO_COLUMNS,
    required: [
      'statId',
      'chgerId',
      'statNm',
      'chgerType',
      'lat',
      'lng',
      'stat',
    ],
    take(row) {
      const id = row.code('statId');
      try {
        const charger = chargerIn(row);
        const station = stations.get(id) ?? stationIn(row, id);
        // Rows repeat across pages when the list grows while it is paged.
        if (station.chargers.some(other => other.id === charger.id))
          row.skip(REPEAT, {
            value: `${id} ${charger.id}`,
            expected: true,
          });
        station.chargers.push(charger);
        stations.set(id, station);
        chargerCount += 1;
      } catch (problem) {
        if (id && !problem.expected) unread.add(id);
        throw problem;
      }
    },
  };

  const status = {
    name: 'getChargerStatus',
    columns: { ...STATUS_COLUMNS, ...columns('statNm', 'chgerType') },
    required: ['statId', 'chgerId', 'stat'],
    // A list of chargers that lacks a column must be refused, not taken for its statuses alone.
    absent: ['statNm', 'chgerType'],
    take(row) {
      statuses.push(
        Object.assign(statusIn(row), { stationId: row.code('statId') }),
      );
    },
  };

  function collected() {
    const list = [...stations.values()];
    const operators = unifyOperatorNames(list);
    return {
      stations: list,
      chargerCount,
      statuses,
      operators,
      unread: [...unread],
    };
  }
  return { info, status, collected };
}
