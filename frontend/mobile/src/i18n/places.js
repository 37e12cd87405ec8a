export const en = {
  search: 'Place or address',
  noMatchText: 'Try a street address, a district or a station nearby.',
  onlyGuesses: 'No exact match. These are guesses, so check the region.',
  alsoGuesses: 'The rest are guesses with similar names.',
  accuracy: {
    exact: 'Exact address',
    estimated: 'Estimated, usually within 300 m',
    road: 'On this road; the number is uncertain',
    area: 'Only the neighbourhood is known',
  },
  approximate: 'Approximate position',
  approximateNote:
    'The position is estimated from the address, and is usually within 300 m.',
  unplacedNote:
    'This station is not on the map, so plans leave it out. Navigate looks up its address.',
  unplaced: {
    heading: '{{district}} · not on the map ({{count}})',
    only: 'No station on the map matches. These are in the districts nearby.',
    more: 'Show {{count}} more',
  },
  handOff: {
    note: 'The position of this place is an estimate. Your navigation app can find it by its address.',
    lookUp: 'Look up the address',
    estimate: 'Go by the estimate',
    with: '{{app}}: {{action}}',
  },
};

export const ko = {
  search: '장소 또는 주소 검색',
  noMatchText: '도로명 주소나 가까운 동네, 역 이름으로 찾아보세요.',
  onlyGuesses: '일치하는 곳이 없어 비슷한 이름을 찾았어요. 지역을 확인하세요.',
  alsoGuesses: '아래는 이름만 비슷한 곳이에요.',
  accuracy: {
    exact: '정확한 주소',
    estimated: '추정 위치, 대개 300m 이내',
    road: '도로만 확인, 번호 위치는 불확실',
    area: '동네까지만 확인',
  },
  approximate: '추정 위치',
  approximateNote: '주소로 추정한 위치예요. 대개 300m 이내로 맞아요.',
  unplacedNote:
    '지도에 없는 곳이라 경로 추천에서는 빠져요. 길 안내를 누르면 주소로 검색해요.',
  unplaced: {
    heading: '{{district}} · 지도에 없는 {{count}}곳',
    only: '지도에는 조건에 맞는 곳이 없어요. 가까운 시군구에는 이런 곳이 있어요.',
    more: '{{count}}곳 더 보기',
  },
  handOff: {
    note: '이곳의 위치는 추정한 값이에요. 길안내 앱에서 주소로 찾을 수 있어요.',
    lookUp: '주소로 검색',
    estimate: '추정 위치로 안내',
    with: '{{app}}: {{action}}',
  },
};
