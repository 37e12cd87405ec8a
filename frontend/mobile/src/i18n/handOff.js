export const en = {
  apps: {
    naver: 'Naver Map',
    kakao: 'Kakao Map',
    tmap: 'TMAP',
    apple: 'Apple Maps',
  },
  title: 'Navigate with',
  remembered: 'Your choice is remembered. Change it in Settings.',
  wholeTrip: 'Through the stop to your destination',
  endsAt: 'Only as far as {{name}}',
  ownRoads: 'It picks its own roads',
  tollFree:
    'This plan avoids tolls. In the navigation app, choose its toll-free route (무료 우선).',
  notInstalled: 'Not installed',
  install: 'Install {{app}}',
  installShort: 'Install',
  noneTitle: 'No navigation app found',
  none: 'Install one of these, or enter this place in your car’s navigation:',
  failed: '{{app}} did not open. Try again or choose another app.',
};

export const ko = {
  apps: {
    naver: '네이버 지도',
    kakao: '카카오맵',
    tmap: '티맵',
    apple: 'Apple 지도',
  },
  title: '길안내 앱 선택',
  remembered: '다음부터 이 앱으로 바로 열려요. 설정에서 바꿀 수 있어요.',
  wholeTrip: '들를 곳을 거쳐 목적지까지 안내',
  endsAt: '{{name}}까지만 안내',
  ownRoads: '계획과 다른 길로 안내할 수 있어요',
  tollFree:
    '통행료를 피하는 경로예요. 길안내 앱에서 ‘무료 우선’ 경로를 고르세요.',
  notInstalled: '설치되지 않음',
  install: '{{app}} 설치',
  installShort: '설치',
  noneTitle: '길안내 앱이 없어요',
  none: '아래 앱을 설치하거나, 차량 내비게이션에 이 장소를 입력하세요.',
  failed: '{{app}} 앱을 열지 못했어요. 다시 시도하거나 다른 앱을 고르세요.',
};
