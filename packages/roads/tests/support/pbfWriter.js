import { deflateSync } from 'node:zlib';

const MEMBER_TYPES = ['node', 'way', 'relation'];

function varint(value) {
  const bytes = [];
  for (; value > 127; value = Math.floor(value / 128))
    bytes.push((value % 128) + 128);
  return Buffer.from([...bytes, value]);
}
const zigzag = value => (value < 0 ? -2 * value - 1 : 2 * value);
const deltas = values =>
  values.map((value, index) => zigzag(value - (values[index - 1] ?? 0)));
const number = (field, value) =>
  Buffer.concat([varint(field * 8), varint(value)]);
function nested(field, ...parts) {
  const body = Buffer.concat(parts.map(part => Buffer.from(part)));
  return Buffer.concat([varint(field * 8 + 2), varint(body.length), body]);
}
const packed = (field, values) => nested(field, ...values.map(varint));

function block(type, content) {
  const blob = Buffer.concat([
    number(2, content.length),
    nested(3, deflateSync(content)),
  ]);
  const header = Buffer.concat([nested(1, type), number(3, blob.length)]);
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

/** `{ nodes, ways, relations }` as the bytes of an .osm.pbf file. */
export function toPbf({ nodes, ways, relations = [] }) {
  const strings = [''];
  const stringId = text =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const tagFields = (tags = {}) => [
    packed(2, Object.keys(tags).map(stringId)),
    packed(3, Object.values(tags).map(stringId)),
  ];
  const coordinate = (field, degrees) =>
    number(field, zigzag(Math.round(degrees * 1e7)));
  const groups = [
    nodes.map(({ id, lat, lon, tags }) =>
      nested(
        1,
        number(1, zigzag(id)),
        ...tagFields(tags),
        coordinate(8, lat),
        coordinate(9, lon),
      ),
    ),
    ways.map(({ id, refs, tags }) =>
      nested(3, number(1, id), ...tagFields(tags), packed(8, deltas(refs))),
    ),
    relations.map(({ id, members, tags }) =>
      nested(
        4,
        number(1, id),
        ...tagFields(tags),
        packed(
          8,
          members.map(({ role }) => stringId(role)),
        ),
        packed(9, deltas(members.map(({ ref }) => ref))),
        packed(
          10,
          members.map(({ type }) => MEMBER_TYPES.indexOf(type)),
        ),
      ),
    ),
  ];
  const stringTable = nested(1, ...strings.map(text => nested(1, text)));
  return Buffer.concat([
    block('OSMHeader', nested(4, 'OsmSchema-V0.6')),
    ...groups.map(group =>
      block('OSMData', Buffer.concat([stringTable, nested(2, ...group)])),
    ),
  ]);
}
