import { OSMTransform } from 'osm-pbf-parser-node';
import { RoadFileError } from '../errors.js';
import { withInputFile } from '../inputFile.js';
import { Extract } from './extract.js';

const LONGEST_BLOCK_HEADER = 64 * 1024;
const LONGEST_BLOCK = 32 * 1024 * 1024;
/** Every file starts with a four-byte length and then this field. */
const SIGNATURE = Buffer.from('\n\tOSMHeader');

async function checkSignature(file, handle) {
  const { buffer } = await handle.read(
    Buffer.alloc(SIGNATURE.length),
    0,
    SIGNATURE.length,
    4,
  );
  if (!buffer.equals(SIGNATURE)) {
    throw new RoadFileError(
      'wrongFile',
      `${file} is not an OpenStreetMap extract in PBF format (.osm.pbf).`,
    );
  }
}

/** The parser is fed by hand: in a pipe, its errors would be thrown where nothing can catch them. */
function parseChunk(file, parser, chunk) {
  try {
    parser.write(chunk);
    if (
      parser.needed >
      (parser.status === 1 ? LONGEST_BLOCK_HEADER : LONGEST_BLOCK)
    ) {
      throw new Error('a block claims an impossible length');
    }
    const batches = [];
    for (let batch; (batch = parser.read());) batches.push(batch);
    return batches;
  } catch (cause) {
    throw new RoadFileError(
      'corrupt',
      `${file} is damaged, or is not compressed with zlib (${cause.message}).`,
      { cause },
    );
  }
}

async function readEntities(
  { file, handle, byteCount },
  withTags,
  onEntity,
  onShare,
) {
  const parser = new OSMTransform({ withTags });
  let bytesRead = 0;
  for await (const chunk of handle.createReadStream({
    start: 0,
    autoClose: false,
  })) {
    for (const batch of parseChunk(file, parser, chunk))
      batch.forEach(onEntity);
    bytesRead += chunk.length;
    onShare(bytesRead / byteCount);
  }
  if (parser.status !== 0 || parser.offset !== parser.buffer.length) {
    throw new RoadFileError(
      'cutOff',
      `${file} is cut off: it ends in the middle of a block. Download it again.`,
    );
  }
}

/** Reads the file twice: first the roads, then only the nodes that they use. */
export function extractFromPbf(file, onProgress) {
  return withInputFile(file, async (handle, byteCount) => {
    await checkSignature(file, handle);
    const source = { file, handle, byteCount };
    const extract = new Extract();
    await readEntities(
      source,
      { node: false },
      entity => {
        if (entity.type === 'way') extract.addWay(entity);
        else if (entity.type === 'relation') extract.addRelation(entity);
      },
      share => onProgress('ways', share),
    );
    extract.listNodes();
    await readEntities(
      source,
      { way: false, relation: false },
      entity => entity.type === 'node' && extract.addNode(entity),
      share => onProgress('nodes', share),
    );
    return extract;
  });
}
