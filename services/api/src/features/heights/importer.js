import { sql } from 'kysely';
import { ImportError } from '../../importing/ImportError.js';
import { noteCount } from '../../importing/report.js';
import { seamMetres, tileName } from './hgt.js';
import { readHeightTiles, saveHeightTiles } from './repository.js';

/** Neighbours repeat one edge, and tiles of different surveys agree on it to some tens of metres. */
const WIDEST_SEAM_M = 40;

/** A tile under another's name would put mountains in the wrong place, and only its edges can show that. */
function checkSeams(given, all) {
  const [{ tile, misfits }] = given
    .map(each => ({
      tile: each,
      misfits: all.filter(other => seamMetres(each, other) > WIDEST_SEAM_M),
    }))
    .sort((one, other) => other.misfits.length - one.misfits.length);
  if (misfits.length === 0) return;
  const others = misfits.map(tileName).join(', ');
  throw new ImportError({
    en: `${tile.name} seems misnamed: its edges do not meet those of ${others}. If a stored tile is the wrong one, import the right file for it along with this.`,
    ko: `${tile.name}: 가장자리가 ${others} 타일과 맞지 않아 파일 이름이 틀린 것 같습니다. 저장된 타일이 잘못되었다면 그 타일의 올바른 파일도 함께 가져오세요.`,
  });
}

/** A road that runs off the tiles would seem to drop to the sea. */
async function noteMissingTiles(trx, report) {
  const { rows } = await sql`
    select floor(lat)::integer as south, floor(lng)::integer as west from (
      select lat, lng from fuel_station_places where lat is not null
      union all select lat, lng from charge_stations where lat is not null
    ) station
    except select south, west from height_tiles
    order by south, west`.execute(trx);
  if (rows.length === 0) return;
  const names = rows.map(tileName).join(', ');
  report.notes.push({
    en: `Stations lie in these tiles too, where plans stay flat until you import them: ${names}`,
    ko: `다음 타일에도 주유소나 충전소가 있습니다. 가져오기 전까지 그 지역은 평지로 계산합니다: ${names}`,
  });
}

export async function importHeights(trx, { tiles }, { replace, report }) {
  const given = [...tiles];
  const names = new Set(given.map(tileName));
  const stored = replace ? [] : await readHeightTiles(trx);
  const all = [...given, ...stored.filter(tile => !names.has(tileName(tile)))];
  checkSeams(given, all);
  await saveHeightTiles(trx, given, { replace });
  noteCount(report, { en: 'tiles', ko: '타일' }, given.length);
  noteCount(
    report,
    { en: 'tiles stored in all', ko: '저장된 전체 타일' },
    all.length,
  );
  await noteMissingTiles(trx, report);
}
