export const en = {
  title: 'The trip',
  strip: 'Chart of the level along the trip. The list above holds its figures.',
  reserve: 'The dashed line is your {{reserve}} reserve.',
  hybridKey: {
    fuel: 'The thick line is fuel; the thin one is the battery, which is used first.',
    charge:
      'The thick line is the battery, which is used first; the thin one is fuel.',
  },
  dry: 'The shaded part is out of reach.',
  drive: 'Drive {{km}}',
  gap: 'No usable station for {{km}}',
  toTarget: 'To leave with {{level}}: {{purchase}}',
  wait: 'expect to wait {{time}}',
  backup: 'Backup {{km}} away: {{name}}',
  noBackup: 'No backup charger in reach',
  belowReserve:
    'About {{km}} km left on arrival, below your {{reserve}} reserve',
  hoursUnknown: 'Opening hours not known',
  outOfReach: 'Out of reach',
  stay: 'Stay {{time}}',
  fillsHere: 'You top up here. It is not in the trip’s cost',
  remarks: {
    stays: 'Your stays are not in the trip’s time.',
    filledAtVia: 'What you top up at a via is not in the total.',
    hiPassAssumed: 'The EV discount on tolls needs a registered Hi-Pass unit.',
    holidaysUnknown:
      'Public holidays are not known for that date, so it counts as an ordinary day.',
    noHeights: 'Hills are not counted, so leave extra for a climb.',
  },
  bought: { fuel: 'Fuel, {{amount}}', charge: 'Charging, {{amount}}' },
  tolls: 'Tolls (estimate)',
  distance: '{{km}}, of which {{expressway}} expressway',
  driving: '{{time}} driving',
  leftOut:
    'Times allow a few minutes at each stop, and do not include live traffic.',
};

export const ko = {
  title: '전체 여정',
  strip: '구간별 잔량 그래프. 수치는 위 목록에 있어요.',
  reserve: '점선은 예비량 {{reserve}}예요.',
  hybridKey: {
    fuel: '굵은 선은 연료, 가는 선은 먼저 쓰는 배터리예요.',
    charge: '굵은 선은 먼저 쓰는 배터리, 가는 선은 연료예요.',
  },
  dry: '붉은 구간은 갈 수 없는 거리예요.',
  drive: '{{km}} 주행',
  gap: '{{km}} 동안 들를 곳 없음',
  toTarget: '{{level}}까지 채우면 {{purchase}}',
  wait: '대기 약 {{time}} 예상',
  backup: '예비 충전소({{km}}): {{name}}',
  noBackup: '대신 갈 충전소 없음',
  belowReserve: '약 {{km}} km 남기고 도착 (예비량 {{reserve}} 미만)',
  hoursUnknown: '영업시간 정보 없음',
  outOfReach: '도착 불가',
  stay: '{{time}} 머묾',
  fillsHere: '여기서 직접 채워요. 총 비용에는 빠져 있어요',
  remarks: {
    stays: '머무는 시간은 소요 시간에 넣지 않았어요.',
    filledAtVia: '경유지에서 채우는 비용은 총 비용에 넣지 않았어요.',
    hiPassAssumed:
      '전기차 통행료 할인은 등록된 하이패스 단말기가 있어야 받아요.',
    holidaysUnknown: '그 날짜의 공휴일 정보가 없어 보통 날로 계산했어요.',
    noHeights: '오르막은 반영하지 않았으니 산길에서는 여유를 더 두세요.',
  },
  bought: { fuel: '주유 {{amount}}', charge: '충전 {{amount}}' },
  tolls: '통행료 (예상)',
  distance: '총 {{km}} (고속도로 {{expressway}})',
  driving: '주행 {{time}}',
  leftOut:
    '정차할 때마다 몇 분의 여유를 두었고, 실시간 교통은 반영하지 않았어요.',
};
