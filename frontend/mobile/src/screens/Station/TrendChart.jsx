import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { Circle, G, Line, Polyline, Rect, Text } from 'react-native-svg';
import { DAY_MS, koreanDate } from '#rules';
import { AxisText } from '@/components/common/AxisText';
import { FONTS } from '@/config/theme';
import { formatDate, formatDay, formatNumber, formatWon } from '@/utils/format';
import { roundTicks } from '@/utils/roundTicks';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 200;
const PLOT = { left: 44, right: 8, top: 44, bottom: 172 };
// Gives a flat price an axis to sit in.
const MARGIN_WON = 5;
const PIN = { width: 128, height: 26 };

/** A price over the last `days`, with the latest one pinned above it. */
export function TrendChart({ points, days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = koreanDate(Date.now());
  const firstDay = koreanDate(Date.now() - (days - 1) * DAY_MS);
  const prices = points.map(({ won }) => won);
  const [lowest, highest] = [Math.min(...prices), Math.max(...prices)];
  const latest = points.at(-1);
  const pinned = `${latest.date === today ? t('station.today') : formatDay(latest.date)} ${formatWon(latest.won)}`;
  const ticks = roundTicks(lowest - MARGIN_WON, highest + MARGIN_WON, 4);
  const yOf = won =>
    PLOT.bottom -
    ((PLOT.bottom - PLOT.top) * (won - ticks[0])) / (ticks.at(-1) - ticks[0]);

  return (
    <ChartFrame
      height={HEIGHT}
      label={t('station.trendLabel', {
        pinned,
        lowest: formatWon(lowest),
        highest: formatWon(highest),
      })}
    >
      {width => {
        const right = width - PLOT.right;
        const xOf = date =>
          PLOT.left +
          ((right - PLOT.left) * (Date.parse(date) - Date.parse(firstDay))) /
            ((days - 1) * DAY_MS);
        const [x, y] = [xOf(latest.date), yOf(latest.won)];
        const pinLeft = Math.max(
          0,
          Math.min(x - PIN.width / 2, width - PIN.width),
        );
        return (
          <>
            {ticks.map(won => (
              <G key={won}>
                <Line
                  x1={PLOT.left}
                  x2={right}
                  y1={yOf(won)}
                  y2={yOf(won)}
                  stroke={colors.outlineVariant}
                />
                <AxisText x={PLOT.left - 6} y={yOf(won) + 4} textAnchor="end">
                  {formatNumber(won)}
                </AxisText>
              </G>
            ))}
            <AxisText x={PLOT.left} y={HEIGHT - 6} textAnchor="start">
              {formatDate(firstDay)}
            </AxisText>
            <AxisText x={right} y={HEIGHT - 6} textAnchor="end">
              {formatDate(today)}
            </AxisText>
            <Polyline
              points={points
                .map(({ date, won }) => `${xOf(date)},${yOf(won)}`)
                .join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            <Line
              x1={x}
              x2={x}
              y1={PIN.height}
              y2={y}
              stroke={colors.primary}
              strokeDasharray="3 3"
            />
            <Circle cx={x} cy={y} r={4.5} fill={colors.primary} />
            <Rect {...PIN} x={pinLeft} y={0} rx={6} fill={colors.primary} />
            <Text
              x={pinLeft + PIN.width / 2}
              y={18}
              textAnchor="middle"
              fill={colors.onPrimary}
              fontFamily={FONTS.bold}
              fontSize={13}
            >
              {pinned}
            </Text>
          </>
        );
      }}
    </ChartFrame>
  );
}
