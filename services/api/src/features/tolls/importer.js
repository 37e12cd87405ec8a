import { matchTolls } from '#planner';
import { readGraph, RoadFileError } from '#roads';
import { importList } from '../../importing/lists.js';
import { composed } from '../../importing/wording.js';
import { readTolls, reloadTolls } from './repository.js';
import { TOLL_TABLES } from './tables.js';

const MOST_NAMED = 20;

const PROBLEMS = {
  noRoad: { en: 'match no road', ko: '맞는 도로가 없음' },
  severalRoads: {
    en: 'match several roads with no section to choose one',
    ko: '같은 이름의 도로가 여럿이라 범위를 정한 구간이 필요함',
  },
  roadTooLong: {
    en: 'are too low for the whole road, with no section for their part',
    ko: '도로 전체 요금으로는 너무 낮아 해당 부분의 구간이 필요함',
  },
  noGate: { en: 'name a gate that is not listed', ko: '요금소가 목록에 없음' },
  gateOffRoad: {
    en: 'name a gate that is not on their road',
    ko: '요금소가 그 도로 위에 없음',
  },
};

const nameOf = ({ name, road, place }) =>
  name ?? (place ? `${road} ${place}` : road);

function noteProblems(report, noun, rows, matches) {
  for (const [problem, wording] of Object.entries(PROBLEMS)) {
    const names = rows
      .filter((_, at) => matches[at].problem === problem)
      .map(nameOf);
    if (names.length === 0) continue;
    const list =
      names.slice(0, MOST_NAMED).join(', ') +
      (names.length > MOST_NAMED ? ', …' : '');
    report.notes.push(
      composed(say =>
        say({
          en: `These ${say(noun)} ${say(wording)}, so are kept but not used (${names.length}): ${list}`,
          ko: `${say(noun)} ${names.length}건은 저장했지만 적용되지 않습니다(${say(wording)}): ${list}`,
        }),
      ),
    );
  }
}

/** What was held back comes with only its own list. */
export async function importTolls(trx, tolls, options) {
  const { report, settings } = options;
  for (const [name, list] of Object.entries(TOLL_TABLES))
    if (tolls[name]?.length)
      await importList(trx, list, [...tolls[name]], { ...options, name });
  await reloadTolls(trx);

  let graph;
  try {
    graph = await readGraph(settings.graphFile);
  } catch (error) {
    if (!(error instanceof RoadFileError)) throw error;
    report.notes.push({
      en: "There are no roads to match these to. Once there are, the console's Tolls page shows what fits.",
      ko: '대조할 도로 데이터가 없습니다. 도로를 가져온 뒤 콘솔의 통행료 페이지에서 확인하세요.',
    });
    return;
  }
  // Gates and sections decide what fares match, so those are always told.
  const stored = await readTolls(trx);
  const matches = matchTolls(graph, stored);
  for (const kind of ['fares', 'sections', 'gates']) {
    if (kind === 'fares' || tolls[kind]?.length)
      noteProblems(report, TOLL_TABLES[kind].noun, stored[kind], matches[kind]);
  }
}
