import { StyleSheet } from 'react-native';
import { SPACE } from '@/config/theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  section: { gap: SPACE.sm },
  heading: { gap: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 44,
    paddingVertical: SPACE.xs,
  },
  price: { minWidth: 84, textAlign: 'right' },
  trend: { minHeight: 200, marginTop: SPACE.sm },
  status: { alignItems: 'flex-end', gap: 2 },
  feeName: { flex: 1.3 },
  feeCell: { flex: 1, textAlign: 'right' },
  bleed: { marginHorizontal: -SPACE.md },
  inset: { paddingHorizontal: SPACE.md },
});
