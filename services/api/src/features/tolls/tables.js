/** The four kinds of toll data. `columns` are SQL types, and a later row with the same `key` replaces the earlier. */
export const TOLL_TABLES = {
  rates: {
    table: 'tollRates',
    noun: { en: 'toll rates', ko: '통행료 기준' },
    columns: { item: 'text', value: 'float8', validFrom: 'date' },
    key: ['item', 'validFrom'],
  },
  sections: {
    table: 'tollSections',
    noun: { en: 'sections', ko: '구간' },
    columns: {
      name: 'text',
      road: 'text',
      system: 'text',
      lanes: 'integer',
      gates: 'text',
      south: 'float8',
      west: 'float8',
      north: 'float8',
      east: 'float8',
      validFrom: 'date',
    },
    key: ['name', 'validFrom'],
  },
  gates: {
    table: 'tollGates',
    noun: { en: 'gates', ko: '요금소' },
    columns: { name: 'text', route: 'text', lat: 'float8', lng: 'float8' },
    key: ['name', 'route'],
  },
  fares: {
    table: 'tollFares',
    noun: { en: 'fares', ko: '민자도로 요금' },
    columns: { road: 'text', place: 'text', won: 'integer', validFrom: 'date' },
    key: ['road', 'place', 'validFrom'],
  },
};
