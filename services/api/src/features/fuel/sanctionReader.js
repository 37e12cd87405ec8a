import { readTable } from '../../importing/table/readTable.js';

/** Stations that are publicly listed for a sanction, by name and address or by Opinet id. */
export async function read(files, context) {
  const sanctions = [];
  const format = {
    name: { en: 'a list of sanctions', ko: '행정처분 목록' },
    columns: {
      name: ['name', '업소명', '업체명', '상호', '상호명', '주유소명'],
      address: ['address', '주소', '소재지', '사업장소재지'],
      stationId: ['station_id', '고유번호'],
      violation: ['violation', '위반내용', '위반유형', '처분내용', 'reason'],
      startsOn: [
        'starts_on',
        '공표시작일',
        '공표일',
        '처분일',
        '처분일자',
        'from',
      ],
      endsOn: ['ends_on', '공표종료일', 'until', 'to'],
      period: ['공표기간'],
      stationFact: [
        '셀프여부',
        '휘발유',
        'LPG',
        '전화번호',
        '상표구분명',
        'lat',
        '위도',
      ],
    },
    // A list of all stations has names and addresses too, and would keep every one out of plans.
    absent: ['stationFact'],
    required: [
      ['name', 'stationId'],
      ['address', 'stationId'],
    ],
    take(row) {
      const stationId = row.code('stationId');
      if (!stationId && !row.cell('address')) row.need('name');
      const [from, to] = row.dateRange('period');
      const startsOn = row.date('startsOn') ?? from;
      const endsOn = row.date('endsOn') ?? to;
      if (endsOn < startsOn)
        row.skip({
          en: 'ends before it starts',
          ko: '종료일이 시작일보다 앞섬',
        });
      sanctions.push({
        stationId,
        name: row.text('name'),
        address: row.text('address'),
        violation: row.text('violation', 2000),
        startsOn,
        endsOn,
      });
    },
  };
  for (const file of files) await readTable(file, [format], context);
  return { sanctions };
}
