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
  totalForTarget: 'For your target’s amount',
  buysMore:
    'Your target asks for {{amount}}. The plan buys {{bought}} here, which comes to {{won}} with the detour.',
  chart: 'Price against detour',
  picked: 'You picked this stop.',
  unfinished:
    'No stop finishes this trip. This one starts the way that gets farthest.',
  byTotal: {
    cheapest:
      'It gives the cheapest trip from door to door, with tolls and every stop counted.',
    balanced:
      'It gives the best balance of money and time over the whole trip.',
    quickest:
      'It gives the quickest trip that is worth its price, with every stop counted.',
  },
  cheapestSuitable:
    'The lowest cost, detour included, of the stops that suit this trip.',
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
    slower:
      '{{name}} is cheaper at {{price}}, but stopping there takes much longer.',
    reserve:
      '{{name}} is cheaper at {{price}}, but you would reach it with too little left.',
    wholeTrip:
      '{{name}} is cheaper at {{price}}, but it does worse over the whole trip, with time and reserve counted.',
    leavesHighway:
      '{{name}} is cheaper at {{price}}, but you would have to leave the expressway.',
    picked: '{{name}} at {{price}} is cheaper than the stop you picked.',
  },
};

export const ko = {
  title: '이곳을 고른 이유',
  titleFirst: '처음 들를 곳을 고른 이유',
  buy: {
    fuel: '{{capacity}} 탱크 {{from}} → {{to}}',
    charge: '{{capacity}} 배터리 {{from}} → {{to}}',
    needed: '여기서 채우는 양',
  },
  detour: { fuel: '우회에 드는 연료', charge: '우회에 드는 전기' },
  total: '예상 비용',
  totalForTarget: '목표 잔량 기준 비용',
  buysMore:
    '목표 잔량까지는 {{amount}}지만 여기서는 {{bought}}를 채워요. 우회까지 더하면 {{won}}이에요.',
  chart: '가격과 우회 거리',
  picked: '직접 고른 곳이에요.',
  unfinished: '목적지까지 갈 수 있는 곳이 없어, 가장 멀리 가는 쪽을 골랐어요.',
  byTotal: {
    cheapest: '통행료와 모든 정차를 더했을 때 전체 비용이 가장 적어요.',
    balanced: '전체 여정의 비용과 시간을 함께 따지면 가장 유리해요.',
    quickest: '모든 정차를 더했을 때, 비용에 비해 가장 빨리 도착해요.',
  },
  cheapestSuitable: '이 여정에 맞는 곳 중 우회까지 포함해 가장 싸요.',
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
    slower: '{{name}}의 단가({{price}})가 더 낮지만, 시간이 훨씬 오래 걸려요.',
    reserve:
      '{{name}}의 단가({{price}})가 더 낮지만, 도착할 때 잔량이 너무 적어요.',
    wholeTrip:
      '{{name}}의 단가({{price}})가 더 낮지만, 시간과 예비량까지 따지면 전체로는 불리해요.',
    leavesHighway:
      '{{name}}의 단가({{price}})가 더 낮지만, 고속도로를 벗어나야 해요.',
    picked: '{{name}}({{price}})에 가면 지금 고른 곳보다 싸요.',
  },
};
