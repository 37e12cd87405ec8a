import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SectionTitle } from '@/components/common/SectionTitle';
import { styles } from './styles';

export function Section({ title, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.section, { borderTopColor: colors.elevation.level2 }]}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}
