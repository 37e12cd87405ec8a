import { addressKey, parseAddress, straightKm } from '#rules';
import { noteSkipped } from '../../../importing/report.js';
import { readTable } from '../../../importing/table/readTable.js';
import { mainNumberOf, streetOf } from './knownAddresses.js';

const SAME_SITE_KM = 0.2;

const NO_BUILDING = {
  en: 'the address lacks its district or its number',
  ko: '주소에 시군구 또는 번호가 없음',
};
const DISPUTED = {
  en: 'one address is given two positions',
  ko: '한 주소에 위치가 둘',
};

/** Any table of addresses with positions. A row may have a road-name address, a lot address or both. */
export async function read(files, context) {
  const byKey = new Map();
  const disputed = new Map();

  function add(text, position) {
    const [address, key] = [parseAddress(text), addressKey(text)];
    if (!key || !address?.areas.length) return false;
    const other = byKey.get(key);
    if (other && straightKm(other, position) > SAME_SITE_KM)
      disputed.set(key, text);
    byKey.set(key, {
      key,
      street: streetOf(address),
      mainNumber: mainNumberOf(address),
      number: address.number,
      areas: address.areas.join(' '),
      ...position,
    });
    return true;
  }

  const format = {
    name: { en: 'addresses with positions', ko: '위치가 있는 주소 목록' },
    columns: {
      address: ['address', '도로명주소', '소재지도로명주소', '주소', 'addr'],
      lotAddress: ['lot_address', '지번주소', '소재지지번주소'],
      lat: ['lat', '위도', 'latitude'],
      lng: ['lng', '경도', 'longitude', 'lon'],
    },
    required: [['address', 'lotAddress'], 'lat', 'lng'],
    take(row) {
      if (!row.cell('lotAddress')) row.need('address');
      const texts = [row.text('address'), row.text('lotAddress')].filter(
        Boolean,
      );
      const position = row.position(...texts);
      if (!texts.map(text => add(text, position)).includes(true))
        row.skip(NO_BUILDING);
    },
  };
  for (const file of files) await readTable(file, [format], context);

  for (const [key, text] of disputed) {
    byKey.delete(key);
    noteSkipped(context.report, DISPUTED, text);
  }
  return { addresses: [...byKey.values()] };
}
