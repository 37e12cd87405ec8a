export const en = {
  centerTitle: 'Notification Center',
  settingsTitle: 'Alerts Settings',
  unreadCount: '{{count}} unread',
  unread: 'Unread',
  outdated: 'No longer current',
  notSubscribed: 'Alerts for your vehicles and regions could not be set up.',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No alerts yet',
  emptyText:
    'Save a station as a favorite to hear when its price changes or a charger frees up.',
  notAllowed: 'Notifications are off.',
  enable: 'Enable in settings',
  browserSettings:
    'Allow notifications in the browser’s settings for this site.',
  modeLabel: 'How alerts arrive',
  modes: { sound: 'Sound', vibrate: 'Vibrate', silent: 'Silent' },
  typesLabel: 'Notify me about',
  settingsNote:
    'Every alert is kept in the Notification Center. While the app is closed, alerts can take 15 minutes or more to arrive.',
  channels: {
    sound: 'Alerts with sound',
    vibrate: 'Alerts with vibration',
    silent: 'Silent alerts',
    watch: 'Guidance watch',
  },
  scripted: '[Scripted] {{title}}',
  priceChange: {
    label: 'A favorite’s price changes',
    title: 'Price change at {{stationName}}',
    body: '{{price}}',
  },
  targetPrice: {
    label: 'A target price is reached',
    title: 'Target price reached at {{stationName}}',
    body: '{{price}} · Your target is {{target}}',
  },
  freeSlot: {
    label: 'A favorite charger frees up',
    title: 'Charger free at {{stationName}}',
    body_one: '1 charger is available.',
    body_other: '{{count}} chargers are available.',
  },
  guidance: {
    label: 'My charger fills up on the way',
    title: 'No free charger at {{stationName}}',
    body_one: 'Tap to see 1 alternative.',
    body_other: 'Tap to see {{count}} alternatives.',
    body_none: 'Tap to look for another charger.',
  },
  subsidy: {
    label: 'A closed subsidy region reopens',
    title: 'EV subsidy reopened in {{regionName}}',
    body: '{{status}} · {{units}}',
  },
  recall: {
    label: 'A recall is issued for my vehicle',
    title: 'Recall for {{vehicle}}',
    body: '{{title}} · Recall repairs are free.',
  },
  inbox: {
    label: 'Notices, events and coupons',
    title: '{{title}}',
    body: 'New in your inbox: {{kind}}',
  },
  unknownType: { title: 'New alert', body: 'Update the app to read it.' },
};

export const ko = {
  centerTitle: '알림 센터',
  settingsTitle: '알림 설정',
  unreadCount: '읽지 않은 알림 {{count}}개',
  unread: '읽지 않음',
  outdated: '지난 정보',
  notSubscribed: '차량과 지역 알림을 등록하지 못했어요.',
  markAllRead: '모두 읽음으로 표시',
  emptyTitle: '아직 알림이 없어요',
  emptyText:
    '즐겨찾기에 저장하면 가격이 바뀌거나 충전기가 비었을 때 알려 드려요.',
  notAllowed: '알림이 꺼져 있어요.',
  enable: '설정에서 켜기',
  browserSettings: '브라우저의 사이트 설정에서 알림을 허용하세요.',
  modeLabel: '알림 방식',
  modes: { sound: '소리', vibrate: '진동', silent: '무음' },
  typesLabel: '받을 알림',
  settingsNote:
    '모든 알림은 알림 센터에 남아요. 앱이 꺼져 있으면 알림이 15분 이상 늦을 수 있어요.',
  channels: {
    sound: '소리 알림',
    vibrate: '진동 알림',
    silent: '무음 알림',
    watch: '충전기 확인 중',
  },
  scripted: '[예시] {{title}}',
  priceChange: {
    label: '즐겨찾기 가격 변동',
    title: '{{stationName}} 가격 변동',
    body: '{{price}}',
  },
  targetPrice: {
    label: '목표 가격 도달',
    title: '{{stationName}} 목표 가격 도달',
    body: '{{price}} · 목표 {{target}}',
  },
  freeSlot: {
    label: '즐겨찾기 충전소 빈자리',
    title: '{{stationName}}에 빈자리가 났어요',
    body: '충전기 {{count}}대를 쓸 수 있어요.',
  },
  guidance: {
    label: '가는 중인 충전소 만석',
    title: '{{stationName}}에 빈 충전기가 없어요',
    body: '눌러서 다른 충전소 {{count}}곳을 확인하세요.',
    body_none: '눌러서 다른 충전소를 찾아보세요.',
  },
  subsidy: {
    label: '마감된 지역 보조금 재개',
    title: '{{regionName}} 전기차 보조금 접수 재개',
    body: '{{status}} · {{units}}',
  },
  recall: {
    label: '내 차량 리콜',
    title: '{{vehicle}} 리콜 안내',
    body: '{{title}} · 리콜 수리는 무상이에요.',
  },
  inbox: {
    label: '공지, 이벤트, 쿠폰',
    title: '{{title}}',
    body: '소식함에 새 소식이 왔어요: {{kind}}',
  },
  unknownType: { title: '새 알림', body: '앱을 업데이트하면 볼 수 있어요.' },
};
