export const en = {
  title: 'Pick a region',
  search: 'Search for a town or place',
  noMatch: 'No place has that name',
  noMatchHint: 'Try a city or district, in Korean.',
  useLocation: 'Use my location',
  openSettings: 'Enable in settings',
  why: {
    denied: 'Location is off, so searches centre on the region that you pick.',
    granted:
      'No position in Korea was found, so searches centre on the region that you pick.',
  },
};

export const ko = {
  title: '지역 선택',
  search: '지역 또는 장소 검색',
  noMatch: '일치하는 장소가 없어요',
  noMatchHint: '시·군·구 이름으로 검색해 보세요.',
  useLocation: '내 위치 사용',
  openSettings: '설정에서 켜기',
  why: {
    denied: '위치 권한이 꺼져 있어 선택한 지역을 중심으로 검색해요.',
    granted: '국내 위치를 확인하지 못해 선택한 지역을 중심으로 검색해요.',
  },
};
