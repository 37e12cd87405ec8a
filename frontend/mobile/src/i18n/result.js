export const en = {
  title: 'To {{name}}',
  working: 'Weighing price against detour for every station on the way…',
  failed: 'Could not plan this trip',
  unchanged: 'The plan was not changed. {{reason}}',
  runsOut: 'This plan does not safely reach the destination.',
  start: 'Start',
  options: 'Route options',
  kinds: { recommended: 'Recommended', highway: 'Highway-first' },
  omitted: 'No stop on this route',
  figures: {
    detour: 'Detour',
    added: 'Added time',
    charging: 'Charging',
    trip: 'Whole trip',
  },
  about: '~{{time}}',
  priceUnknown: 'Price unknown',
  detour: 'Detour +{{km}} · +{{time}}',
  chargeTime: '~{{time}} charging',
  freeChargers: '{{count}} free',
  noneKnownFree: 'none known to be free',
  staysOnHighway: 'On the expressway',
  leavesHighway: 'Leaves expressway',
  cannotFinish: 'Does not reach the end',
  moreStops_one: '1 more stop later',
  moreStops_other: '{{count}} more stops later',
  tags: {
    cheapest: 'Cheapest',
    quickest: 'Quickest',
    restArea: 'Rest area',
    fewerStops: 'Fewer stops',
  },
  map: {
    label: 'Map of the routes and their stops',
    stop: '{{option}} stop: {{name}}',
    close: 'Zoom to the stop',
    whole: 'Show the whole trip',
  },
  compare: {
    subjects: { recommended: 'Recommended', highway: 'Highway-first' },
    same: 'Both take the same roads and the same stop.',
    even: 'Both cost the same and take as long.',
    sameTime: 'Both take as long.',
    cheaper: '{{subject}} is {{won}} cheaper and takes as long.',
    cheaperLonger: '{{subject}} is {{won}} cheaper, {{time}} longer.',
    cheaperQuicker: '{{subject}} is {{won}} cheaper and {{time}} quicker.',
    sameCostQuicker: '{{subject}} is {{time}} quicker for the same cost.',
    quicker: '{{subject}} is {{time}} quicker.',
  },
  notices: {
    gap: 'This trip can’t be finished as planned: no usable station between {{from}} and {{to}}. Raise the target or loosen the filters.',
    needsOtherStop:
      'From this stop the car can’t finish the trip. Pick the stop marked “Fewer stops” below.',
    pickNotEligible:
      'The station you picked can no longer be used, so the best one is shown.',
    slowFallback:
      'No fast charger can be used for a stop, so the plan takes a slow one. Charging takes about {{time}} in all.',
    fuelRequired:
      'Charging is cheaper per km, but one charge won’t finish this trip, so the stop is for fuel.',
    priceUnknown:
      'This operator’s rate is not known. Check the price before you charge.',
    night: 'You arrive at night, and this station’s hours are not known.',
    hoursUnknown: 'This station’s opening hours are not known.',
    hoursAsWritten: 'Check the opening hours: {{hours}}',
    noStopNeeded:
      'You can arrive without stopping. This is where to go if you want to top up.',
    highwayTooSlow:
      'The expressway would take much longer here, so this uses the recommended roads.',
    lowCoverage:
      'Only {{placed}} of {{total}} stations have a known position, so a cheaper one may be missing.',
  },
  hybrid: {
    title: 'Fuel or charge?',
    fuel: 'Fuel',
    charge: 'Charge',
    better: 'Better',
    explained:
      '“Better” has the lower cost for each km that it buys, detour included. Tap either to make it the stop.',
  },
  cost: {
    title: 'How the cost adds up',
    buy: {
      fuel: '{{capacity}} tank, {{from}} → {{to}}',
      charge: '{{capacity}} battery, {{from}} → {{to}}',
    },
    detour: { fuel: 'Fuel for the detour', charge: 'Energy for the detour' },
    total: 'Estimated cost',
    saving:
      '{{won}} less than the median of the {{total}} stops you could use.',
    dearer:
      '{{won}} more than the median of the {{total}} stops you could use.',
    typical: 'The same as the median of the {{total}} stops you could use.',
    onlyStop: 'This is the only stop you can use on this route.',
    lost: {
      detour:
        '{{name}} is cheaper at {{price}}, but its {{km}} detour makes it {{won}} more in all.',
      detourEven:
        '{{name}} is cheaper at {{price}}, but its {{km}} detour eats the whole saving.',
      range: '{{name}} is cheaper at {{price}}, but it is out of range.',
      closed:
        '{{name}} is cheaper at {{price}}, but it is closed when you would arrive.',
      maxAddedMin:
        '{{name}} is cheaper at {{price}}, but it adds more time than your limit.',
      leavesHighway:
        '{{name}} at {{price}} would save {{won}}, but you would have to leave the expressway.',
      picked:
        '{{name}} at {{price}} would cost {{won}} less than the stop you picked.',
    },
    leftOut: 'Tolls and live traffic are not included.',
  },
  others: {
    title: 'Price against detour',
    chart:
      'Chart of unit price against detour. The list below holds the numbered stops.',
    list: 'Stops to choose from',
    priceAxis: '₩/{{unit}}',
    detourAxis: 'Detour (km)',
    shown: '{{shown}} of {{total}} usable stops.',
    breakEven: 'One below the dotted line costs less than yours.',
    above: '▲ is dearer than the scale shows.',
    tap: 'Tap any to make it the stop.',
    yours: 'Your stop',
    unbeaten: 'No other stop is cheaper or quicker.',
    reset: 'Back to the suggested stop',
  },
  journey: {
    title: 'Level along the trip',
    strip:
      'Chart of the level along the trip. The list below holds its figures.',
    reserve:
      'The dashed line is the reserve: a tenth of the range is kept on every leg.',
    hybridKey: {
      fuel: 'The thick line is fuel; the thin one is the battery, which is used first.',
      charge:
        'The thick line is the battery, which is used first; the thin one is fuel.',
    },
    dry: 'The shaded part is out of reach.',
    at: 'After {{km}}',
    toTarget: 'To leave here at your target: {{purchase}}',
    hoursUnknown: 'Opening hours not known',
    outOfReach: 'Out of reach',
    distance: '{{km}}, of which {{expressway}} expressway',
    driving: '{{time}} driving',
    allStops: 'All stops together {{won}}',
  },
};

export const ko = {
  title: '{{name}}까지',
  working: '가는 길의 가격과 우회 거리를 비교하고 있어요…',
  failed: '경로를 계획하지 못했어요',
  unchanged: '경로를 바꾸지 못했어요. {{reason}}',
  runsOut: '이 계획으로는 목적지까지 안전하게 갈 수 없어요.',
  start: '안내 시작',
  options: '경로 선택',
  kinds: { recommended: '추천 경로', highway: '고속도로 우선' },
  omitted: '들를 곳이 없어요',
  figures: {
    detour: '우회',
    added: '추가 시간',
    charging: '충전',
    trip: '총 소요',
  },
  about: '약 {{time}}',
  priceUnknown: '요금 미확인',
  detour: '우회 +{{km}} · +{{time}}',
  chargeTime: '충전 약 {{time}}',
  freeChargers: '{{count}}대 가능',
  noneKnownFree: '확인된 빈 충전기 없음',
  staysOnHighway: '고속도로 안에 있음',
  leavesHighway: '고속도로 밖에 있음',
  cannotFinish: '목적지 도착 불가',
  moreStops: '추가 경유 {{count}}곳',
  tags: {
    cheapest: '최저 비용',
    quickest: '최소 시간',
    restArea: '휴게소',
    fewerStops: '정차 적음',
  },
  map: {
    label: '경로와 경유지 지도',
    stop: '{{option}} 경유지: {{name}}',
    close: '경유지 확대',
    whole: '전체 경로 보기',
  },
  compare: {
    subjects: { recommended: '추천 경로가', highway: '고속도로 우선이' },
    same: '두 경로의 길과 경유지가 같아요.',
    even: '두 경로의 비용과 시간이 같아요.',
    sameTime: '두 경로의 시간이 같아요.',
    cheaper: '시간은 같고, {{subject}} {{won}} 싸요.',
    cheaperLonger: '{{subject}} {{won}} 싸지만 {{time}} 더 걸려요.',
    cheaperQuicker: '{{subject}} {{won}} 싸고 {{time}} 빨라요.',
    sameCostQuicker: '비용은 같고, {{subject}} {{time}} 빨라요.',
    quicker: '{{subject}} {{time}} 빨라요.',
  },
  notices: {
    gap: '{{from}}~{{to}} 구간에 들를 곳이 없어 이대로는 도착할 수 없어요. 목표 잔량을 높이거나 필터를 줄이세요.',
    needsOtherStop:
      '이곳에 들르면 목적지까지 갈 수 없어요. 아래에서 ‘정차 적음’ 표시가 있는 곳을 고르세요.',
    pickNotEligible:
      '고른 곳을 지금은 이용할 수 없어 가장 나은 곳으로 바꿨어요.',
    slowFallback:
      '쓸 수 있는 급속 충전기가 없어 완속 충전기를 넣었어요. 충전에 모두 약 {{time}} 걸려요.',
    fuelRequired:
      'km당 비용은 충전이 싸지만, 충전 한 번으로는 도착할 수 없어 주유소에 들러요.',
    priceUnknown: '이 사업자의 요금 정보가 없어요. 충전 전에 확인하세요.',
    night: '밤에 도착하는데, 이 주유소의 영업시간 정보가 없어요.',
    hoursUnknown: '이 충전소의 운영 시간 정보가 없어요.',
    hoursAsWritten: '운영 시간을 확인하세요: {{hours}}',
    noStopNeeded:
      '들르지 않아도 도착할 수 있어요. 미리 채우고 싶을 때 이용하세요.',
    highwayTooSlow:
      '고속도로로 가면 훨씬 오래 걸려 추천 경로와 같은 길로 가요.',
    lowCoverage:
      '{{total}}곳 중 {{placed}}곳만 위치가 확인되어, 더 싼 곳이 빠졌을 수 있어요.',
  },
  hybrid: {
    title: '주유할까, 충전할까?',
    fuel: '주유',
    charge: '충전',
    better: '유리',
    explained:
      '우회까지 포함해 1 km 가는 비용이 낮은 쪽이 ‘유리’예요. 눌러서 경유지를 바꿀 수 있어요.',
  },
  cost: {
    title: '비용 계산',
    buy: {
      fuel: '{{capacity}} 탱크 {{from}} → {{to}}',
      charge: '{{capacity}} 배터리 {{from}} → {{to}}',
    },
    detour: { fuel: '우회에 드는 연료', charge: '우회에 드는 전기' },
    total: '예상 비용',
    saving: '들를 수 있는 {{total}}곳의 중간값보다 {{won}} 싸요.',
    dearer: '들를 수 있는 {{total}}곳의 중간값보다 {{won}} 비싸요.',
    typical: '들를 수 있는 {{total}}곳의 중간값과 같아요.',
    onlyStop: '이 경로에서 들를 수 있는 유일한 곳이에요.',
    lost: {
      detour:
        '{{name}}의 단가({{price}})가 더 낮지만, {{km}} 돌아가야 해서 {{won}} 더 들어요.',
      detourEven:
        '{{name}}의 단가({{price}})가 더 낮지만, {{km}} 돌아가면 남는 게 없어요.',
      range:
        '{{name}}의 단가({{price}})가 더 낮지만, 지금 잔량으로는 갈 수 없어요.',
      closed:
        '{{name}}의 단가({{price}})가 더 낮지만, 도착할 때는 문을 닫아요.',
      maxAddedMin:
        '{{name}}의 단가({{price}})가 더 낮지만, 정해 둔 추가 시간을 넘어요.',
      leavesHighway:
        '{{name}}({{price}})에 가면 {{won}} 아끼지만, 고속도로를 벗어나야 해요.',
      picked: '{{name}}({{price}})에 가면 지금 고른 곳보다 {{won}} 덜 들어요.',
    },
    leftOut: '통행료와 실시간 교통은 반영하지 않았어요.',
  },
  others: {
    title: '가격과 우회 거리',
    chart: '단가와 우회 거리 그래프. 번호가 붙은 곳은 아래 목록에 있어요.',
    list: '고를 수 있는 경유지',
    priceAxis: '원/{{unit}}',
    detourAxis: '우회 거리(km)',
    shown: '들를 수 있는 {{total}}곳 중 {{shown}}곳이에요.',
    breakEven: '점선 아래에 있으면 지금 경유지보다 싸요.',
    above: '▲는 눈금보다 비싼 곳이에요.',
    tap: '점을 누르면 경유지가 바뀌어요.',
    yours: '선택됨',
    unbeaten: '이보다 싸거나 빠른 곳은 없어요.',
    reset: '처음 추천한 곳으로 되돌리기',
  },
  journey: {
    title: '구간별 잔량',
    strip: '구간별 잔량 그래프. 수치는 아래 목록에 있어요.',
    reserve: '점선은 예비량이에요. 구간마다 주행 가능 거리의 10%를 남겨요.',
    hybridKey: {
      fuel: '굵은 선은 연료, 가는 선은 먼저 쓰는 배터리예요.',
      charge: '굵은 선은 먼저 쓰는 배터리, 가는 선은 연료예요.',
    },
    dry: '붉은 구간은 갈 수 없는 거리예요.',
    at: '{{km}} 지점',
    toTarget: '여기서 목표까지 채우려면 {{purchase}}',
    hoursUnknown: '영업시간 정보 없음',
    outOfReach: '도착 불가',
    distance: '총 {{km}} (고속도로 {{expressway}})',
    driving: '주행 {{time}}',
    allStops: '경유지 비용 합계 {{won}}',
  },
};
