import { between, oneOf, wholeBetween } from './noise.js';
import { SUBSIDY_REGIONS } from './towns.js';

const WON_STEP = 10_000;

const MODELS = [
  ['샘플모터스', '달토끼 EV 롱레인지', 5_700_000],
  ['샘플모터스', '달토끼 EV 스탠다드', 4_900_000],
  ['샘플모터스', '해태 SUV 전기', 5_200_000],
  ['샘플모터스', '제비 미니 EV', 4_400_000],
  ['예시자동차', '도깨비 GT 일렉트릭', 2_300_000],
  ['예시자동차', '별주부 밴 EV', 5_500_000],
  ['예시자동차', '삼족오 세단 EV', 3_100_000],
  ['예시자동차', '구미호 크로스 EV', 3_800_000],
];

function localShare({ regionCode, regionName }) {
  if (regionCode === '9999') return 0;
  const [low, high] = regionName.endsWith('군') ? [0.7, 1.5] : [0.3, 0.9];
  return between(low, high, 'subsidy', regionCode);
}

export const modelSubsidies = year =>
  SUBSIDY_REGIONS.flatMap(region =>
    MODELS.map(([maker, modelName, nationalWon]) => ({
      ...region,
      modelName,
      maker,
      year,
      nationalWon,
      localWon:
        Math.round((nationalWon * localShare(region)) / WON_STEP) * WON_STEP,
    })),
  );

export const SUBSIDY_INTAKE = SUBSIDY_REGIONS.map(({ regionCode }) => {
  const status = oneOf(
    ['open', 'open', 'open', 'closed', 'closed', 'reallocated'],
    'intake',
    regionCode,
  );
  const remaining =
    status === 'closed' ? 0 : wholeBetween(3, 480, 'units', regionCode);
  return { regionCode, status, remaining };
});
