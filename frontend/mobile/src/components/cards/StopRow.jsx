import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { Tag } from '@/components/common/Tag';
import { SPACE } from '@/config/theme';
import { joinFacts } from '@/utils/format';
import {
  describeChargers,
  describeChargeTime,
  describeCost,
  describeDetour,
  describeUnitPrice,
} from '@/utils/planWording';

/** A stop that a plan offers. `lead` goes before it, `aside` under its cost, and `children` under its facts. */
export function StopRow({
  choice,
  lead,
  aside,
  highlighted,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { stop, stopKind, unitPriceWon, costWon, tags } = choice;
  const chargers = joinFacts(
    describeChargers(t, choice),
    describeChargeTime(t, choice),
  );
  return (
    <TouchableRipple
      {...props}
      style={highlighted && { backgroundColor: colors.elevation.level2 }}
    >
      <View style={styles.row}>
        {lead}
        <View style={styles.body}>
          <View style={styles.head}>
            <Text variant="titleSmall" numberOfLines={3} style={styles.fill}>
              {stop.name}
            </Text>
            <Text variant={costWon === null ? 'labelLarge' : 'titleMedium'}>
              {describeCost(t, costWon)}
            </Text>
          </View>
          <View style={styles.head}>
            <Caption style={styles.fill}>{describeDetour(t, choice)}</Caption>
            {aside ? <Caption variant="labelLarge">{aside}</Caption> : null}
          </View>
          {chargers ? <Caption>{chargers}</Caption> : null}
          <View style={styles.tags}>
            {unitPriceWon !== null && (
              <Caption>{describeUnitPrice(stopKind, unitPriceWon)}</Caption>
            )}
            {tags.map(tag => (
              <Tag key={tag} text={t(`result.tags.${tag}`)} />
            ))}
          </View>
          {children}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  body: { flex: 1, gap: 2 },
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
