export const POWERTRAINS = ['ICE', 'HEV', 'PHEV', 'EV'];
export const FUEL_TYPES = ['gasoline', 'premium', 'diesel', 'lpg'];
export const CONNECTORS = ['dcCombo', 'chademo', 'acSlow', 'nacs'];
export const CHARGER_SPEEDS = ['fast', 'slow'];
export const CHARGER_STATUSES = [
  'available',
  'charging',
  'maintenance',
  'unknown',
];
export const PARKING_FEES = ['free', 'paid', 'unknown'];
export const CARD_TYPES = ['ministry', 'member', 'roaming'];
export const STATION_KINDS = ['fuel', 'charge'];
export const OPTION_KINDS = ['recommended', 'highway'];
export const REPORT_TYPES = ['wrongStatus', 'wrongPrice', 'closed', 'other'];
export const SUBSIDY_STATUSES = ['open', 'closed', 'reallocated'];
export const INBOX_KINDS = ['notice', 'event', 'coupon'];

export const STATION_TYPES = [
  'public',
  'parking',
  'restStop',
  'tourism',
  'commercial',
  'garage',
  'residential',
  'neighbourhood',
  'education',
  'other',
];

export const FUEL_BRANDS = [
  'sk',
  'gs',
  'hyundai',
  'soil',
  'thrifty',
  'nh',
  'e1',
  'other',
];

/** Days of history in each range of the price chart. */
export const TREND_DAYS = { '4w': 28, '3m': 91, '6m': 182, '1y': 365 };

export const usesFuel = ({ powertrain }) => powertrain !== 'EV';

export const plugsIn = ({ powertrain }) =>
  powertrain === 'EV' || powertrain === 'PHEV';

/** The kinds of station at which a vehicle can stop. */
export const stopKindsOf = vehicle =>
  [usesFuel(vehicle) && 'fuel', plugsIn(vehicle) && 'charge'].filter(Boolean);
