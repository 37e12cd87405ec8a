export const en = {
  location: {
    title: 'Find the right place to fill up or charge',
    nearby: 'Your location shows the prices and free chargers around you.',
    route: 'It is also where a trip starts when we look for the cheapest stop.',
    privacy: 'It is used for the search and never stored on our server.',
    allow: 'Allow location',
    skip: 'Pick a region instead',
  },
  notifications: {
    title: 'Hear about it when it matters',
    price: 'A favorite station changes its price or reaches your target.',
    charger: 'A charger frees up, or the one you are driving to fills.',
    news: 'Your car is recalled, or your region’s subsidy reopens.',
    allow: 'Allow notifications',
    skip: 'Not now',
  },
};

export const ko = {
  location: {
    title: '어디서 넣고, 어디서 충전할지 찾아 드려요',
    nearby: '내 위치 주변의 기름값과 빈 충전기를 보여 드려요.',
    route: '가는 길에 가장 싼 곳을 찾을 때 출발지로도 써요.',
    privacy: '위치는 검색에만 쓰고 서버에 저장하지 않아요.',
    allow: '위치 허용',
    skip: '지역 직접 선택',
  },
  notifications: {
    title: '필요한 순간에 알려 드릴게요',
    price: '즐겨찾는 주유소의 가격이 바뀌거나 목표가에 닿았을 때',
    charger: '충전기가 비었거나, 가고 있는 충전소가 만차가 됐을 때',
    news: '내 차가 리콜되거나 우리 지역 보조금이 다시 열렸을 때',
    allow: '알림 허용',
    skip: '나중에',
  },
};
