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
  wholeTrip: '경유지를 거쳐 목적지까지 안내',
  endsAt: '{{name}}까지만 안내',
  notInstalled: '설치되지 않음',
  install: '{{app}} 설치',
  installShort: '설치',
  noneTitle: '길안내 앱이 없어요',
  none: '아래 앱을 설치하거나, 차량 내비게이션에 이 장소를 입력하세요.',
  failed: '{{app}} 앱을 열지 못했어요. 다시 시도하거나 다른 앱을 고르세요.',
};
