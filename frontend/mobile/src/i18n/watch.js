export const en = {
  title: 'Guidance Watch',
  strip: 'Guidance Watch: {{name}}, {{counts}}',
  counts: {
    checking: 'Checking…',
    free: '{{available}} of {{total}} free',
    full: 'None free',
    unknown: 'Status unknown',
  },
  others: {
    charging: '{{count}} in use',
    maintenance: '{{count}} under maintenance',
    unknown: '{{count}} not reporting',
  },
  checked: 'checked {{time}}',
  pollFailed: 'The last check failed. The next one is within a minute.',
  noStatus: 'These chargers have not reported for 30 minutes.',
  charge: 'Battery about {{level}}',
  chargeRange: '{{km}} km left, by the distance driven',
  correct: 'Edit',
  correctLabel: 'Correct the battery level',
  map: 'Map of your car and the stop',
  stop: 'Stop',
  navigate: 'Open navigation',
  goAnyway: 'Go there anyway',
  alternatives: 'Switch to another stop',
  switch: 'Switch',
  ahead: '{{km}} away · arrive at {{level}}',
  fromStart:
    'Your position is not known, so these are measured from the start.',
  notRefreshed: 'These could not be refreshed and may be out of date.',
  noneInRange:
    'No other free charger on the route is within range. Check the battery level above, try one of the nearest, or wait at your stop.',
  explained:
    'You are alerted if the last free charger is taken. The watch ends on arrival, or at {{time}}.',
  noNotifications:
    'Notifications are off, so you will see an alert only in this app.',
  noLocation:
    'Without location the watch pauses behind other apps and can’t tell when you arrive.',
  switched:
    'Stops after this one are not planned. Plan the rest of the trip once you have charged.',
  alertOff: 'This alert is turned off, so you will see it only in this app.',
  turnOn: 'Turn on',
  allow: 'Allow',
  allowInSettings: 'Allow location for this app in the phone’s settings.',
  plan: 'Plan a trip',
  ended: {
    none: {
      title: 'No charger is being watched',
      text: 'Start a plan with a charging stop, and you are alerted if it fills up.',
    },
    stopped: {
      title: 'Watch stopped',
      text: 'You get no more alerts for {{name}}.',
    },
    arrived: {
      title: 'You have arrived',
      text: 'After charging at {{name}}, plan the rest of the trip from your new level.',
    },
    expired: {
      title: 'The watch ended after 3 hours',
      text: 'Still on the way to {{name}}? Plan again to start a new watch.',
    },
    vehicleDeleted: { title: 'Watch ended', text: 'Its vehicle was deleted.' },
    replaced: {
      title: 'Watch ended',
      text: 'Your stop is now a fuel station, so there is no charger to watch.',
    },
  },
};

export const ko = {
  title: '충전소 지켜보기',
  strip: '충전소 지켜보기: {{name}}, {{counts}}',
  counts: {
    checking: '확인 중…',
    free: '{{total}}대 중 {{available}}대 가능',
    full: '빈 충전기 없음',
    unknown: '상태 미확인',
  },
  others: {
    charging: '충전 중 {{count}}대',
    maintenance: '점검 중 {{count}}대',
    unknown: '미확인 {{count}}대',
  },
  checked: '{{time}} 확인',
  pollFailed: '상태를 가져오지 못했어요. 1분 안에 다시 확인해요.',
  noStatus: '30분 넘게 충전기 상태가 들어오지 않았어요.',
  charge: '배터리 약 {{level}}',
  chargeRange: '{{km}} km 주행 가능 (달린 거리로 추정)',
  correct: '수정',
  correctLabel: '배터리 잔량 수정',
  map: '내 차와 충전소 지도',
  stop: '종료',
  navigate: '길안내 앱 열기',
  goAnyway: '그대로 가기',
  alternatives: '대신 갈 수 있는 곳',
  switch: '여기로',
  ahead: '{{km}} 앞 · 도착 시 {{level}}',
  fromStart: '현재 위치를 몰라 출발지 기준으로 계산했어요.',
  notRefreshed: '새로 고치지 못해 지금과 다를 수 있어요.',
  noneInRange:
    '남은 배터리로 갈 수 있는 빈 충전기가 경로에 없어요. 위의 잔량을 확인하거나, 가까운 충전소로 가거나, 원래 충전소에서 기다리세요.',
  explained:
    '빈 충전기가 없어지면 바로 알려 드려요. 도착하거나 {{time}}에 자동으로 끝나요.',
  noNotifications: '알림이 꺼져 있어 이 앱을 열어야만 확인할 수 있어요.',
  noLocation:
    '위치 권한이 없으면 다른 앱을 쓰는 동안 확인이 멈추고, 도착도 알 수 없어요.',
  switched:
    '이후 경유지는 계획되어 있지 않아요. 충전한 뒤 남은 길을 다시 계획하세요.',
  alertOff: '이 알림을 꺼 두어 앱을 열어야만 확인할 수 있어요.',
  turnOn: '켜기',
  allow: '허용',
  allowInSettings: '휴대폰 설정에서 이 앱의 위치 권한을 허용하세요.',
  plan: '경로 계획하기',
  ended: {
    none: {
      title: '지켜보는 충전소가 없어요',
      text: '충전소에 들르는 경로를 시작하면, 자리가 없어질 때 알려 드려요.',
    },
    stopped: {
      title: '지켜보기를 끝냈어요',
      text: '{{name}} 알림을 더 보내지 않아요.',
    },
    arrived: {
      title: '충전소에 도착했어요',
      text: '{{name}}에서 충전한 뒤, 새 잔량으로 남은 길을 계획하세요.',
    },
    expired: {
      title: '3시간이 지나 끝났어요',
      text: '아직 {{name}}까지 가는 중이라면 경로를 다시 계획하세요.',
    },
    vehicleDeleted: {
      title: '지켜보기가 끝났어요',
      text: '경로에 쓰인 차량이 삭제되었어요.',
    },
    replaced: {
      title: '지켜보기가 끝났어요',
      text: '주유소에 들르기로 해서 지켜볼 충전기가 없어요.',
    },
  },
};
