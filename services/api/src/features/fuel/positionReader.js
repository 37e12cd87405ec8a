import { readTable } from '../../importing/table/readTable.js';

const POSITION_COLUMNS = {
  lat: ['lat', '위도', 'latitude'],
  lng: ['lng', '경도', 'longitude', 'lon'],
  carWash: ['car_wash', '세차장', 'hasCarWash'],
  store: ['store', '편의점', 'hasStore'],
};

const amenitiesIn = row => ({
  hasCarWash: row.flag('carWash'),
  hasStore: row.flag('store'),
});

const hasPosition = row => row.cell('lat') ?? row.cell('lng');

/** Positions and amenities by Opinet id, or by address as in 전국주유소표준데이터. */
export async function read(files, context) {
  const positions = [];

  const byId = {
    name: { en: 'positions by id', ko: '고유번호별 위치' },
    columns: { id: ['id', '고유번호', 'station_id'], ...POSITION_COLUMNS },
    required: ['id', ['lat', 'carWash', 'store'], ['lng', 'carWash', 'store']],
    take(row) {
      row.need('id');
      const amenities = amenitiesIn(row);
      const placed = hasPosition(row) ? row.coordinates() : undefined;
      if (!placed && (amenities.hasCarWash ?? amenities.hasStore) === undefined)
        row.skip(
          { en: 'not filled in', ko: '입력되지 않음' },
          { expected: true },
        );
      positions.push({ stationId: row.code('id'), ...placed, ...amenities });
    },
  };

  const byAddress = {
    name: { en: 'positions by address', ko: '주소별 위치' },
    columns: {
      address: ['address', '소재지도로명주소', '도로명주소', '주소'],
      lotAddress: ['lot_address', '소재지지번주소', '지번주소'],
      name: ['name', '주유소명', '상호'],
      ...POSITION_COLUMNS,
    },
    required: [['address', 'lotAddress'], 'lat', 'lng'],
    take(row) {
      if (!row.cell('lotAddress')) row.need('address');
      positions.push({
        name: row.text('name'),
        address: row.text('address'),
        lotAddress: row.text('lotAddress'),
        ...row.coordinates(),
        ...amenitiesIn(row),
      });
    },
  };

  for (const file of files) await readTable(file, [byId, byAddress], context);
  return { positions };
}
