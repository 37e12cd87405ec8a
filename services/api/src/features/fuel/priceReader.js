import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { compactText, FUEL_TYPES, koreanDate } from '#rules';
import { ImportError, needAsOf } from '../../importing/ImportError.js';
import { NOTE, noteCount } from '../../importing/report.js';
import { readTable } from '../../importing/table/readTable.js';

const WON_PER_LITRE = { min: 300, max: 9999, whole: true, orZero: true };

const BRANDS = [
  ['thrifty', /^알뜰|^자영알뜰|^thrifty/],
  ['nh', /^nh|^농협/],
  ['sk', /^sk/],
  ['gs', /^gs/],
  ['hyundai', /현대|^hyundai/],
  ['soil', /^soil|^에쓰오일/],
  ['e1', /^e1/],
];

const STATION_COLUMNS = {
  id: ['고유번호', '번호'],
  district: ['지역'],
  name: ['상호'],
  address: ['주소'],
  brand: ['상표'],
  self: ['셀프여부'],
};

const PRICE_COLUMNS = {
  gasoline: ['휘발유'],
  premium: ['고급휘발유'],
  diesel: ['경유'],
  lpg: ['LPG', '자동차부탄', '자동차용부탄'],
};

/**
 * The state's own rest areas have a brand of their own. Those on private expressways show it by a
 * direction in the name, or an expressway for an address. 고속 in a name alone is only advertising.
 */
const isRestArea = (brand, name, address) =>
  brand === '알뜰ex' ||
  /방향|\([상하]행\)/.test(name) ||
  /(?<!도시)고속(도로|국도)\s*\d/.test(address) ||
  /\(([상하]|[가-힣]{2,3})\) ?(휴게소|주유소\/?충전소|충전소\/?주유소)/.test(
    name,
  );

function stationIn(row) {
  row.need('id', 'name', 'address');
  const [name, address] = [row.text('name'), row.text('address')];
  const brandName = row.text('brand') ?? '';
  const brand = compactText(brandName);
  const district = row.text('district') ?? address.split(/\s+/, 2).join(' ');
  return {
    id: row.code('id'),
    name,
    address,
    district,
    brand: BRANDS.find(([, sign]) => sign.test(brand))?.[0] ?? 'other',
    brandName,
    isSelf: row.flag('self'),
    isHighway: isRestArea(brand, name, address),
  };
}

const pricesIn = row =>
  Object.fromEntries(
    FUEL_TYPES.filter(fuel => row.has(fuel)).map(fuel => [
      fuel,
      row.number(fuel, WON_PER_LITRE) ?? 0,
    ]),
  );

const listsIn = row => [
  ...(row.has('gasoline') || row.has('diesel') || row.has('premium')
    ? ['fuel']
    : []),
  ...(row.has('lpg') ? ['lpg'] : []),
];

/** The same for the same prices, however their file was saved. */
function digestOf(entries) {
  const hash = createHash('sha1');
  for (const { stationId, at, prices } of entries)
    hash.update(`${stationId} ${at} ${Object.values(prices)}\n`);
  return hash.digest('hex');
}

/** Opinet's downloads: current prices, price history and business details, for fuel and LPG. */
export async function read(files, context) {
  const today = koreanDate(Date.now());
  const stations = { fuel: new Map(), lpg: new Map() };
  const seen = new Map();
  const districts = {};
  const unread = new Set();

  function describe(station, list) {
    const known = stations[list].get(station.id);
    const isOlder = known && station.at < (known.at ?? Infinity);
    stations[list].set(station.id, {
      ...(isOlder ? station : known),
      ...(isOlder ? known : station),
      isSelf: station.isSelf ?? known?.isSelf,
      at: isOlder ? known.at : station.at,
      list,
    });
  }

  function addPrices(row, file, { id, at }, given) {
    const key = `${id} ${at} ${Object.keys(given)}`;
    const first = seen.get(key);
    if (first && first.file !== file && !isDeepStrictEqual(first.prices, given))
      throw new ImportError({
        en: `${first.file.name} and ${file.name} give ${id} different prices for the same time. Import each day on its own, with its own time of publication.`,
        ko: `${first.file.name}, ${file.name}에서 ${id}의 같은 시각 가격이 서로 다릅니다. 날짜별로 따로, 각각의 공개 시각으로 가져오세요.`,
      });
    row.keepOnce(seen, key, {
      file: first?.file ?? file,
      stationId: id,
      prices: given,
      at,
    });
  }

  const history = {
    name: { en: 'Opinet price history', ko: '오피넷 과거 판매가격' },
    columns: {
      ...STATION_COLUMNS,
      ...PRICE_COLUMNS,
      date: ['기간', '일자', '날짜', '기준일자'],
    },
    required: ['id', 'name', 'address', 'date', FUEL_TYPES],
    take(row, file) {
      if (row.cell('id')?.startsWith('기준'))
        row.skip(NOTE, { expected: true });
      row.need('date');
      const date = row.date('date');
      if (date > today)
        row.skip(
          {
            en: `${row.heading('date')} is in the future`,
            ko: `${row.heading('date')} 값이 미래임`,
          },
          { value: date },
        );
      // The day's start, so that it never displaces a price that was seen during that day.
      const station = {
        ...stationIn(row),
        at: Date.parse(`${date}T00:00+09:00`),
      };
      addPrices(row, file, station, pricesIn(row));
      describe(station, listsIn(row)[0]);
    },
  };

  const current = {
    name: { en: 'Opinet current prices', ko: '오피넷 현재 판매가격' },
    columns: { ...STATION_COLUMNS, ...PRICE_COLUMNS },
    required: ['id', 'name', 'address', FUEL_TYPES],
    take(row, file) {
      needAsOf(file, context);
      // A station whose row cannot be read has not gone.
      unread.add(row.code('id'));
      const station = stationIn(row);
      addPrices(row, file, station, pricesIn(row));
      unread.delete(station.id);
      const lists = listsIn(row);
      describe(station, lists[0]);
      for (const list of lists)
        (districts[list] ??= new Set()).add(station.district);
    },
  };

  const business = {
    name: { en: 'Opinet business details', ko: '오피넷 사업자 기본정보' },
    columns: {
      ...STATION_COLUMNS,
      certified: ['품질인증주유소'],
      phone: ['전화번호'],
    },
    required: ['id', 'name', 'address', ['certified', 'phone']],
    take(row) {
      const station = stationIn(row);
      if (!row.has('certified')) return describe(station, 'lpg');
      const qualityCertified = row.flag('certified') ?? false;
      return describe({ ...station, qualityCertified }, 'fuel');
    },
  };

  for (const file of files)
    await readTable(file, [history, current, business], context);

  // By station, so that each month of history is written once.
  const entries = [...seen.keys()].sort().map(key => {
    const { file, ...entry } = seen.get(key);
    return entry;
  });
  const prices = entries.filter(({ at }) => !at);
  const dated = entries.filter(({ at }) => at);
  const listings = Object.fromEntries(
    ['fuel', 'lpg']
      .filter(list => stations[list].size)
      .map(list => [list, [...(districts[list] ?? [])]]),
  );
  const { report } = context;
  if (dated.length && !prices.length)
    report.asOf = new Date(
      dated.reduce((latest, { at }) => Math.max(latest, at), 0),
    ).toISOString();
  noteCount(report, { en: 'fuel stations', ko: '주유소' }, stations.fuel.size);
  noteCount(
    report,
    { en: 'LPG stations', ko: 'LPG 충전소' },
    stations.lpg.size,
  );
  return {
    fuelStations: [...stations.fuel.values()],
    lpgStations: [...stations.lpg.values()],
    prices,
    history: dated,
    source: digestOf(entries),
    listings,
    unread: [...unread].filter(Boolean),
  };
}
