export const en = {
  perKWh: 'Per kWh',
  none: 'No fees are known for this operator.',
  withCard: 'With your card, the bold rate applies: {{rate}}.',
  withoutCard: 'With no card in Settings, we use the bold rate: {{rate}}.',
  since: 'Tariff from {{date}}.',
  undated:
    '* From the ministry’s roaming table, which has no date. Check the price at the charger.',
  mayNotWork: 'Your card has no listed rate here, so it may not work.',
  mayNotWorkOnSome:
    'Your card has no listed rate at some of these chargers, so it may not work there.',
  mayNotWorkShort: 'Card may not work',
  cardNotLoaded: 'Your card’s rate here could not be loaded.',
  byCard: 'Roaming rates differ from card to card.',
  chooseCard: 'Choose card',
  searchCards: 'Search cards',
  noCardFound: 'No card has that name.',
};

export const ko = {
  perKWh: 'kWh당',
  none: '이 운영사의 요금 정보가 없어요.',
  withCard: '내 카드에는 굵게 표시한 {{rate}} 요금이 적용돼요.',
  withoutCard: '설정한 카드가 없어 굵게 표시한 {{rate}} 요금으로 계산해요.',
  since: '{{date}} 시행 요금.',
  undated:
    '* 기준일이 없는 환경부 로밍 요금표의 값이에요. 충전기에서 요금을 확인하세요.',
  mayNotWork: '내 카드의 요금 정보가 없어, 여기서는 쓰지 못할 수 있어요.',
  mayNotWorkOnSome:
    '일부 충전기는 내 카드의 요금 정보가 없어, 쓰지 못할 수 있어요.',
  mayNotWorkShort: '카드가 안 될 수 있음',
  cardNotLoaded: '내 카드의 요금을 불러오지 못했어요.',
  byCard: '로밍 요금은 카드마다 달라요.',
  chooseCard: '카드 선택',
  searchCards: '카드 검색',
  noCardFound: '그런 이름의 카드가 없어요.',
};
