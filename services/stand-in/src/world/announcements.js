import { DAY_MS, koreanDate } from '#rules';

const SAMPLE_MARK = '[샘플 Sample]';
const DISCLAIMER =
  '실제 리콜이 아닌 예시입니다. This is a sample, not a real recall.';

/** A recall that says in its title and its text that it is invented, whatever model it names. */
export function sampleRecall({ id, maker, title, defect, modelNames, time }) {
  const year = Number(koreanDate(time).slice(0, 4));
  return {
    id,
    maker,
    title: `${SAMPLE_MARK} ${title}`,
    defect: `${defect} ${DISCLAIMER}`,
    publishedAt: koreanDate(time),
    periods: modelNames.map((modelName, index) => ({
      modelName,
      productionFrom: `${year - 3}-0${index + 2}-11`,
      productionTo: `${year - 1}-0${index + 5}-24`,
    })),
  };
}

const RECALLS = [
  {
    daysAgo: 12,
    maker: '샘플모터스',
    modelNames: ['달토끼 EV 롱레인지', '달토끼 EV 스탠다드'],
    title: '충전 제어 소프트웨어 오류',
    defect: '보조 배터리가 충전되지 않아 주행 중 출력이 줄어들 수 있습니다.',
  },
  {
    daysAgo: 210,
    maker: '샘플모터스',
    modelNames: ['달토끼 EV 롱레인지', '해태 SUV 전기'],
    title: '후방 카메라 배선 불량',
    defect: '배선이 눌려 후진할 때 화면이 나오지 않을 수 있습니다.',
  },
  {
    daysAgo: 45,
    maker: '예시자동차',
    modelNames: ['흥부 세단 2.0', '흥부 하이브리드'],
    title: '연료 펌프 부품 변형',
    defect: '연료 펌프의 날개가 변형되어 시동이 꺼질 수 있습니다.',
  },
  {
    daysAgo: 130,
    maker: '예시자동차',
    modelNames: ['별주부 밴 EV'],
    title: '안전띠 경고음 미작동',
    defect: '뒷좌석 안전띠를 매지 않아도 경고음이 울리지 않을 수 있습니다.',
  },
];

export const sampleRecalls = now =>
  RECALLS.map(({ daysAgo, ...recall }, index) =>
    sampleRecall({
      ...recall,
      id: `sample-recall-${index + 1}`,
      time: now - daysAgo * DAY_MS,
    }),
  );

export const INBOX_ITEMS = [
  {
    kind: 'event',
    title: `${SAMPLE_MARK} 휴게소 충전 주간`,
    body: '이번 주에는 도깨비차지 휴게소 충전기에서 포인트가 두 배로 쌓입니다. 실제 행사가 아닌 예시입니다.',
  },
  {
    kind: 'coupon',
    title: `${SAMPLE_MARK} 세차 2,000원 할인`,
    body: '계산할 때 바코드를 보여 주세요. 실제로 쓸 수 없는 예시 쿠폰입니다.',
    barcode: '990012345678',
  },
  {
    kind: 'notice',
    title: `${SAMPLE_MARK} 예시 데이터 안내`,
    body: '도시의 위치만 실제이고 도로, 주유소, 충전소, 가격, 보조금, 리콜은 모두 지어낸 것입니다.\n\nOnly the positions of the cities are real. Roads, stations, prices, subsidies and recalls are invented.',
  },
];
