export const en = {
  title: 'Why this stop',
  titleFirst: 'Why this first stop',
  buy: {
    fuel: '{{capacity}} tank, {{from}} → {{to}}',
    charge: '{{capacity}} battery, {{from}} → {{to}}',
    needed: 'What you buy here',
  },
  detour: { fuel: 'Fuel for the detour', charge: 'Energy for the detour' },
  total: 'Estimated cost',
  buysMore:
    'Stops are compared on the {{amount}} that your target asks for. The trip needs more, so you buy {{bought}} here.',
  cheapest:
    'The lowest cost of the {{total}} usable stops on this route, detour included.',
  onlyStop: 'This is the only stop that suits this trip.',
  saves:
    'Saves {{won}} on {{name}} ({{price}}), the cheapest stop with no detour.',
  savesAfterToll:
    'Even after the extra toll, saves {{won}} on {{name}} ({{price}}), the cheapest stop with no detour.',
  buysTime:
    'Costs {{won}} more than {{name}} ({{price}}), but makes the trip {{time}} quicker.',
  loses:
    'Costs {{won}} more than {{name}} ({{price}}), the cheapest stop with no detour.',
  losesAfterToll:
    'With the extra toll, costs {{won}} more than {{name}} ({{price}}), the cheapest stop with no detour.',
  lost: {
    detour:
      '{{name}} is cheaper at {{price}}, but its {{km}} detour makes it {{won}} more in all.',
    detourEven:
      '{{name}} is cheaper at {{price}}, but its {{km}} detour eats the whole saving.',
    range: '{{name}} is cheaper at {{price}}, but it is out of range.',
    closed:
      '{{name}} is cheaper at {{price}}, but it is closed when you would arrive.',
    maxAddedMin:
      '{{name}} is cheaper at {{price}}, but it adds more time than your limit.',
    moreStops:
      '{{name}} is cheaper at {{price}}, but the trip would need more stops from there.',
    wholeTrip:
      '{{name}} is cheaper at {{price}}, but it does worse over the whole trip, with time and reserve counted.',
    leavesHighway:
      '{{name}} is cheaper at {{price}}, but you would have to leave the expressway.',
    picked: '{{name}} at {{price}} is cheaper than the stop you picked.',
  },
};

export const ko = {
  title: '이곳을 고른 이유',
  titleFirst: '첫 경유지를 고른 이유',
  buy: {
    fuel: '{{capacity}} 탱크 {{from}} → {{to}}',
    charge: '{{capacity}} 배터리 {{from}} → {{to}}',
    needed: '여기서 채우는 양',
  },
  detour: { fuel: '우회에 드는 연료', charge: '우회에 드는 전기' },
  total: '예상 비용',
  buysMore:
    '비교는 목표 잔량까지의 {{amount}} 기준이에요. 목적지까지 가려면 더 필요해서 여기서는 {{bought}}를 채워요.',
  cheapest: '우회까지 포함해, 이 경로의 {{total}}곳 중 가장 싸요.',
  onlyStop: '이 경로에 맞는 유일한 곳이에요.',
  saves: '가는 길에서 가장 싼 {{name}}({{price}})보다 {{won}} 아껴요.',
  savesAfterToll:
    '추가 통행료를 내도, 가는 길에서 가장 싼 {{name}}({{price}})보다 {{won}} 아껴요.',
  buysTime: '{{name}}({{price}})보다 {{won}} 더 들지만 {{time}} 먼저 도착해요.',
  loses: '가는 길에서 가장 싼 {{name}}({{price}})보다 {{won}} 더 들어요.',
  losesAfterToll:
    '추가 통행료를 더하면, 가는 길에서 가장 싼 {{name}}({{price}})보다 {{won}} 더 들어요.',
  lost: {
    detour:
      '{{name}}의 단가({{price}})가 더 낮지만, {{km}} 돌아가야 해서 {{won}} 더 들어요.',
    detourEven:
      '{{name}}의 단가({{price}})가 더 낮지만, {{km}} 돌아가면 남는 게 없어요.',
    range:
      '{{name}}의 단가({{price}})가 더 낮지만, 지금 잔량으로는 갈 수 없어요.',
    closed: '{{name}}의 단가({{price}})가 더 낮지만, 도착할 때는 문을 닫아요.',
    maxAddedMin:
      '{{name}}의 단가({{price}})가 더 낮지만, 정해 둔 추가 시간을 넘어요.',
    moreStops:
      '{{name}}의 단가({{price}})가 더 낮지만, 거기에 들르면 더 자주 서야 해요.',
    wholeTrip:
      '{{name}}의 단가({{price}})가 더 낮지만, 시간과 예비량까지 따지면 전체로는 불리해요.',
    leavesHighway:
      '{{name}}의 단가({{price}})가 더 낮지만, 고속도로를 벗어나야 해요.',
    picked: '{{name}}({{price}})에 가면 지금 고른 곳보다 싸요.',
  },
};
