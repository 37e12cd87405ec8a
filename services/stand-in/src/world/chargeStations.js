import { between, oneOf, wholeBetween } from './noise.js';
import { OPERATORS } from './operators.js';
import { placeSites } from './sites.js';

const DENSITY = {
  capital: 70,
  metropolis: 20,
  city: 4,
  county: 2,
  interchange: 0.6,
  roadside: 0.2,
};

// `fast` and `slow` are the fewest and most chargers; `peakHour` is when the place is busiest.
const VENUES = {
  restStop: { suffix: '', fast: [2, 6], slow: [0, 0], peakHour: 14 },
  public: {
    suffix: ' 주민센터',
    fast: [1, 2],
    slow: [1, 2],
    peakHour: 11,
    hoursText: '09:00~18:00',
  },
  parking: { suffix: ' 공영주차장', fast: [1, 3], slow: [1, 3], peakHour: 13 },
  commercial: {
    suffix: '마트',
    fast: [2, 4],
    slow: [0, 3],
    peakHour: 17,
    hoursText: '10:00~22:00',
  },
  tourism: { suffix: '공원', fast: [1, 2], slow: [0, 2], peakHour: 15 },
  neighbourhood: { suffix: '카페', fast: [1, 3], slow: [0, 1], peakHour: 16 },
  education: { suffix: '도서관', fast: [0, 0], slow: [2, 4], peakHour: 10 },
  residential: { suffix: '아파트', fast: [0, 0], slow: [3, 6], peakHour: 23 },
};

const STATION_TYPES_BY_SETTING = {
  restArea: ['restStop'],
  interchange: ['parking', 'neighbourhood'],
  roadside: ['tourism', 'neighbourhood'],
  town: [
    'public',
    'parking',
    'parking',
    'commercial',
    'tourism',
    'education',
    'residential',
  ],
};

const FAST_MODELS = [
  { kw: 50, connectors: ['dcCombo', 'chademo'] },
  { kw: 50, connectors: ['dcCombo'] },
  { kw: 100, connectors: ['dcCombo'] },
  { kw: 100, connectors: ['dcCombo'] },
  { kw: 200, connectors: ['dcCombo'] },
  { kw: 350, connectors: ['dcCombo', 'nacs'] },
];
const SLOW_MODEL = { kw: 7, connectors: ['acSlow'] };

function hourlyBusy(id, peakHour) {
  const peakPercent = between(35, 75, id, 'peak');
  return Array.from({ length: 24 }, (_, hour) => {
    const nearness = (1 + Math.cos(((hour - peakHour) / 12) * Math.PI)) / 2;
    return Math.round(peakPercent * nearness ** 2 + between(3, 10, id, hour));
  });
}

function chargeStation({ setting, name, address, lat, lng }, index) {
  const id = `SC${String(index + 1).padStart(4, '0')}`;
  const isHighway = setting === 'restArea';
  const stationType = oneOf(STATION_TYPES_BY_SETTING[setting], id, 'type');
  const venue = VENUES[stationType];
  const operators = OPERATORS.filter(({ at }) => at.includes(setting));
  const operator = oneOf(operators, id, 'operator');
  const fastCount = wholeBetween(...venue.fast, id, 'fast');
  const count = fastCount + wholeBetween(...venue.slow, id, 'slow');
  return {
    id,
    name: name + venue.suffix,
    address,
    operator: operator.id,
    operatorName: operator.name,
    stationType,
    isHighway,
    parkingFee: isHighway
      ? 'free'
      : oneOf(['free', 'free', 'paid', 'unknown'], id, 'parking'),
    hoursText: venue.hoursText ?? '24시간 이용가능',
    lat,
    lng,
    chargers: Array.from({ length: count }, (_, at) => ({
      id: String(at + 1).padStart(2, '0'),
      ...(at < fastCount ? oneOf(FAST_MODELS, id, at) : SLOW_MODEL),
      restricted: stationType === 'residential',
    })),
    hourlyBusy: hourlyBusy(id, venue.peakHour),
    avgDwellMin: fastCount
      ? wholeBetween(24, 48, id, 'dwell')
      : wholeBetween(150, 320, id, 'dwell'),
  };
}

export const placeChargeStations = network =>
  placeSites(network, 'charge', DENSITY).map(chargeStation);
