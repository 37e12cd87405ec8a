import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { Badge } from '@/components/common/Badge';
import { SPACE } from '@/config/theme';
import { stopWonOf } from '@/services/planning/rules';
import { joinFacts } from '@/utils/format';
import {
  describeChargers,
  describeChargeTime,
  describeCost,
  describeDetour,
  describeExit,
  describeUnitPrice,
  formatAmount,
} from '@/services/planning/wording';
import { ApproximateMark } from './ApproximateMark';

// A stop that is the cheapest or the quickest may start a trip that is neither, so those go unsaid.
const SHOWN_TAGS = ['bestValue', 'restArea'];

/** A stop that a plan offers. `lead` goes before it, `headline` under its name and `aside` under its cost. */
export function StopRow({
  choice,
  lead,
  headline,
  aside,
  highlighted,
  isCountOld,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { stop, stopKind, unitPriceWon, buyAmount } = choice;
  const costWon = stopWonOf(choice);
  const tags = SHOWN_TAGS.filter(tag => choice.tags.includes(tag));
  const facts = [
    joinFacts(
      describeDetour(t, choice),
      describeUnitPrice(stopKind, unitPriceWon),
    ),
    joinFacts(
      describeChargers(t, choice, { isLater: isCountOld }),
      describeChargeTime(t, choice),
    ),
    choice.extraTollWon > 0 && describeExit(t, choice),
  ];
  return (
    <TouchableRipple
      {...props}
      style={highlighted && { backgroundColor: colors.elevation.level2 }}
    >
      <View style={styles.row}>
        {lead}
        <View style={styles.body}>
          <Text variant="titleSmall" numberOfLines={3}>
            {stop.name}
          </Text>
          {headline ? <Text variant="labelLarge">{headline}</Text> : null}
          {facts.filter(Boolean).map(fact => (
            <Caption key={fact} variant="bodySmall">
              {fact}
            </Caption>
          ))}
          <ApproximateMark station={stop} />
          {tags.length > 0 && (
            <View style={styles.tags}>
              {tags.map(tag => (
                <Badge
                  key={tag}
                  tone={tag === 'bestValue' ? 'good' : 'plain'}
                  label={t(`result.tags.${tag}`)}
                />
              ))}
            </View>
          )}
        </View>
        <View style={styles.side}>
          <Text variant={costWon === null ? 'labelMedium' : 'titleMedium'}>
            {describeCost(t, costWon)}
          </Text>
          <Caption variant="bodySmall">
            {formatAmount(stopKind, buyAmount)}
          </Caption>
          {aside}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  body: { flex: 1, gap: 3 },
  side: { alignItems: 'flex-end', gap: 2, marginTop: -2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
});
