import { attachEnd, attachStop, createPlainQuery, createQuery } from '#roads';

export const oneWay = (highway, more) => ({ highway, oneway: 'yes', ...more });

const isAt = (path, index, { lat, lng }) =>
  Math.abs(path.lat[index] - lat) < 1e-6 &&
  Math.abs(path.lng[index] - lng) < 1e-6;

/** Two routes of exactly equal cost may have different lines. */
const figuresOf = answer =>
  answer && { ...answer, arcs: undefined, path: undefined };

/** A driver on an ASCII map. Every answer comes from the fast query and is checked against the plain one. */
export function driverOn({ graph, at, points }, weighting = 'fastest') {
  const [fast, plain] = [createQuery(graph), createPlainQuery(graph)];
  const ask = (method, ...args) => {
    const answer = fast[method](weighting, ...args);
    expect(figuresOf(answer)).toEqual(
      figuresOf(plain[method](weighting, ...args)),
    );
    return answer;
  };
  const end = (name, heading) => attachEnd(graph, { ...at(name), heading });
  const route = (from, to, heading) =>
    ask('route', end(from, heading), end(to));

  return {
    route,

    /** The map's points that the route passes, such as 'abc'; null if there is no road. */
    passes(from, to, heading) {
      const path = route(from, to, heading)?.path;
      if (!path) return null;
      const nameAt = index =>
        [...points].find(([, point]) => isAt(path, index, point))?.[0] ?? '';
      return Array.from(path.lat, (_, index) => nameAt(index))
        .join('')
        .replace(/(.)\1/g, '$1');
    },

    /** What a stop adds to the direct route, in whole metres and in seconds. */
    detour(from, stop, to, traits) {
      const spots = [attachStop(graph, { ...at(stop), ...traits })];
      const [there, onward, direct] = [
        ask('from', end(from), spots),
        ask('to', end(to), spots),
        route(from, to),
      ];
      const added = figure =>
        there[figure][0] + onward[figure][0] - direct[figure];
      return {
        metres: Math.round(added('metres')) + 0,
        seconds: added('seconds'),
        offExpresswayMetres: Math.round(added('offExpresswayMetres')) + 0,
      };
    },
  };
}
