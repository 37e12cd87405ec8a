import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { formatRemaining } from '@/services/alerts/wording';
import { formatWon, joinFacts } from '@/utils/format';
import { provinceOf } from './regionList';
import { styles } from './styles';

export function RegionRow({ region, amount, onPress }) {
  const { t } = useTranslation();
  const { regionName, status, remaining } = region;
  const facts = joinFacts(
    provinceOf(region),
    t(`subsidy.status.${status ?? 'unknown'}`),
  );
  const total = amount && formatWon(amount.totalWon);
  const left = formatRemaining(remaining);
  return (
    <TouchableRipple
      role="button"
      accessibilityLabel={joinFacts(regionName, facts, left, total)}
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="bodyLarge">{regionName}</Text>
          <Caption>{facts}</Caption>
        </View>
        <View style={styles.figures}>
          {total && <Text variant="titleMedium">{total}</Text>}
          <Caption>{left}</Caption>
        </View>
      </View>
    </TouchableRipple>
  );
}
