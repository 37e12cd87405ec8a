import path from 'node:path';
import { importPbf, RoadFileError, writeGraph } from '#roads';
import { ImportError } from '../../importing/ImportError.js';
import { noteSkipped } from '../../importing/report.js';

const STAGES = {
  ways: 'Reading roads',
  nodes: 'Reading their points',
  junctions: 'Joining roads and applying turn restrictions',
  shortcuts: 'Preparing fast searches',
};
const PERCENT_STEP = 10;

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
    throw new ImportError(
      'Give one .osm.pbf file: it replaces all the roads. "osmium merge" joins several into one.',
    );
  const [file] = files;
  const graph = await importPbf(file.path, {
    onProgress: inSteps(progress),
  }).catch(error => {
    throw error instanceof RoadFileError
      ? new ImportError(error.message.replace(file.path, () => file.name))
      : error;
  });
  const draft = path.join(workDir, 'roads.graph');
  await writeGraph(draft, graph);

  const { ways, km, junctions, restrictions, skippedRestrictions, names } =
    graph.summary;
  report.files.push({
    name: file.name,
    format: 'OpenStreetMap roads',
    rows: ways,
  });
  report.counts = {
    'km of road': km,
    junctions,
    'turn restrictions': restrictions,
    'named roads and places': names,
  };
  noteSkipped(
    report,
    'a turn restriction fits no road for cars, or could be read two ways',
    undefined,
    skippedRestrictions,
  );
  return { draft };
}
