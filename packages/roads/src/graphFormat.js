import { crc32 } from 'node:zlib';
import Flatbush from 'flatbush';
import { RoadFileError } from './errors.js';
import { hierarchiesOf } from './hierarchyLayout.js';
import { inCurrentFormat } from './olderFormats.js';

/** Raise this whenever the layout or the meaning of a section changes. */
export const GRAPH_VERSION = 3;
const OLDEST_VERSION = 1;

// The header is the magic text and four little-endian Uint32. A JSON table of contents follows, then the sections.
const MAGIC = Buffer.from('EVFROADS');
const VERSION_AT = 8;
const CHECKSUM_AT = 12; // CRC-32 of everything after it
const CHECKED_FROM = CHECKSUM_AT + 4;
const BLOCK_COUNT_AT = 16; // the file's length in blocks
const CONTENTS_LENGTH_AT = 20;
export const HEADER_BYTES = 24;
/** Sections start on a cache line. */
const BLOCK_BYTES = 64;

const ARRAY_TYPES = { Uint8Array, Int32Array, Float64Array };
const REMEDY = 'Import the roads again.';

const wholeBlocks = bytes => Math.ceil(bytes / BLOCK_BYTES) * BLOCK_BYTES;

/** Copies named typed arrays into one shared buffer, which is also the file's content. */
export function packGraph(summary, arrays) {
  let length = 0;
  const sections = Object.entries(arrays).map(([name, array]) => {
    const offset = length;
    length += wholeBlocks(array.byteLength);
    return {
      name,
      type: array[Symbol.toStringTag],
      offset,
      length: array.length,
    };
  });
  const contents = Buffer.from(JSON.stringify({ summary, sections }));
  const start = wholeBlocks(HEADER_BYTES + contents.length);
  const bytes = Buffer.from(new SharedArrayBuffer(start + length));
  bytes.set(MAGIC);
  bytes.writeUInt32LE(GRAPH_VERSION, VERSION_AT);
  bytes.writeUInt32LE(bytes.length / BLOCK_BYTES, BLOCK_COUNT_AT);
  bytes.writeUInt32LE(contents.length, CONTENTS_LENGTH_AT);
  bytes.set(contents, HEADER_BYTES);
  for (const { name, offset } of sections) {
    const { buffer, byteOffset, byteLength } = arrays[name];
    bytes.set(new Uint8Array(buffer, byteOffset, byteLength), start + offset);
  }
  bytes.writeUInt32LE(crc32(bytes.subarray(CHECKED_FROM)), CHECKSUM_AT);
  return openGraph(bytes.buffer);
}

/** Views over the buffer of a graph. Nothing is copied, so any number of threads can open the same one. */
export function openGraph(buffer) {
  const bytes = Buffer.from(buffer);
  const contentsEnd = HEADER_BYTES + bytes.readUInt32LE(CONTENTS_LENGTH_AT);
  const contents = JSON.parse(
    bytes.toString('utf8', HEADER_BYTES, contentsEnd),
  );
  const stored = contents.sections.map(({ name, type, offset, length }) => [
    name,
    new ARRAY_TYPES[type](buffer, wholeBlocks(contentsEnd) + offset, length),
  ]);
  const { summary, sections } = inCurrentFormat(
    bytes.readUInt32LE(VERSION_AT),
    contents.summary,
    Object.fromEntries(stored),
  );
  return {
    ...sections,
    buffer,
    summary,
    junctionCount: summary.junctions,
    plainVertexCount: summary.plainVertices,
    vertexCount: summary.vertices,
    /** The weightings that it was built for. Any other is answered as 'fastest'. */
    weightings: summary.weightings,
    hierarchies: hierarchiesOf(sections, summary.weightings),
    edgeIndex: Flatbush.from(buffer, sections.edgeIndex.byteOffset),
  };
}

/** Refuses a file by its first bytes, before room is made for all of it. */
export function checkHeader(file, header, fileBytes) {
  const start = header.subarray(0, MAGIC.length);
  if (!start.equals(MAGIC.subarray(0, start.length))) {
    throw new RoadFileError(
      'wrongFile',
      `${file} is not a road graph. ${REMEDY}`,
    );
  }
  if (header.length < HEADER_BYTES) {
    throw new RoadFileError(
      'cutOff',
      `${file} is cut off: it has only ${fileBytes} bytes. ${REMEDY}`,
    );
  }
  const version = header.readUInt32LE(VERSION_AT);
  if (version < OLDEST_VERSION || version > GRAPH_VERSION) {
    const age = version < GRAPH_VERSION ? 'an older' : 'a newer';
    throw new RoadFileError(
      'version',
      `${file} has ${age} format (version ${version}; this release reads versions ${OLDEST_VERSION} to ${GRAPH_VERSION}). ${REMEDY}`,
    );
  }
  const expected = header.readUInt32LE(BLOCK_COUNT_AT) * BLOCK_BYTES;
  if (fileBytes < expected) {
    throw new RoadFileError(
      'cutOff',
      `${file} is cut off: it has ${fileBytes} of ${expected} bytes. ${REMEDY}`,
    );
  }
  if (fileBytes > expected) {
    throw new RoadFileError(
      'corrupt',
      `${file} is corrupt: it is longer than its header says. ${REMEDY}`,
    );
  }
}

/** Checks `bytes` while they are being read. `ends` gives how many have arrived, as that grows. */
export async function checkContent(file, bytes, ends) {
  let checksum = 0;
  let checked = CHECKED_FROM;
  for await (const end of ends) {
    checksum = crc32(bytes.subarray(checked, end), checksum);
    checked = end;
  }
  if (checksum !== bytes.readUInt32LE(CHECKSUM_AT)) {
    throw new RoadFileError(
      'corrupt',
      `${file} is corrupt: its checksum does not match. ${REMEDY}`,
    );
  }
}
