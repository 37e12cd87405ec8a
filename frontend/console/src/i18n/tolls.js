export const tolls = {
  en: {
    title: 'Tolls',
    about:
      'Plans estimate tolls from the roads and the public rates. What you add here makes them closer.',
    empty: 'There is nothing here yet. Add a row, or import a file.',
    export: 'Export',
    importHint:
      'Gates, fares, sections or rates, with the columns of an export.',
    change: 'Change',
    builtIn: 'Built in',
    charges: 'Charges',
    unusedGate: 'No fare of its own',
    validFromHint: 'For a change, add a row with a later date.',
    fares: {
      title: 'Private roads',
      about:
        'A private expressway with no fare here is priced at the public rate, and any other road is free.',
      add: 'New fare',
      roadHint: "Its name on the map, or a section's name.",
      placeHint: "A gate's name. Leave it empty for the whole road.",
    },
    gates: {
      title: 'Gates',
      about:
        'A gate charges where a fare or a section names it. The closed system needs no gates.',
      add: 'New gate',
    },
    sections: {
      title: 'Sections',
      about:
        'Stretches that are open system, free or wide, or that a fare calls by another name.',
      add: 'New section',
      roadHint: 'Its name on the map, or its route number.',
      gatesHint:
        'For the open system: names from the list of gates, with commas.',
      route: 'Route {{road}}',
      unchanged: 'As the road is',
    },
    rates: {
      title: 'Public rates',
      about:
        'For class 1 cars. A trip pays the latest figure that has started.',
      add: 'New rate',
    },
    system: { closed: 'Closed', open: 'Open', free: 'Free' },
    item: {
      entryWon: 'Closed system, each entry (won)',
      wonPerKm: 'Each km (won)',
      openGateWon: 'Open system, each gate (won)',
      openGateKm: 'Open system, km charged at a gate',
      wideSurchargePct: 'Six lanes or more (% added)',
      narrowDiscountPct: 'Two lanes (% off)',
      weekendSurchargePct: 'Weekends 07:00 to 21:00 (% added)',
      lightCarDiscountPct: 'Light car (% off)',
      evDiscountPct: 'Electric car (% off)',
    },
    problem: {
      noRoad: 'Fits no road',
      severalRoads: 'Fits several roads',
      roadTooLong: 'Too low for the whole road',
      noGate: 'Gate not listed',
      gateOffRoad: 'Gate not on this road',
    },
    remedy: {
      noRoad: 'Check it against the map, or import newer roads.',
      severalRoads: 'Add a section of this name, with bounds.',
      roadTooLong: 'Add a section for its part of the road.',
      noGate: 'Add it under Gates.',
      gateOffRoad: 'Add or correct it under Gates.',
    },
  },
  ko: {
    title: '통행료',
    about:
      '경로의 통행료는 도로와 공공 요금 기준으로 추정합니다. 여기에 입력하면 더 정확해집니다.',
    empty: '아직 항목이 없습니다. 직접 추가하거나 파일을 가져오세요.',
    export: '내보내기',
    importHint:
      '요금소, 요금, 구간, 요금 기준 파일. 열은 내보낸 파일과 같습니다.',
    change: '변경',
    builtIn: '기본 제공',
    charges: '요금 부과',
    unusedGate: '별도 요금 없음',
    validFromHint: '바뀌는 값은 더 늦은 날짜로 새로 추가하세요.',
    fares: {
      title: '민자도로',
      about:
        '여기에 요금이 없는 민자 고속도로는 공공 요금으로, 그 밖의 도로는 무료로 계산합니다.',
      add: '새 요금',
      roadHint: '지도상의 도로 이름 또는 구간 이름.',
      placeHint: '요금소 이름. 도로 전체 요금이면 비워 두세요.',
    },
    gates: {
      title: '요금소',
      about:
        '요금이나 구간에 이름이 있는 요금소만 요금을 부과합니다. 폐쇄식 구간에는 요금소가 필요 없습니다.',
      add: '새 요금소',
    },
    sections: {
      title: '구간',
      about:
        '개방식, 무료, 6차로 이상 구간과 요금표에서 다른 이름으로 부르는 구간입니다.',
      add: '새 구간',
      roadHint: '지도상의 도로 이름 또는 노선 번호.',
      gatesHint: '개방식 구간의 요금소 이름을 쉼표로 구분해 쓰세요.',
      route: '{{road}}번 노선',
      unchanged: '도로 그대로',
    },
    rates: {
      title: '요금 기준',
      about: '1종 기준입니다. 이미 시작된 값 중 가장 최근 값을 적용합니다.',
      add: '새 기준',
    },
    system: { closed: '폐쇄식', open: '개방식', free: '무료' },
    item: {
      entryWon: '폐쇄식 기본요금(원)',
      wonPerKm: 'km당 주행요금(원)',
      openGateWon: '개방식 기본요금(원)',
      openGateKm: '개방식 요금소의 적용 거리(km)',
      wideSurchargePct: '6차로 이상 할증(%)',
      narrowDiscountPct: '2차로 할인(%)',
      weekendSurchargePct: '주말 07~21시 할증(%)',
      lightCarDiscountPct: '경차 할인(%)',
      evDiscountPct: '전기차 할인(%)',
    },
    problem: {
      noRoad: '맞는 도로 없음',
      severalRoads: '같은 이름의 도로가 여럿',
      roadTooLong: '도로 전체 요금으로는 너무 낮음',
      noGate: '요금소가 목록에 없음',
      gateOffRoad: '요금소가 이 도로에 없음',
    },
    remedy: {
      noRoad: '지도와 대조하거나 최신 도로를 가져오세요.',
      severalRoads: '같은 이름의 구간을 범위와 함께 추가하세요.',
      roadTooLong: '해당 부분의 구간을 추가하세요.',
      noGate: '요금소 목록에 추가하세요.',
      gateOffRoad: '요금소 목록에서 추가하거나 고치세요.',
    },
  },
};
