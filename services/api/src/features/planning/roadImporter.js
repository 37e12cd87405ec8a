import { rename } from 'node:fs/promises';
import { sql } from 'kysely';
import { attachStop, NO_SPOT, readGraph, RoadFileError } from '#roads';
import { ImportError } from '../../importing/ImportError.js';
import { grouped } from '../../importing/report.js';
import { recordChange } from '../../platform/changes/recordChange.js';

const SAMPLE_STATIONS = 500;

async function sampleStations(trx) {
  const { rows } = await sql`
    select lat, lng from (
      select id, lat, lng from fuel_station_places where lat is not null
      union all select id, lat, lng from charge_stations
    ) station
    order by hashtext(id) limit ${SAMPLE_STATIONS}
  `.execute(trx);
  return rows;
}

const reachedBy = (graph, stations) =>
  stations.filter(station => attachStop(graph, station) !== NO_SPOT);

const graphOrNone = file =>
  readGraph(file).catch(error => {
    if (!(error instanceof RoadFileError)) throw error;
  });

/** What replacing the roads `inUse` would lose, as a wording, if that is most of the stations or of the roads. */
function lossOf(inUse, graph, stations) {
  const served = reachedBy(inUse, stations);
  const stranded = 1 - reachedBy(graph, served).length / served.length;
  const percent = Math.round(100 * stranded);
  if (stranded > 0.5)
    return {
      en: `These roads miss about ${percent}% of the stations that the roads in use reach.`,
      ko: `지금 도로로 갈 수 있는 주유소와 충전소의 약 ${percent}%에 이 도로는 닿지 않습니다.`,
    };
  const [km, kmInUse] = [graph.summary.km, inUse.summary.km];
  return (
    km < kmInUse / 2 && {
      en: `These roads are ${grouped(km)} km long, and those in use ${grouped(kmInUse)} km.`,
      ko: `이 파일의 도로는 ${grouped(km)}km이고, 지금 쓰는 도로는 ${grouped(kmInUse)}km입니다.`,
    }
  );
}

export async function importRoads(trx, { draft }, { settings, replace }) {
  const inUse = !replace && (await graphOrNone(settings.graphFile));
  const loss =
    inUse && lossOf(inUse, await readGraph(draft), await sampleStations(trx));
  if (loss)
    throw new ImportError(
      {
        en: `${loss.en} To have them in place of all the roads, import again with "replace".`,
        ko: `${loss.ko} 그래도 도로 전체를 바꾸려면 "전체 교체"로 다시 가져오세요.`,
      },
      { field: 'replace' },
    );
  await recordChange(trx, { type: 'reload', what: 'roads' });
  await rename(draft, settings.graphFile);
}
