import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { styles } from './styles';

/** One line of a sum, with its `working` beneath. */
export function CostLine({ title, working, cost, isTotal }) {
  const variant = isTotal ? 'titleMedium' : 'bodyLarge';
  return (
    <View style={styles.line}>
      <View style={styles.fill}>
        <Text variant={variant}>{title}</Text>
        {working ? <Caption>{working}</Caption> : null}
      </View>
      <Text variant={variant}>{cost}</Text>
    </View>
  );
}
