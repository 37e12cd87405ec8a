import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { SPACE } from '@/config/theme';
import { PriceChange } from './PriceChange';
import { StationBadges } from './StationBadges';

function Figures({
  kind,
  summary: {
    price,
    pricePrefix,
    hasPrice,
    changeWon,
    age,
    availability,
    isUsable,
  },
}) {
  const { colors } = useTheme();
  return (
    <View style={styles.figures}>
      {hasPrice && (
        <Text variant="titleLarge" style={styles.price}>
          {pricePrefix ? (
            <Caption variant="bodySmall">{`${pricePrefix} `}</Caption>
          ) : null}
          {price}
          <Caption variant="bodySmall">
            {kind === 'fuel' ? '/L' : '/kWh'}
          </Caption>
        </Text>
      )}
      {!hasPrice && price ? <Caption>{price}</Caption> : null}
      <PriceChange won={changeWon} />
      {hasPrice && age ? <Caption variant="bodySmall">{age}</Caption> : null}
      {availability ? (
        <Text
          variant="labelLarge"
          style={{ color: isUsable ? colors.primary : colors.onSurfaceVariant }}
        >
          {availability}
        </Text>
      ) : null}
    </View>
  );
}

/** A list row that opens a station. `summary` is from `summarize`, and absent while the station is unknown. */
export function StationRow({
  station,
  title = station.name,
  facts,
  note,
  summary,
}) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      accessibilityHint={t('station.openHint')}
      testID={`station-${station.id}`}
      onPress={() =>
        navigation.navigate('StationDetail', { stationId: station.id })
      }
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="titleMedium" numberOfLines={2}>
            {title}
          </Text>
          {facts ? <Caption>{facts}</Caption> : null}
          {note ? (
            <Text variant="labelMedium" style={{ color: colors.primary }}>
              {note}
            </Text>
          ) : null}
          <StationBadges station={station} />
        </View>
        {summary && <Figures kind={station.kind} summary={summary} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 64,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '50%' },
  price: { fontSize: 20 },
});
