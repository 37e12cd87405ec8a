import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/config/theme';

export const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  section: { padding: SPACE.md, gap: SPACE.sm },
  tableRow: { flexDirection: 'row', gap: SPACE.sm, paddingVertical: SPACE.xs },
  nameCell: { flex: 4 },
  dateCell: { flex: 3, textAlign: 'right' },
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  chip: {
    minHeight: TOUCH_TARGET,
    borderRadius: SPACE.sm,
  },
});
