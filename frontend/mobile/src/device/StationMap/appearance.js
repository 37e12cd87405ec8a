const PIN_KINDS = ['fuel', 'charge', 'destination'];
const LAYER_BY_TONE = { best: 3, alternate: 2, warning: 2, muted: 0 };

const PIN_ANCHORS = {
  above: { x: 0.5, y: 1 },
  below: { x: 0.5, y: 0 },
  left: { x: 1, y: 0.5 },
  right: { x: 0, y: 0.5 },
};

export const DASH_DP = [9, 8];

export const toneColors = ({ colors }, tone = 'plain') =>
  ({
    plain: { fill: colors.surface, ink: colors.onSurface, rim: colors.primary },
    muted: {
      fill: colors.surface,
      ink: colors.onSurfaceVariant,
      rim: colors.outline,
    },
    best: { fill: colors.primary, ink: colors.onPrimary, rim: colors.primary },
    alternate: {
      fill: colors.tertiary,
      ink: colors.onTertiary,
      rim: colors.tertiary,
    },
    warning: { fill: colors.error, ink: colors.onError, rim: colors.error },
  })[tone];

export const isPin = ({ kind }) => PIN_KINDS.includes(kind);

/** The point of a marker's box, as shares of its width and height, that sits on its position. */
export function anchorOf(marker) {
  return isPin(marker)
    ? PIN_ANCHORS[marker.side ?? 'above']
    : { x: 0.5, y: 0.5 };
}

export const layerOf = ({ tone }) => LAYER_BY_TONE[tone] ?? 1;

export const spokenLabel = marker =>
  marker.accessibilityLabel ?? marker.label ?? marker.count?.toString();

/** The strokes that draw `lines`, bottom first. A solid line gets a casing that lifts it off the roads. */
export const strokesOf = (theme, lines) =>
  lines.flatMap(({ id, points, tone, dashed, thin }) => {
    const color = toneColors(theme, tone).rim;
    if (dashed) return [{ id, points, color, width: thin ? 2.5 : 4.5, dashed }];
    return [
      {
        id: `${id}-casing`,
        points,
        color: theme.colors.surface,
        width: thin ? 6 : 8,
      },
      { id, points, color, width: thin ? 3 : 5 },
    ];
  });
