import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Caption } from '@/components/common/Caption';
import { styles } from './styles';

/** A labelled figure in a card, so that the two cards read across like a table. */
export const Figure = ({ label, value }) => (
  <View style={styles.figure}>
    <Caption variant="bodySmall">{label}</Caption>
    <Text variant="labelLarge" style={styles.figureValue}>
      {value}
    </Text>
  </View>
);
