import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { dayChangeWon, FUEL_TYPES, TREND_DAYS } from '#rules';
import { PriceChange } from '@/components/cards/PriceChange';
import { Caption } from '@/components/common/Caption';
import { ChoiceChips } from '@/components/common/ChoiceChips';
import { Segments } from '@/components/common/Segments';
import { ServerData } from '@/components/common/ServerData';
import { StateMessage } from '@/components/common/StateMessage';
import { useNearbyChoices } from '@/hooks/useNearby';
import { usePriceTrend } from '@/hooks/useStation';
import { formatTime, formatWon } from '@/utils/format';
import { trendUpToNow } from '@/services/stations/rules';
import { fuelsSoldAt, fuelToShow } from '@/services/stations/wording';
import { termOptions } from '@/utils/termOptions';
import { Section } from './Section';
import { styles } from './styles';
import { TrendChart } from './TrendChart';

const AMENITIES = { isSelf: 'self', hasCarWash: 'carWash', hasStore: 'store' };
const AMENITY_ICONS = {
  true: 'check-circle',
  false: 'close-circle-outline',
  null: 'help-circle-outline',
};

function Prices({ station }) {
  const { t } = useTranslation();
  return (
    <Section title={t('station.prices')}>
      <View>
        {FUEL_TYPES.map(fuelType => (
          <View
            key={fuelType}
            accessible
            testID={`price-${fuelType}`}
            style={styles.tableRow}
          >
            <Text variant="bodyLarge" style={styles.fill}>
              {t(`terms.fuelType.${fuelType}`)}
            </Text>
            {station.prices[fuelType] ? (
              <>
                <PriceChange won={dayChangeWon(station, fuelType)} />
                <Text variant="titleLarge" style={styles.price}>
                  {formatWon(station.prices[fuelType])}
                </Text>
              </>
            ) : (
              <Caption>{t('station.notSold')}</Caption>
            )}
          </View>
        ))}
      </View>
      <Caption variant="bodySmall">
        {t('station.pricesAsOf', { time: formatTime(station.updatedAt) })}
      </Caption>
    </Section>
  );
}

function Trend({ station }) {
  const { t } = useTranslation();
  const preferred = useNearbyChoices().fuelType;
  const [fuelType, setFuelType] = useState(fuelToShow(station, preferred));
  const [range, setRange] = useState('4w');
  const trend = usePriceTrend(station.id, range);
  const sold = fuelsSoldAt(station);
  return (
    <Section
      title={t('station.trend', { fuel: t(`terms.fuelType.${fuelType}`) })}
    >
      <Segments
        options={Object.keys(TREND_DAYS).map(value => ({
          value,
          label: t(`station.ranges.${value}`),
        }))}
        value={range}
        onChange={setRange}
      />
      <View style={styles.trend}>
        <ServerData query={trend}>
          {({ series }) =>
            series[fuelType]?.length > 0 ? (
              <TrendChart
                points={trendUpToNow(series[fuelType], station, fuelType)}
                days={TREND_DAYS[range]}
              />
            ) : (
              <StateMessage
                title={t('station.noTrend')}
                text={t('station.noTrendHint')}
              />
            )
          }
        </ServerData>
      </View>
      {sold.length > 1 && (
        <ChoiceChips
          options={termOptions('fuelType', sold)}
          value={fuelType}
          onChange={setFuelType}
        />
      )}
    </Section>
  );
}

function Amenities({ station }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Section title={t('station.amenities')}>
      {Object.entries(AMENITIES).map(([key, name]) => {
        const has = station[key] ?? null;
        return (
          <View
            key={key}
            accessible
            testID={`amenity-${name}`}
            style={styles.row}
          >
            <Icon
              source={AMENITY_ICONS[has]}
              size={20}
              color={has ? colors.primary : colors.outline}
            />
            <Text variant="bodyLarge" style={styles.fill}>
              {t(`filters.${name}`)}
            </Text>
            <Caption>
              {t(has === null ? 'common.unknown' : `station.has.${has}`)}
            </Caption>
          </View>
        );
      })}
    </Section>
  );
}

export const FuelDetails = ({ station, children }) => (
  <>
    <Prices station={station} />
    {children}
    <Trend station={station} />
    <Amenities station={station} />
  </>
);
