import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.md },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  words: { flex: 1, gap: SPACE.xs },
});
