import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Line, Polygon, Polyline, Rect } from 'react-native-svg';
import { Caption } from '@/components/common/Caption';
import { useWidth } from '@/hooks/useWidth';
import { formatKm } from '@/utils/format';
import { callsOf } from '@/services/planning/rules';
import { formatPct } from '@/services/planning/wording';
import { AxisText } from '@/components/common/AxisText';
import { OPTION_LOOK } from './optionLook';

const HEIGHT = 132;
const MARGIN = { left: 36, right: 8, top: 12, bottom: 22 };

/** The level along the trip, with the stops and the reserve. A plug-in hybrid also shows its other store. */
export function LevelStrip({ option, reservePct }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const { levels, totalKm } = option;
  const hybrid = 'fuelPct' in levels[0];
  const stopKind = option.stopKind ?? 'fuel';
  const look = OPTION_LOOK[option.kind];
  const color = colors[look.color];
  const x = km =>
    MARGIN.left + (km / (totalKm || 1)) * (width - MARGIN.left - MARGIN.right);
  const y = pct =>
    MARGIN.top + (1 - pct / 100) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const trace = (corners, figure = 'pct') =>
    corners.map(corner => `${x(corner.km)},${y(corner[figure])}`).join(' ');
  const lastKm = levels.at(-1).km;
  const calls = callsOf(option);
  const stops = calls.filter(({ isVia }) => !isVia);
  const vias = calls.filter(({ isVia }) => isVia);
  const levelOnLeaving = stop =>
    levels.findLast(({ km }) => km <= stop.atKm).pct;
  // A hybrid's reserve lies in the tank.
  const hasReserve = !hybrid || stopKind === 'fuel';

  return (
    <View>
      <View
        role="img"
        accessibilityLabel={t('journey.strip')}
        onLayout={onLayout}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {[0, 50, 100].map(pct => (
              <Fragment key={pct}>
                <Line
                  x1={x(0)}
                  x2={x(totalKm)}
                  y1={y(pct)}
                  y2={y(pct)}
                  stroke={colors.outlineVariant}
                />
                <AxisText x={0} y={y(pct) + 4} textAnchor="start">
                  {formatPct(pct)}
                </AxisText>
              </Fragment>
            ))}
            {option.destinationLevelPct === null && (
              <Rect
                x={x(lastKm)}
                width={x(totalKm) - x(lastKm)}
                y={y(100)}
                height={y(0) - y(100)}
                fill={colors.error}
                opacity={0.15}
              />
            )}
            <Polygon
              points={trace([
                { km: 0, pct: 0 },
                ...levels,
                { km: lastKm, pct: 0 },
              ])}
              fill={color}
              opacity={0.14}
            />
            {hybrid && (
              <Polyline
                points={trace(
                  levels,
                  stopKind === 'fuel' ? 'batteryPct' : 'fuelPct',
                )}
                fill="none"
                stroke={colors.onSurfaceVariant}
              />
            )}
            {hasReserve && (
              <Polyline
                points={trace(
                  [0, totalKm].map(km => ({ km, pct: reservePct })),
                )}
                fill="none"
                stroke={colors.error}
                strokeDasharray="4 3"
              />
            )}
            <Polyline
              points={trace(levels)}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {vias.map(({ letter, atKm }) => (
              <Fragment key={letter}>
                <Line
                  x1={x(atKm)}
                  x2={x(atKm)}
                  y1={y(100)}
                  y2={y(0)}
                  stroke={colors.outline}
                />
                <Rect
                  x={x(atKm) - 8}
                  y={y(0) - 8}
                  width={16}
                  height={16}
                  rx={4}
                  fill={colors.inverseSurface}
                />
                <AxisText
                  x={x(atKm)}
                  y={y(0) + 4}
                  fill={colors.inverseOnSurface}
                >
                  {letter}
                </AxisText>
              </Fragment>
            ))}
            {stops.map(stop => (
              <Fragment key={stop.number}>
                <Circle
                  cx={x(stop.atKm)}
                  cy={y(levelOnLeaving(stop))}
                  r={10}
                  fill={color}
                />
                <AxisText
                  x={x(stop.atKm)}
                  y={y(levelOnLeaving(stop)) + 4}
                  fill={colors[look.ink]}
                >
                  {stop.number}
                </AxisText>
              </Fragment>
            ))}
            <AxisText x={x(0)} y={HEIGHT - 4} textAnchor="start">
              {formatKm(0)}
            </AxisText>
            <AxisText x={x(totalKm)} y={HEIGHT - 4} textAnchor="end">
              {formatKm(totalKm)}
            </AxisText>
          </Svg>
        )}
      </View>
      <Caption variant="bodySmall">
        {[
          hybrid && t(`journey.hybridKey.${stopKind}`),
          hasReserve &&
            t('journey.reserve', { reserve: formatPct(reservePct) }),
          option.destinationLevelPct === null && t('journey.dry'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Caption>
    </View>
  );
}
