import { Text } from 'react-native-paper';

export const SectionTitle = props => (
  <Text variant="titleMedium" role="heading" {...props} />
);
