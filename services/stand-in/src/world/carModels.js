import { compactText } from '#rules';

const burning = (powertrain, kmPerL) => ({
  powertrain,
  fuelType: 'gasoline',
  kmPerL,
});

export const MODEL_FIGURES = [
  ['economy', '예시자동차', '흥부 세단 2.0', burning('ICE', 12.8)],
  ['economy', '예시자동차', '흥부 하이브리드', burning('HEV', 18.6)],
  [
    'range',
    '샘플모터스',
    '해태 SUV 전기',
    { powertrain: 'EV', batteryKWh: 82.5, kmPerKWh: 4.9, coldRangePct: 74 },
  ],
].map(([list, maker, name, figures]) => ({
  list,
  nameKey: compactText(name),
  year: 0,
  name,
  maker,
  figures,
}));
