// The code tables of 한국환경공단's EvCharger guide, version 1.21.

export const STATUS_OF_STAT = {
  2: 'available',
  3: 'charging',
  4: 'maintenance',
  5: 'maintenance',
  6: 'charging',
};

// 3, 6 and 7 also have an AC 3-phase plug, which does not fit a car's AC slow socket.
export const CONNECTORS_OF_TYPE = {
  1: ['chademo'],
  2: ['acSlow'],
  3: ['chademo'],
  4: ['dcCombo'],
  5: ['dcCombo', 'chademo'],
  6: ['dcCombo', 'chademo'],
  7: [],
  8: ['dcCombo'],
  9: ['nacs'],
  10: ['dcCombo', 'nacs'],
  11: ['dcCombo'],
};

export const SLOW_COMBO_TYPE = 8;
export const BUS_TYPE = 11;

export const STATION_TYPE_OF_KIND = {
  A: 'public',
  B: 'parking',
  C: 'restStop',
  D: 'tourism',
  E: 'commercial',
  F: 'garage',
  H: 'residential',
  I: 'neighbourhood',
  J: 'education',
};

export const REST_AREA_KIND = 'C001';
