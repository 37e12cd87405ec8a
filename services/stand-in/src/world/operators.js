const OFF_HIGHWAY = ['interchange', 'roadside', 'town'];
const EVERYWHERE = ['restArea', ...OFF_HIGHWAY];

/** `at` is where an operator builds; `memberWon` is its member rate per kWh before the revision. */
export const OPERATORS = [
  // The ministry's tariff ships with the database.
  { id: 'ME', name: '환경부', at: EVERYWHERE },
  {
    id: 'S1',
    name: '도깨비차지',
    at: EVERYWHERE,
    memberWon: { fast: 365, slow: 285 },
  },
  {
    id: 'S2',
    name: '달토끼에너지',
    at: ['interchange', 'roadside'],
    memberWon: { fast: 288, slow: 255 },
  },
  {
    id: 'S3',
    name: '해태전기',
    at: OFF_HIGHWAY,
    memberWon: { fast: 328, slow: 270 },
  },
  // It publishes no fees, so its stops show "price unknown".
  { id: 'S4', name: '구미호파워', at: ['town'] },
];

const CARD_SURCHARGE_WON = { member: 0, ministry: 45, roaming: 110 };
const TARIFFS = [
  { validFrom: '2024-01-01', changeWon: { fast: 0, slow: 0 } },
  { validFrom: '2026-08-01', changeWon: { fast: 9, slow: -14 } },
];

export const FEE_RATES = OPERATORS.flatMap(({ id, memberWon = {} }) =>
  Object.entries(memberWon).flatMap(([speed, won]) =>
    TARIFFS.flatMap(({ validFrom, changeWon }) =>
      Object.entries(CARD_SURCHARGE_WON).map(([cardType, surchargeWon]) => ({
        operator: id,
        speed,
        minKw: null,
        maxKw: null,
        cardType,
        wonPerKWh: won + changeWon[speed] + surchargeWon,
        validFrom,
      })),
    ),
  ),
);

/** A card from an issuer with no chargers, as the roaming workbook gives it. */
export const ROAMING_RATES = [
  ['환경부', null, null, 347.2],
  ['도깨비차지', null, 50, 310],
  ['도깨비차지', 50, null, 420],
].map(([operatorName, minKw, maxKw, wonPerKWh]) => ({
  issuerName: '까치페이',
  operatorName,
  minKw,
  maxKw,
  wonPerKWh,
}));

export const ROAMING_NAMES = ['까치페이', '환경부', '도깨비차지'];
