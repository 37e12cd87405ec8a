import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { isInHeightsArea } from '#roads';
import { emptyFile, ImportError } from '../../importing/ImportError.js';
import { grouped, noteSkipped } from '../../importing/report.js';
import { cornerOf, readSamples, SPACING_BY_BYTES, tileName } from './hgt.js';

const [COARSE_BYTES, FINE_BYTES] = SPACING_BY_BYTES.keys();
const GZIP_MARK = 0x1f8b;
const ZIP_MARK = 0x504b;
/** Radar leaves a few spikes. More than this share is some other kind of file. */
const MOST_ABSURD = 0.01;

const refusal = (name, en, ko) =>
  new ImportError({ en: `${name} ${en}`, ko: `${name}: ${ko}` });

const wrongLength = (name, length) =>
  refusal(
    name,
    `is ${length < FINE_BYTES ? 'cut off, or is ' : ''}not an SRTM tile. A tile has ${grouped(COARSE_BYTES)} or ${grouped(FINE_BYTES)} bytes.`,
    `중간에 잘렸거나 SRTM 타일이 아닙니다. 타일은 ${grouped(COARSE_BYTES)}바이트 또는 ${grouped(FINE_BYTES)}바이트입니다.`,
  );

function cornerNamedBy({ name }) {
  const corner = cornerOf(name);
  if (!corner)
    throw refusal(
      name,
      'is misnamed. Only its name says where a tile lies, so it must start with its south-west corner, as N37E127.hgt does.',
      '파일 이름이 올바르지 않습니다. 타일의 위치는 이름으로만 알 수 있으므로, N37E127.hgt처럼 남서쪽 모서리로 시작해야 합니다.',
    );
  if (!isInHeightsArea(corner.south, corner.west))
    throw refusal(
      name,
      'is misnamed, or lies outside Korea. The tiles run from N33 to N38, and from E124 to E131.',
      '파일 이름이 틀렸거나 한국 밖의 타일입니다. 타일은 N33부터 N38까지, E124부터 E131까지입니다.',
    );
  return corner;
}

function unzipped(name, bytes) {
  try {
    return gunzipSync(bytes, { maxOutputLength: FINE_BYTES });
  } catch ({ code }) {
    throw code === 'ERR_BUFFER_TOO_LARGE'
      ? wrongLength(name, Infinity)
      : refusal(
          name,
          'is cut off or damaged. Download it again.',
          '파일이 중간에 잘렸거나 손상되었습니다. 다시 내려받으세요.',
        );
  }
}

async function bytesOf({ path, name }) {
  const { size } = await stat(path);
  if (size === 0) throw emptyFile(name);
  if (size > FINE_BYTES) throw wrongLength(name, size);
  const stored = await readFile(path);
  const mark = (stored[0] << 8) | stored[1];
  if (mark === ZIP_MARK)
    throw refusal(
      name,
      'is a zip archive. Unpack it, and import the .hgt files in it.',
      'zip 압축 파일입니다. 압축을 풀고 안에 있는 .hgt 파일을 가져오세요.',
    );
  const bytes = mark === GZIP_MARK ? unzipped(name, stored) : stored;
  if (!SPACING_BY_BYTES.has(bytes.length))
    throw wrongLength(name, bytes.length);
  return bytes;
}

/** `{ tiles }`, each `{ name, south, west, metres }`. */
export async function read(files, { report, progress }) {
  const corners = files.map(cornerNamedBy);
  const tiles = new Map();
  for (const [at, file] of files.entries()) {
    const { name } = file;
    if (files.length > 1) progress(`Reading ${name}`);
    const bytes = await bytesOf(file);
    const { metres, voidShare, absurdShare } = readSamples(bytes);
    if (absurdShare > MOST_ABSURD || voidShare === 1)
      throw refusal(
        name,
        'holds no heights that Korea has. A tile is big-endian 16-bit metres.',
        '한국의 고도로 볼 수 없는 값입니다. 타일은 미터 단위의 16비트 빅엔디언 정수여야 합니다.',
      );
    const seconds = SPACING_BY_BYTES.get(bytes.length);
    report.files.push({
      name,
      format: {
        en: `SRTM heights, ${seconds}″ apart`,
        ko: `SRTM 고도(${seconds}초 간격)`,
      },
      rows: Math.sqrt(bytes.length / 2),
    });
    const key = tileName(corners[at]);
    if (tiles.has(key))
      noteSkipped(
        report,
        {
          en: 'a later file has the same tile',
          ko: '뒤의 파일에 같은 타일이 있음',
        },
        tiles.get(key).name,
      );
    tiles.set(key, { name, ...corners[at], metres });
  }
  return { tiles: [...tiles.values()] };
}
