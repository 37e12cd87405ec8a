import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { SectionTitle } from '@/components/common/SectionTitle';
import { styles } from './styles';

export const Section = ({ title, children }) => (
  <>
    <Divider />
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  </>
);
