import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CARD_TYPES, cardTypeAt, koreanDate } from '#rules';
import { Caption } from '@/components/common/Caption';
import { Notice } from '@/components/common/Notice';
import { useRoamingFees } from '@/hooks/useCatalog';
import { useSettings } from '@/hooks/useSettings';
import { isOwnOperator, ratesByCardType } from '@/services/fees/rules';
import { describePower } from '@/services/stations/wording';
import { formatDate, formatWon } from '@/utils/format';
import { styles } from './styles';

/** One row for each kind of charger at the station, with today's rate for each card. */
function feeRowsOf(station, roaming, now) {
  const ratesAt = ratesByCardType(station, roaming, koreanDate(now));
  const kinds = new Map(
    station.chargers.map(charger => [describePower(charger), charger]),
  );
  return [...kinds]
    .sort(([, a], [, b]) => b.kw - a.kw)
    .map(([power, charger]) => ({ power, rates: ratesAt(charger) }));
}

function CardNotice({ station, card, ownType, rows, roaming }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseCard = {
    label: t('fees.chooseCard'),
    onPress: () => navigation.navigate('ChargingCard'),
  };
  if (ownType === 'roaming' && !roaming.data)
    return roaming.error ? (
      <Notice
        text={t('fees.cardNotLoaded')}
        action={{ label: t('common.retry'), onPress: roaming.retry }}
      />
    ) : null;
  if (!card)
    return rows.some(({ rates }) => rates.roaming) ? null : (
      <Notice text={t('fees.byCard')} action={chooseCard} />
    );

  const unpriced = rows.filter(({ rates }) => !rates[ownType]).length;
  if (!unpriced || isOwnOperator(card, station)) return null;
  return (
    <Notice
      icon="credit-card-off-outline"
      text={t(
        unpriced < rows.length ? 'fees.mayNotWorkOnSome' : 'fees.mayNotWork',
      )}
    />
  );
}

export function FeeTable({ station, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { card } = useSettings();
  const roaming = useRoamingFees(card);
  const rows = feeRowsOf(station, roaming.data, now);
  const ownType = cardTypeAt(
    station.operator,
    card && { ...card, operator: roaming.data?.issuer ?? card.operator },
  );
  const notice = <CardNotice {...{ station, card, ownType, rows, roaming }} />;
  const known = rows
    .flatMap(({ rates }) => Object.values(rates))
    .filter(Boolean);
  if (!known.length)
    return (
      <View style={styles.section}>
        <Caption>{t('fees.none')}</Caption>
        {card && notice}
      </View>
    );

  const since = known
    .flatMap(rate => rate.validFrom ?? [])
    .sort()
    .at(-1);
  const cell = cardType => [
    styles.feeCell,
    cardType === ownType && { color: colors.primary },
  ];
  const feeText = rate =>
    rate
      ? formatWon(rate.wonPerKWh, 1) + (rate.validFrom ? '' : '*')
      : t('common.unknown');
  return (
    <View style={styles.section}>
      <View>
        <View style={styles.tableRow}>
          <Caption variant="labelMedium" style={styles.feeName}>
            {t('fees.perKWh')}
          </Caption>
          {CARD_TYPES.map(cardType => (
            <Caption
              key={cardType}
              variant="labelMedium"
              style={cell(cardType)}
            >
              {t(`terms.cardType.${cardType}`)}
            </Caption>
          ))}
        </View>
        {rows.map(({ power, rates }) => (
          <View key={power} accessible testID="fee-row" style={styles.tableRow}>
            <Text variant="bodyMedium" style={styles.feeName}>
              {power}
            </Text>
            {CARD_TYPES.map(cardType => (
              <Text
                key={cardType}
                variant={cardType === ownType ? 'titleSmall' : 'bodyMedium'}
                accessibilityLabel={`${t(`terms.cardType.${cardType}`)} ${feeText(rates[cardType])}`}
                style={cell(cardType)}
              >
                {feeText(rates[cardType])}
              </Text>
            ))}
          </View>
        ))}
      </View>
      <Caption variant="bodySmall">
        {since ? `${t('fees.since', { date: formatDate(since) })} ` : ''}
        {t(card ? 'fees.withCard' : 'fees.withoutCard', {
          rate: t(`terms.cardType.${ownType}`),
        })}
      </Caption>
      {known.some(rate => !rate.validFrom) && (
        <Caption variant="bodySmall">{t('fees.undated')}</Caption>
      )}
      {notice}
    </View>
  );
}
