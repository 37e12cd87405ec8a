// Checks routes against raw OSM relations by node ids alone, sharing no code with the graph builder.

const positionKey = (lat, lng) =>
  `${Math.round(lat * 1e7)} ${Math.round(lng * 1e7)}`;

/** The nodes beside `node` on a way that starts or ends there. */
const besideEnd = (refs, node) =>
  [refs[0] === node && refs[1], refs.at(-1) === node && refs.at(-2)].filter(
    Boolean,
  );

/** The nodes from `start` along all the via ways, or null if they do not join up. */
function alongViaWays(start, viaWays) {
  const nodes = [start];
  for (let left = viaWays; left.length > 0;) {
    const next = left.find(refs => besideEnd(refs, nodes.at(-1)).length > 0);
    if (!next) return null;
    nodes.push(
      ...(next[0] === nodes.at(-1) ? next : next.toReversed()).slice(1),
    );
    left = left.filter(refs => refs !== next);
  }
  return nodes;
}

function turnsOf({ id, members, tags }, refsOf) {
  const refsIn = (role, type) =>
    members
      .filter(member => member.role === role && member.type === type)
      .map(({ ref }) => ref);
  const waysIn = role =>
    refsIn(role, 'way')
      .map(way => refsOf.get(way))
      .filter(Boolean);
  return waysIn('from').flatMap(from => {
    const vias = refsIn('via', 'node').map(node => [node]);
    if (waysIn('via').length > 0)
      vias.push(
        ...[from[0], from.at(-1)].map(end => alongViaWays(end, waysIn('via'))),
      );
    return vias
      .filter(Boolean)
      .map(via => ({
        id,
        only: tags.restriction.startsWith('only_'),
        before: besideEnd(from, via[0]),
        via,
        after: waysIn('to').flatMap(to => besideEnd(to, via.at(-1))),
      }))
      .filter(({ before, after }) => before.length === 1 && after.length > 0)
      .map(({ before, via, ...turn }) => ({
        ...turn,
        approach: [...before, ...via],
      }));
  });
}

/** `turns` lists the restrictions as node ids. `brokenBy(path)` gives the ids of the relations that a route's line breaks. */
export function restrictionCheck({ nodes, ways, relations }) {
  const refsOf = new Map(ways.map(({ id, refs }) => [id, refs]));
  const nodeAt = new Map(
    nodes.map(({ id, lat, lon }) => [positionKey(lat, lon), id]),
  );
  const turns = relations
    .filter(({ tags }) => tags?.restriction)
    .flatMap(relation => turnsOf(relation, refsOf));

  const turnsFrom = new Map(
    turns.map(({ approach }) => [
      approach[0],
      turns.filter(turn => turn.approach[0] === approach[0]),
    ]),
  );

  function breaks({ only, approach, after }, driven, first) {
    const stretch = driven.slice(first, first + approach.length + 1);
    const straysAt = stretch.findIndex((node, step) =>
      step < approach.length ? node !== approach[step] : !after.includes(node),
    );
    if (only) return straysAt >= 2;
    return straysAt < 0 && stretch.length > approach.length;
  }

  return {
    turns,
    brokenBy(path) {
      const driven = Array.from(path.lat, (lat, index) =>
        nodeAt.get(positionKey(lat, path.lng[index])),
      ).filter(Boolean);
      return driven.flatMap((node, first) =>
        (turnsFrom.get(node) ?? [])
          .filter(turn => breaks(turn, driven, first))
          .map(({ id }) => id),
      );
    },
  };
}
