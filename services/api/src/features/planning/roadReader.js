import path from 'node:path';
import { importPbf, RoadFileError, writeGraph } from '#roads';
import { ImportError } from '../../importing/ImportError.js';
import { noteCount, noteSkipped } from '../../importing/report.js';

const STAGES = {
  ways: 'Reading roads',
  nodes: 'Reading their points',
  junctions: 'Joining roads and applying turn restrictions',
  shortcuts: 'Preparing fast searches',
};
const PERCENT_STEP = 10;

const PROBLEMS_IN_KOREAN = {
  missing: '파일을 읽을 수 없습니다.',
  wrongFile: 'OpenStreetMap PBF 파일(.osm.pbf)이 아닙니다.',
  cutOff: '파일이 중간에 잘렸습니다. 다시 내려받으세요.',
  corrupt: '파일이 손상되었거나 zlib으로 압축되지 않았습니다.',
  noRoads: '자동차가 다닐 수 있는 도로가 없습니다.',
};

function inSteps(progress) {
  let last;
  return (stage, share) => {
    const text = `${STAGES[stage]}: ${Math.floor((100 * share) / PERCENT_STEP) * PERCENT_STEP}%`;
    if (text !== last) progress((last = text));
  };
}

/** Builds the graph in the work folder. The one in use is not touched until it is saved. */
export async function read(files, { workDir, report, progress }) {
  if (files.length > 1)
    throw new ImportError({
      en: 'Give one .osm.pbf file: it replaces all the roads. "osmium merge" joins several into one.',
      ko: '.osm.pbf 파일은 하나만 주세요. 그 파일이 도로 전체를 대신합니다. 여러 파일은 "osmium merge"로 합칠 수 있습니다.',
    });
  const [file] = files;
  const graph = await importPbf(file.path, {
    onProgress: inSteps(progress),
  }).catch(error => {
    throw error instanceof RoadFileError
      ? new ImportError({
          en: error.message.replace(file.path, () => file.name),
          ko: `${file.name}: ${PROBLEMS_IN_KOREAN[error.code]}`,
        })
      : error;
  });
  const draft = path.join(workDir, 'roads.graph');
  await writeGraph(draft, graph);

  const { ways, km, junctions, restrictions, skippedRestrictions, names } =
    graph.summary;
  report.files.push({
    name: file.name,
    format: { en: 'OpenStreetMap roads', ko: 'OpenStreetMap 도로' },
    rows: ways,
  });
  for (const [en, ko, count] of [
    ['km of road', '도로 길이 (km)', km],
    ['junctions', '교차점', junctions],
    ['turn restrictions', '회전 제한', restrictions],
    ['named roads and places', '이름 있는 도로와 장소', names],
  ])
    noteCount(report, { en, ko }, count);
  noteSkipped(
    report,
    {
      en: 'a turn restriction fits no road for cars, or could be read two ways',
      ko: '회전 제한이 차도와 맞지 않거나 두 가지로 읽힘',
    },
    undefined,
    skippedRestrictions,
  );
  return { draft };
}
