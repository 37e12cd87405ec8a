import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { Circle, G, Rect, Text } from 'react-native-svg';
import { AxisText } from '@/components/common/AxisText';
import { FONTS } from '@/config/theme';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 136;
const PLOT = { top: 28, bottom: 116 };
const BAR_GAP = 3;
const LABELLED_HOURS = [0, 6, 12, 18];

/** The share of chargers in use in each hour. An hour that was never observed is a dot, not a bar. */
export function CongestionChart({ hourlyBusy, currentHour }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const busyNow = hourlyBusy[currentHour];
  const nowLabel =
    busyNow === null
      ? t('station.now')
      : t('station.nowBusy', { percent: busyNow });
  const busiestHour = hourlyBusy.indexOf(Math.max(...hourlyBusy));
  const side = ['start', 'middle', 'end'][
    currentHour < 4 ? 0 : currentHour < 20 ? 1 : 2
  ];

  return (
    <ChartFrame
      height={HEIGHT}
      label={t('station.congestionLabel', {
        hour: currentHour,
        nowLabel,
        busiestHour,
      })}
    >
      {width => {
        const slot = width / hourlyBusy.length;
        return (
          <>
            <Rect
              x={currentHour * slot}
              y={PLOT.top - 8}
              width={slot}
              height={PLOT.bottom - PLOT.top + 8}
              rx={3}
              fill={colors.highlight}
            />
            <Text
              x={(currentHour + { start: 0, middle: 0.5, end: 1 }[side]) * slot}
              y={13}
              textAnchor={side}
              fill={colors.onSurface}
              fontFamily={FONTS.bold}
              fontSize={13}
            >
              {nowLabel}
            </Text>
            {hourlyBusy.map((percent, hour) => {
              const height = Math.max(
                2,
                (percent / 100) * (PLOT.bottom - PLOT.top),
              );
              return (
                <G key={hour} testID="hour-bar">
                  {percent === null ? (
                    <Circle
                      cx={(hour + 0.5) * slot}
                      cy={PLOT.bottom - 2}
                      r={1.5}
                      fill={colors.outline}
                    />
                  ) : (
                    <Rect
                      x={hour * slot + BAR_GAP / 2}
                      y={PLOT.bottom - height}
                      width={slot - BAR_GAP}
                      height={height}
                      rx={2}
                      fill={
                        hour === currentHour
                          ? colors.tertiary
                          : colors.secondary
                      }
                    />
                  )}
                </G>
              );
            })}
            {LABELLED_HOURS.map(hour => (
              <AxisText
                key={hour}
                x={hour * slot + BAR_GAP / 2}
                y={HEIGHT - 4}
                textAnchor="start"
              >
                {t('station.hour', { hour })}
              </AxisText>
            ))}
          </>
        );
      }}
    </ChartFrame>
  );
}
