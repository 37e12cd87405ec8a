export const en = {
  title: 'Guidance Watch',
  strip: 'Guidance Watch: {{name}}, {{status}}',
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
  minKw: '{{kw}} kW or more',
  outOfReach: 'Out of reach',
  shortfall: '{{km}} to go, on about {{range}} of range',
  stopNumber: 'Stop {{number}} of {{total}}',
  charge: {
    now: 'Battery about {{level}}',
    arrived: 'Arrived with about {{level}}',
  },
  range: '{{km}} km of range',
  economy: '{{share}} of normal efficiency',
  level: {
    now: 'Battery now',
    arrived: 'Battery on arrival',
    leaving: 'Battery when you leave',
  },
  toGo: '{{km}} to go',
  visit: { charge: 'Charge {{from}} → {{to}}', fuel: 'Fill {{from}} → {{to}}' },
  backup: 'Backup: {{name}}, {{km}} from there',
  noBackup: 'No other charger is in reach from there',
  end: {
    level: 'Arrive with about {{level}}',
    unplanned: 'The rest is planned when you leave this stop',
    gap: 'No usable charger is known for the rest of the way',
  },
  car: 'Your car',
  confirmArrival: 'I have arrived',
  chargeTo: 'Charge to {{level}}',
  moreThanPlanned: 'The plan said {{level}}, but the car is using more.',
  waitOrSwitch: 'As of {{time}}. Wait here, or switch.',
  notWatched: 'Not watching',
  watchAgain: 'Enter your battery level to go on from where you are.',
  afterCharging: 'After charging',
  restOfTrip: 'The rest of the trip',
  continue: 'Continue trip',
  onward: {
    changed: 'Leaving now with {{level}}, the stops have changed to these.',
    stopLost:
      '{{name}} is not free or not in reach right now. You can go this way instead.',
    accept: 'Go this way',
    none: 'No free charger on the route is in reach on {{level}}. Try one of the nearest.',
    chargeMore:
      'No free charger on the route is in reach on {{level}}. Charge more here.',
    noPosition:
      'Your position is not known. Allow location, or stop and plan again.',
    failed: 'The rest could not be checked. {{reason}}',
    useSaved: 'Keep the earlier plan',
  },
  paused: {
    arrived: {
      title: 'Charge to {{level}} at {{name}}',
      body: 'Tap to continue the trip when you are done.',
    },
    arrivedFull: {
      title: 'Still no free charger at {{name}}',
      body: 'Tap to see other stops.',
    },
    expired: {
      title: '{{name}} is no longer watched',
      body: 'A watch ends after 3 hours. Tap to watch again.',
    },
  },
  correct: 'Edit',
  correctLabel: 'Correct the battery level',
  map: 'Map of your car and the stop',
  stop: 'Stop',
  navigate: 'Open navigation',
  goAnyway: 'Go there anyway',
  alternatives: 'Switch to another stop',
  switch: 'Switch',
  switchToBest: 'Switch · {{km}}',
  ahead: '{{km}} away · arrive at {{level}}',
  fromStart:
    'Your position is not known, so these are measured from the start.',
  notRefreshed: 'These could not be refreshed and may be out of date.',
  noneInRange:
    'No other free charger on the route is within range. Check the battery level above, try one of the nearest, or wait at your stop.',
  explained:
    'You are alerted if the last free charger is taken or the stop falls out of reach. The watch ends on arrival, or at {{time}}.',
  noNotifications:
    'Notifications are off, so you will see an alert only in this app.',
  noLocation:
    'Without location the watch pauses behind other apps and can’t tell when you arrive.',
  fixes: {
    approximate:
      'Your location is only approximate, so arrival can’t be detected.',
    off: 'The phone’s location is off, so the watch can’t follow the battery or tell when you arrive.',
  },
  settings: 'Settings',
  noneInReach:
    'No free charger on the route is in reach. Check the battery level above, or head for one of the nearest.',
  direct: 'You no longer need a stop: you would arrive with about {{level}}.',
  skipStop: 'Skip it',
  gone: '{{name}} is no longer free or in reach. Choose another.',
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
    noStop: {
      title: 'No more stops',
      text: 'You have enough to reach your destination, so there is no charger to watch.',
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
  strip: '충전소 지켜보기: {{name}}, {{status}}',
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
  minKw: '{{kw}} kW 이상',
  outOfReach: '배터리 부족',
  shortfall: '남은 거리 {{km}}, 주행 가능 약 {{range}}',
  stopNumber: '{{total}}곳 중 {{number}}번째',
  charge: { now: '배터리 약 {{level}}', arrived: '도착 시 약 {{level}}' },
  range: '{{km}} km 주행 가능',
  economy: '평소 전비의 {{share}}',
  level: {
    now: '현재 배터리',
    arrived: '도착 시 배터리',
    leaving: '출발할 때 배터리',
  },
  toGo: '{{km}} 남음',
  visit: { charge: '{{from}} → {{to}} 충전', fuel: '{{from}} → {{to}} 주유' },
  backup: '예비 충전소: {{name}} ({{km}})',
  noBackup: '그곳에서 갈 수 있는 다른 충전소가 없어요',
  end: {
    level: '약 {{level}} 남기고 도착',
    unplanned: '남은 길은 이 충전소를 떠날 때 계획해요',
    gap: '남은 길에 쓸 수 있는 충전소를 찾지 못했어요',
  },
  car: '내 차',
  confirmArrival: '도착했어요',
  chargeTo: '{{level}}까지 충전',
  moreThanPlanned: '계획은 {{level}}였지만 배터리가 더 빨리 줄고 있어요.',
  waitOrSwitch: '{{time}} 기준. 기다리거나 다른 곳으로 가세요.',
  notWatched: '지켜보기 멈춤',
  watchAgain: '배터리 잔량을 입력하면 현재 위치에서 이어 가요.',
  afterCharging: '충전을 마치면',
  restOfTrip: '남은 길',
  continue: '이어서 가기',
  onward: {
    changed: '지금 {{level}}로 출발하면 들를 곳이 이렇게 달라져요.',
    stopLost:
      '{{name}}에 지금은 빈 충전기가 없거나 배터리가 모자라요. 대신 이렇게 갈 수 있어요.',
    accept: '이대로 가기',
    none: '{{level}}로 갈 수 있는 빈 충전기가 경로에 없어요. 가까운 충전소로 가세요.',
    chargeMore:
      '{{level}}로 갈 수 있는 빈 충전기가 경로에 없어요. 여기서 더 충전하세요.',
    noPosition:
      '현재 위치를 알 수 없어요. 위치를 허용하거나, 종료하고 다시 계획하세요.',
    failed: '남은 길을 확인하지 못했어요. {{reason}}',
    useSaved: '원래 계획대로 가기',
  },
  paused: {
    arrived: {
      title: '{{name}}에서 {{level}}까지 충전하세요',
      body: '충전을 마치면 눌러서 이어 가세요.',
    },
    arrivedFull: {
      title: '{{name}}에 아직 빈 충전기가 없어요',
      body: '눌러서 다른 충전소를 확인하세요.',
    },
    expired: {
      title: '{{name}} 지켜보기가 끝났어요',
      body: '3시간이 지났어요. 눌러서 다시 지켜보세요.',
    },
  },
  correct: '수정',
  correctLabel: '배터리 잔량 수정',
  map: '내 차와 충전소 지도',
  stop: '종료',
  navigate: '길안내 앱 열기',
  goAnyway: '그대로 가기',
  alternatives: '대신 갈 수 있는 곳',
  switch: '여기로',
  switchToBest: '경유지 변경 · {{km}}',
  ahead: '{{km}} 앞 · 도착 시 {{level}}',
  fromStart: '현재 위치를 몰라 출발지 기준으로 계산했어요.',
  notRefreshed: '새로 고치지 못해 지금과 다를 수 있어요.',
  noneInRange:
    '남은 배터리로 갈 수 있는 빈 충전기가 경로에 없어요. 위의 잔량을 확인하거나, 가까운 충전소로 가거나, 원래 충전소에서 기다리세요.',
  explained:
    '빈 충전기가 없어지거나 배터리가 모자라면 바로 알려 드려요. 도착하거나 {{time}}에 자동으로 끝나요.',
  noNotifications: '알림이 꺼져 있어 이 앱을 열어야만 확인할 수 있어요.',
  noLocation:
    '위치 권한이 없으면 다른 앱을 쓰는 동안 확인이 멈추고, 도착도 알 수 없어요.',
  fixes: {
    approximate: '위치가 정확하지 않아 도착을 알 수 없어요.',
    off: '휴대폰 위치가 꺼져 있어 배터리를 추정하지 못하고, 도착도 알 수 없어요.',
  },
  settings: '설정',
  noneInReach:
    '남은 배터리로 갈 수 있는 빈 충전기가 경로에 없어요. 위의 잔량을 확인하거나 가까운 충전소로 가세요.',
  direct: '들르지 않아도 약 {{level}} 남기고 도착할 수 있어요.',
  skipStop: '바로 가기',
  gone: '{{name}}에는 지금 갈 수 없어요. 다른 곳을 고르세요.',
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
    noStop: {
      title: '더 들를 곳이 없어요',
      text: '목적지까지 갈 수 있어 지켜볼 충전기가 없어요.',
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
