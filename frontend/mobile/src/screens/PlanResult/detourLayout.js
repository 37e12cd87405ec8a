import { roundTicks } from '@/utils/roundTicks';

const BADGE_DP = 24;
const REACH_DP = 28;
// Where a badge may sit, in badge widths from its stop, when another is in the way.
const BADGE_SEATS = [
  [0, 0],
  [1.2, 0],
  [1.2, -1],
  [2.3, 0],
  [2.3, -1],
  [0, -1.2],
  [1.2, 1],
  [0, 1.2],
  [2.3, 1],
  [-1.2, 0],
  [3.4, 0],
  [-1.2, -1],
  [-2.3, 0],
  [-1.2, 1],
  [-2.3, 1],
];
// A few far or dear stations would squeeze the ones that matter into a corner.
const SHOWN_SHARE = 0.85;

function upperBound(stops, marked, figure) {
  const values = stops.map(stop => stop[figure]).sort((a, b) => a - b);
  const most = values[Math.ceil(SHOWN_SHARE * values.length) - 1];
  return Math.max(most, ...marked.map(stop => stop[figure]));
}

const scale = (ticks, from, to) => value =>
  from + ((value - ticks[0]) / (ticks.at(-1) - ticks[0])) * (to - from);

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function seatBadges(points, box) {
  const seated = [];
  for (const point of points) {
    const seat = BADGE_SEATS.map(([dx, dy]) => ({
      x: point.x + dx * BADGE_DP,
      y: point.y + dy * BADGE_DP,
    })).find(
      place =>
        place.x >= box.left &&
        place.x <= box.right &&
        place.y >= box.top &&
        place.y <= box.bottom &&
        seated.every(other => apart(place, other) >= BADGE_DP),
    );
    seated.push({ ...point, ...seat, anchor: point });
  }
  return seated;
}

/** Places `stops` by detour and unit price inside `box`. Those in `markedIds` get a badge, the first on its spot. */
export function layOutChart(stops, markedIds, box) {
  const marked = markedIds.flatMap(id =>
    stops.filter(stop => stop.stopStationId === id),
  );
  const lowestWon = Math.min(...stops.map(stop => stop.unitPriceWon));
  // The quickest stop can be far dearer than the rest, and then sits on the top edge.
  const highestWon = upperBound(stops, marked.slice(0, 1), 'unitPriceWon');
  const marginWon = Math.max(5, 0.1 * (highestWon - lowestWon));
  const kmTicks = roundTicks(
    0,
    Math.max(1, upperBound(stops, marked, 'detourKm')),
    5,
  );
  const wonTicks = roundTicks(lowestWon - marginWon, highestWon + marginWon, 5);
  const x = scale(kmTicks, box.left, box.right);
  const y = scale(wonTicks, box.bottom, box.top);
  const place = stop => ({
    id: stop.stopStationId,
    x: x(stop.detourKm),
    y: y(Math.min(stop.unitPriceWon, wonTicks.at(-1))),
    isAbove: stop.unitPriceWon > wonTicks.at(-1),
  });
  const fits = stop =>
    stop.detourKm <= kmTicks.at(-1) && stop.unitPriceWon <= wonTicks.at(-1);
  return {
    kmTicks,
    wonTicks,
    x,
    y,
    dots: stops.filter(stop => !marked.includes(stop) && fits(stop)).map(place),
    badges: seatBadges(marked.map(place), box),
  };
}

/** The id of the stop under a finger: the badge that it is on, else the nearest mark within reach. */
export function stopNear({ dots, badges }, touch) {
  const nearest = (marks, reachDp) =>
    marks
      .filter(mark => apart(mark, touch) <= reachDp)
      .sort((a, b) => apart(a, touch) - apart(b, touch))[0];
  return (
    nearest(badges, BADGE_DP * 0.6) ?? nearest([...badges, ...dots], REACH_DP)
  )?.id;
}
