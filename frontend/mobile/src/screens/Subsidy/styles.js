import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

export const styles = StyleSheet.create({
  header: { padding: SPACE.md, gap: SPACE.md },
  block: { gap: SPACE.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  edgeToEdge: { marginHorizontal: -SPACE.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  words: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
