import { Fragment, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Caption } from '@/components/common/Caption';
import { useWidth } from '@/hooks/useWidth';
import { layOutChart, stopNear } from './detourLayout';
import { formatNumber } from '@/utils/format';
import { choicesOf } from '@/services/planning/rules';
import { UNITS } from '@/services/planning/wording';
import { AxisText } from '@/components/common/AxisText';
import { OPTION_LOOK } from './optionLook';
import { styles } from './styles';

const HEIGHT = 220;
const MARGIN = { left: 52, right: 14, top: 28, bottom: 40 };
const CURVE_STEPS = 40;

/** The unit prices at which each detour would cost the same as the chosen stop. */
function breakEven({ costWon, amount }, economy, { kmTicks, wonTicks, x, y }) {
  return Array.from(
    { length: CURVE_STEPS + 1 },
    (_, step) => (step * kmTicks.at(-1)) / CURVE_STEPS,
  )
    .map(km => [km, costWon / (amount + km / economy)])
    .filter(([, won]) => won >= wonTicks[0] && won <= wonTicks.at(-1))
    .map(([km, won]) => `${x(km)},${y(won)}`)
    .join(' ');
}

function Axes({ layout: { kmTicks, wonTicks, x, y }, box, unit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <AxisText x={0} y={11} textAnchor="start">
        {t('result.others.priceAxis', { unit })}
      </AxisText>
      {wonTicks.map(won => (
        <Fragment key={won}>
          <Line
            x1={box.left - 12}
            x2={box.right}
            y1={y(won)}
            y2={y(won)}
            stroke={colors.outlineVariant}
          />
          <AxisText x={0} y={y(won) + 4} textAnchor="start">
            {formatNumber(won)}
          </AxisText>
        </Fragment>
      ))}
      {kmTicks.map(km => (
        <AxisText key={km} x={x(km)} y={box.bottom + 18}>
          {formatNumber(km, 1)}
        </AxisText>
      ))}
      <AxisText x={box.right + MARGIN.right} y={HEIGHT - 4} textAnchor="end">
        {t('result.others.detourAxis')}
      </AxisText>
    </>
  );
}

/** Unit price against detour. The numbered stops are those of the list; a tap on any mark makes it the stop. */
export function DetourChart({ option, economy, onPick }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const touch = useRef(null);
  const look = OPTION_LOOK[option.kind];
  const chosenPaint = { fill: colors[look.color], ink: colors[look.ink] };
  const ids = choicesOf(option).map(choice => choice.stopStationId);
  const chosenId = option.stopStationId;
  const box = {
    left: MARGIN.left,
    right: width - MARGIN.right,
    top: MARGIN.top,
    bottom: HEIGHT - MARGIN.bottom,
  };
  const layout = layOutChart(
    option.chart,
    [...new Set([chosenId, ...ids])],
    box,
  );
  const { dots, badges } = layout;

  function pickTouched() {
    const id = stopNear(layout, touch.current);
    if (id && id !== chosenId) onPick(id);
  }
  const paintOf = id =>
    id === chosenId
      ? { ...chosenPaint, rim: chosenPaint.fill }
      : { fill: colors.surface, ink: colors.onSurface, rim: colors.onSurface };
  const counts = {
    shown: dots.length + badges.length,
    total: formatNumber(Math.max(option.eligibleCount, option.chart.length)),
  };

  return (
    <View>
      <Pressable
        role="img"
        accessibilityLabel={t('result.others.chart')}
        disabled={!onPick}
        onLayout={onLayout}
        onPressIn={({ nativeEvent }) =>
          (touch.current = {
            x: nativeEvent.locationX,
            y: nativeEvent.locationY,
          })
        }
        onPress={pickTouched}
        style={{ height: HEIGHT }}
      >
        {width > 0 && (
          <View style={styles.inert}>
            <Svg width={width} height={HEIGHT}>
              <Axes layout={layout} box={box} unit={UNITS[option.stopKind]} />
              {option.costWon !== null && (
                <Polyline
                  points={breakEven(option, economy, layout)}
                  fill="none"
                  stroke={chosenPaint.fill}
                  strokeWidth={1.5}
                  strokeDasharray="2 4"
                  strokeLinecap="round"
                />
              )}
              {dots.map(({ id, x, y }) => (
                <Circle
                  key={id}
                  cx={x}
                  cy={y}
                  r={4}
                  fill={colors.outline}
                  opacity={0.6}
                />
              ))}
              {badges.map(({ id, x, y, anchor }) => (
                <Fragment key={id}>
                  <Line
                    x1={anchor.x}
                    y1={anchor.y}
                    x2={x}
                    y2={y}
                    stroke={colors.onSurface}
                  />
                  <Circle
                    cx={anchor.x}
                    cy={anchor.y}
                    r={3}
                    fill={colors.onSurface}
                  />
                </Fragment>
              ))}
              {badges.map(({ id, x, y, isAbove }) => (
                <Fragment key={id}>
                  {isAbove && (
                    <AxisText x={x} y={y - 14}>
                      ▲
                    </AxisText>
                  )}
                  <Circle
                    cx={x}
                    cy={y}
                    r={11}
                    fill={paintOf(id).fill}
                    stroke={paintOf(id).rim}
                    strokeWidth={1.5}
                  />
                  <AxisText
                    x={x}
                    y={y + 4}
                    fontSize={12}
                    fill={paintOf(id).ink}
                  >
                    {ids.indexOf(id) + 1}
                  </AxisText>
                </Fragment>
              ))}
            </Svg>
          </View>
        )}
      </Pressable>
      <Caption variant="bodySmall">
        {[
          t('result.others.shown', counts),
          option.costWon !== null && t('result.others.breakEven'),
          badges.some(badge => badge.isAbove) && t('result.others.above'),
          t(onPick ? 'result.others.tap' : 'plan.offline'),
        ]
          .filter(Boolean)
          .join(' ')}
      </Caption>
    </View>
  );
}
