import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_TYPES, cardTypeAt, feeRateFor, koreanDate } from '#rules';
import { Caption } from '@/components/common/Caption';
import { useSettings } from '@/hooks/useSettings';
import { formatDate, formatWon } from '@/utils/format';
import { describePower } from '@/services/stations/wording';
import { styles } from './styles';

/** One row for each kind of charger at the station, with today's rate for each card. */
function feeRowsOf({ operator, chargers, fees }, now) {
  const kinds = new Map(
    chargers.map(charger => [describePower(charger), charger]),
  );
  return [...kinds]
    .sort(([, a], [, b]) => b.kw - a.kw)
    .map(([power, { speed, kw }]) => ({
      power,
      rates: CARD_TYPES.map(cardType =>
        feeRateFor(fees, {
          operator,
          speed,
          kw,
          cardType,
          date: koreanDate(now),
        }),
      ),
    }));
}

export function FeeTable({ station, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { card } = useSettings();
  const rows = feeRowsOf(station, now);
  const since = rows
    .flatMap(({ rates }) => rates.flatMap(rate => rate?.validFrom ?? []))
    .sort()
    .at(-1);
  if (!since) return <Caption>{t('station.noFees')}</Caption>;

  const ownType = cardTypeAt(station.operator, card);
  const cell = cardType => [
    styles.feeCell,
    cardType === ownType && { color: colors.primary },
  ];
  return (
    <View>
      <View style={styles.tableRow}>
        <Caption variant="labelMedium" style={styles.feeName}>
          {t('station.perKWh')}
        </Caption>
        {CARD_TYPES.map(cardType => (
          <Caption key={cardType} variant="labelMedium" style={cell(cardType)}>
            {t(`terms.cardType.${cardType}`)}
          </Caption>
        ))}
      </View>
      {rows.map(({ power, rates }) => (
        <View key={power} accessible testID="fee-row" style={styles.tableRow}>
          <Text variant="bodyMedium" style={styles.feeName}>
            {power}
          </Text>
          {CARD_TYPES.map((cardType, index) => {
            const fee = rates[index]
              ? formatWon(rates[index].wonPerKWh, 1)
              : t('common.unknown');
            return (
              <Text
                key={cardType}
                variant={cardType === ownType ? 'titleSmall' : 'bodyMedium'}
                accessibilityLabel={`${t(`terms.cardType.${cardType}`)} ${fee}`}
                style={cell(cardType)}
              >
                {fee}
              </Text>
            );
          })}
        </View>
      ))}
      <Caption variant="bodySmall">
        {t(card ? 'station.feesWithCard' : 'station.feesWithoutCard', {
          date: formatDate(since),
          rate: t(`terms.cardType.${ownType}`),
        })}
      </Caption>
    </View>
  );
}
