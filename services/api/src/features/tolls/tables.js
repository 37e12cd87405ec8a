import { BUILT_IN_TOLL_RATES } from '#planner';
import { doubtAmount } from '../../importing/amounts.js';
import { describeDoubt } from '../../importing/positions.js';

/** Ten times what the country has. Every planning thread holds them all. */
export const MOST_ROWS = 5000;
/** The country's private roads charge from 500 to 10,000 won. */
const USUAL_FARE = { min: 400, max: 15_000 };

const doubtRate = ({ item, value }, stored) =>
  doubtAmount(value, {
    known: [...BUILT_IN_TOLL_RATES, ...stored]
      .filter(rate => rate.item === item)
      .map(rate => rate.value),
  });

const doubtFare = ({ road, place = null, won }, stored) =>
  doubtAmount(won, {
    known: stored
      .filter(fare => fare.road === road && fare.place === place)
      .map(fare => fare.won),
    usual: USUAL_FARE,
  });

/** The four kinds of toll data, as importing/lists.js takes them. */
export const TOLL_TABLES = {
  rates: {
    table: 'tollRates',
    noun: { en: 'toll rates', ko: '통행료 기준' },
    columns: { item: 'text', value: 'float8', validFrom: 'date' },
    key: ['item', 'validFrom'],
    mostRows: MOST_ROWS,
    doubt: doubtRate,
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
    mostRows: MOST_ROWS,
  },
  gates: {
    table: 'tollGates',
    noun: { en: 'gates', ko: '요금소' },
    columns: { name: 'text', route: 'text', lat: 'float8', lng: 'float8' },
    key: ['name', 'route'],
    mostRows: MOST_ROWS,
    doubt: gate => describeDoubt(gate),
  },
  fares: {
    table: 'tollFares',
    noun: { en: 'fares', ko: '민자도로 요금' },
    columns: { road: 'text', place: 'text', won: 'integer', validFrom: 'date' },
    key: ['road', 'place', 'validFrom'],
    mostRows: MOST_ROWS,
    doubt: doubtFare,
  },
};
