export const en = {
  title: { fuel: 'Fuel prices', charge: 'Chargers', combined: 'Favorites' },
  asOf: 'As of {{time}}',
  empty: 'Save a station as a favorite to see it here.',
};

export const ko = {
  title: { fuel: '주유소 가격', charge: '충전소', combined: '즐겨찾기' },
  asOf: '{{time}} 기준',
  empty: '즐겨찾기에 저장하면 여기에 표시돼요.',
};
