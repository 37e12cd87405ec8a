import { SPACE, TOUCH_TARGET } from '@/config/theme';
import { isPin } from '@/device/StationMap/appearance';
import { FIT_PADDING } from '@/device/StationMap/viewport';

const SIDES = ['above', 'right', 'left', 'below'];
// A pin's plate and the line that leads to it, in dp, with room for large text.
const PLATE = { height: 26, bare: 32, perLetter: 8, stem: 8, arm: 16 };
const MARK_DP = 24;
const ROUTE_SAMPLES = 100;
// What it costs to cover each, against 1 for a sample of the route.
const COST = { mark: 1000, plate: 200, edge: 100 };

/** Where a map that is fitted to `fitTo` draws a position, in dp. */
export function projectionOf({ fitTo, width, height }) {
  const { top, right, bottom, left } = FIT_PADDING;
  const squeeze = Math.cos((fitTo[0].lat * Math.PI) / 180);
  const [north, east] = ['lat', 'lng'].map(axis => {
    const values = fitTo.map(point => point[axis]);
    const least = values.reduce((a, b) => Math.min(a, b));
    const most = values.reduce((a, b) => Math.max(a, b));
    return { middle: (least + most) / 2, span: most - least || 1e-4 };
  });
  const dpPerDegree = Math.min(
    (width - left - right) / (east.span * squeeze),
    (height - top - bottom) / north.span,
  );
  return ({ lat, lng }) => ({
    x: (width + left - right) / 2 + (lng - east.middle) * squeeze * dpPerDegree,
    y: (height + top - bottom) / 2 - (lat - north.middle) * dpPerDegree,
  });
}

/** The box, by its centre, of the plate of a pin at `{ x, y }`. */
export function plateOf({ x, y }, { label, side }) {
  const width = PLATE.bare + PLATE.perLetter * (label?.length ?? 0);
  const { height } = PLATE;
  const across = PLATE.arm + width / 2;
  const along = PLATE.stem + height / 2;
  return {
    x: x + ({ left: -across, right: across }[side] ?? 0),
    y: y + ({ above: -along, below: along }[side] ?? 0),
    width,
    height,
  };
}

export const overlaps = (a, { x, y, width = 0, height = 0 }) =>
  2 * Math.abs(a.x - x) < a.width + width &&
  2 * Math.abs(a.y - y) < a.height + height;

/** Gives each pin the `side` on which its plate hides the least: no other marker, and little of the route. */
export function withLabelSides(markers, map) {
  const project = projectionOf(map);
  const step = Math.ceil(map.fitTo.length / ROUTE_SAMPLES);
  const route = map.fitTo.filter((_, at) => at % step === 0).map(project);
  const marks = markers
    .filter(marker => !isPin(marker))
    .map(marker => ({ ...project(marker), width: MARK_DP, height: MARK_DP }));
  const covered = (plate, boxes) =>
    boxes.filter(box => overlaps(plate, box)).length;
  const zoomButton = {
    x: map.width - SPACE.sm - TOUCH_TARGET / 2,
    y: map.height - SPACE.lg - TOUCH_TARGET / 2,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
  };
  const isCut = plate =>
    overlaps(plate, zoomButton) ||
    2 * Math.min(plate.x, map.width - plate.x) < plate.width ||
    2 * Math.min(plate.y, map.height - plate.y) < plate.height;

  // A plan has three pins at most, so every layout is tried.
  const pins = markers.filter(isPin);
  let layouts = [{ plates: [], cost: 0 }];
  for (const pin of pins)
    layouts = SIDES.flatMap(side => {
      const plate = { ...plateOf(project(pin), { ...pin, side }), side };
      const own =
        COST.mark * covered(plate, marks) +
        COST.edge * isCut(plate) +
        covered(plate, route);
      return layouts.map(({ plates, cost }) => ({
        plates: [...plates, plate],
        cost: cost + own + COST.plate * covered(plate, plates),
      }));
    });
  const { plates } = layouts.reduce((a, b) => (b.cost < a.cost ? b : a));
  return markers.map(marker =>
    isPin(marker)
      ? { ...marker, side: plates[pins.indexOf(marker)].side }
      : marker,
  );
}
